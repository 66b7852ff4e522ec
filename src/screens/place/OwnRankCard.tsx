import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { RankCard } from '../../components/place/RankCard';
import type { Place } from '../../domain/model/place';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectRank } from '../../store/ranking/rankingSelectors';
import { selectPlaceVisits } from '../../store/visits/visitSelectors';

export function OwnRankCard({ place: { id, category, status } }: { place: Place }) {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const rank = useAppSelector((state) => selectRank(state, id), shallowEqual);
  const visits = useAppSelector((state) => selectPlaceVisits(state, id));
  const visitSummary =
    visits[0] && t('rank.visits', { count: visits.length, date: formatDate(visits[0].date) });

  if (rank) {
    return (
      <RankCard
        score={rank.score}
        title={t('rank.position', {
          rank: rank.rankIndex + 1,
          rankedCount: rank.rankedCount,
          category: t(`common:categories.${category}`),
        })}
        subtitle={visitSummary}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Rankings', params: { category } }, { pop: true })
        }
      />
    );
  }
  if (status === 'wishlist')
    return (
      <RankCard title={t('rank.wishlist')} subtitle={visitSummary ?? t('rank.wishlistHint')} />
    );
  return (
    <RankCard
      icon="trophy"
      title={t('rank.rankNow')}
      subtitle={joinDetails(t('rank.unranked'), visitSummary)}
      onPress={() => navigation.navigate('Compare', { placeId: id })}
    />
  );
}
