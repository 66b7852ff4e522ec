import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import type { Place } from '../../domain/model/place';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectPartner } from '../../store/session/sessionSelectors';

export function OwnerLine({ place }: { place: Place }) {
  const { t } = useTranslation('place');
  const { formatDate } = useFormatters();
  const partner = useAppSelector(selectPartner);
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {joinDetails(
        t('details.owner', { date: formatDate(place.createdAt) }),
        partner && !place.isPrivate && t('details.sharedWith', { name: partner.displayName }),
      )}
    </Text>
  );
}
