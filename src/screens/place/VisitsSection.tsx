import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectPlaceVisits } from '../../store/visits/visitSelectors';
import { DatedRow } from './DatedRow';
import { ExpandableCard } from './ExpandableCard';

export function VisitsSection({ placeId }: { placeId: string }) {
  const { t } = useTranslation('place');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const visits = useAppSelector((state) => selectPlaceVisits(state, placeId));
  if (visits.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('details.visits')} />
      <ExpandableCard
        label={t('details.visits')}
        items={visits}
        renderItem={({ id, date, note }) => (
          <DatedRow
            key={id}
            date={date}
            title={formatDate(date, 'full')}
            subtitle={note}
            onPress={() => navigation.navigate('EditVisit', { visitId: id })}
          />
        )}
      />
    </>
  );
}
