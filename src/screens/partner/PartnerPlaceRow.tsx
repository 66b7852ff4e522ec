import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { PlaceRow } from '../../components/PlaceRow';
import { ScoreBadge } from '../../components/ScoreBadge';
import type { Place } from '../../domain/model/place';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnBothWishlists, selectOwnRank } from '../../store/partner/partnerSelectors';
import { selectPartnerRank } from '../../store/ranking/rankingSelectors';

export const PartnerPlaceRow = memo(function PartnerPlaceRow({ place }: { place: Place }) {
  const { t } = useTranslation(['partner', 'common']);
  const navigation = useNavigation();
  const { formatScore } = useFormatters();
  const partnerScore = useAppSelector((state) => selectPartnerRank(state, place.id)?.score);
  const ownScore = useAppSelector((state) => selectOwnRank(state, place)?.score);
  const isOnBothWishlists = useAppSelector((state) => selectIsOnBothWishlists(state, place));

  const status = place.onBucketList
    ? t('list.filters.bucketList')
    : t(`common:statuses.${place.status}`);
  const subtitle = joinDetails(
    place.city || place.country,
    ownScore === undefined ? status : t('list.ownScore', { score: formatScore(ownScore) }),
  );
  const wishlistBadge = isOnBothWishlists && (
    <Badge tone="accent" icon="heart" label={t('list.both')} />
  );

  return (
    <PlaceRow
      name={place.name}
      category={place.category}
      subtitle={subtitle}
      badge={partnerScore === undefined && wishlistBadge}
      trailing={partnerScore !== undefined && <ScoreBadge score={partnerScore} />}
      onPress={() => navigation.navigate('PartnerPlaceDetails', { placeId: place.id })}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({ row: { marginBottom: 10 } });
