import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { RankCard } from '../../components/place/RankCard';
import type { Place } from '../../domain/model/place';
import { useAppSelector } from '../../store/hooks';
import { selectPartnerCounterpart } from '../../store/partner/partnerSelectors';
import { selectPartnerRank } from '../../store/ranking/rankingSelectors';
import { selectPartner } from '../../store/session/sessionSelectors';

/** Renders nothing unless the partner has ranked the same place. */
export function PartnerRankCard({ place }: { place: Place }) {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  const partner = useAppSelector(selectPartner);
  const partnerPlace = useAppSelector((state) => selectPartnerCounterpart(state, place));
  const rank = useAppSelector(
    (state) => partnerPlace && selectPartnerRank(state, partnerPlace.id),
    shallowEqual,
  );
  if (!partner || !partnerPlace || !rank) return null;
  return (
    <RankCard
      score={rank.score}
      title={t('rank.partnerScore', { name: partner.displayName })}
      subtitle={t('rank.position', {
        rank: rank.rankIndex + 1,
        rankedCount: rank.rankedCount,
        category: t(`common:categories.${partnerPlace.category}`),
      })}
      onPress={() =>
        navigation.navigate('PartnerPlaceDetails', { placeId: partnerPlace.id }, { pop: true })
      }
    />
  );
}
