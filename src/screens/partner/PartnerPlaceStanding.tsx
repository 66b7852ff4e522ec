import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Notice } from '../../components/Notice';
import { RankCard } from '../../components/place/RankCard';
import type { Category, Place } from '../../domain/model/place';
import type { Rank } from '../../domain/ranking/rankings';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsOnBothWishlists,
  selectOwnPlace,
  selectOwnRank,
} from '../../store/partner/partnerSelectors';
import { selectPartnerRank } from '../../store/ranking/rankingSelectors';

/** The partner's score or status for `place`, followed by the user's own. */
export function PartnerPlaceStanding({
  place,
  partnerName: name,
}: {
  place: Place;
  partnerName: string;
}) {
  const { t } = useTranslation(['partner', 'place', 'common']);
  const partnerRank = useAppSelector((state) => selectPartnerRank(state, place.id), shallowEqual);
  const ownPlace = useAppSelector((state) => selectOwnPlace(state, place));
  const ownRank = useAppSelector((state) => selectOwnRank(state, place), shallowEqual);
  const isOnBothWishlists = useAppSelector((state) => selectIsOnBothWishlists(state, place));

  function formatPosition({ rankIndex, rankedCount }: Rank, category: Category) {
    return t('place:rank.position', {
      rank: rankIndex + 1,
      rankedCount,
      category: t(`common:categories.${category}`),
    });
  }

  return (
    <>
      {partnerRank ? (
        <RankCard
          score={partnerRank.score}
          title={t('place:rank.partnerScore', { name })}
          subtitle={formatPosition(partnerRank, place.category)}
        />
      ) : (
        <RankCard
          icon={place.status === 'wishlist' ? 'bookmark' : 'checkmark-circle'}
          title={t(`details.statuses.${place.status}`, { name })}
          subtitle={place.onBucketList ? t('details.onBucketList') : undefined}
        />
      )}
      {ownPlace && ownRank && (
        <RankCard
          score={ownRank.score}
          title={t('details.ownScore')}
          subtitle={formatPosition(ownRank, ownPlace.category)}
        />
      )}
      {isOnBothWishlists && (
        <Notice
          tone="accent"
          icon="heart"
          title={t('bothWishlists')}
          message={t('details.bothMessage')}
        />
      )}
    </>
  );
}
