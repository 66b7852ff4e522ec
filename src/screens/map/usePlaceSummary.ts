import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { type Coordinates, getDistanceKm } from '../../domain/geo/coordinates';
import type { Place } from '../../domain/model/place';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectPartnerRank, selectRank } from '../../store/ranking/rankingSelectors';

/** Farther away, the city says more than the distance. */
const MAX_SHOWN_DISTANCE_KM = 100;

/** Returns the owner's score for `place`, and a line such as "#3 in Dining · 650 m away". */
export function usePlaceSummary(place: Place, isPartner: boolean, position: Coordinates | null) {
  const { t } = useTranslation(['map', 'common']);
  const { formatDistance } = useFormatters();
  const rank = useAppSelector(
    (state) => (isPartner ? selectPartnerRank : selectRank)(state, place.id),
    shallowEqual,
  );
  const category = t(`common:categories.${place.category}`);
  const distanceKm = position ? getDistanceKm(position, place) : Infinity;
  return {
    score: rank?.score,
    summary: joinDetails(
      isPartner && t('summary.partner'),
      rank ? t('summary.rank', { rank: rank.rankIndex + 1, category }) : category,
      !rank && t(`common:statuses.${place.status}`),
      distanceKm <= MAX_SHOWN_DISTANCE_KM
        ? t('summary.distance', { distance: formatDistance(distanceKm) })
        : place.city || place.country,
      place.isApproximate && t('summary.approximate'),
      place.isPrivate && t('summary.private'),
    ),
  };
}
