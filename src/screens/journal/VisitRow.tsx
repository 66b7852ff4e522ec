import { memo } from 'react';

import { PlaceRow } from '../../components/PlaceRow';
import { ScoreBadge } from '../../components/ScoreBadge';
import type { Visit } from '../../domain/model/visit';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectPlace } from '../../store/places/placeSelectors';
import { selectRank } from '../../store/ranking/rankingSelectors';

interface VisitRowProps {
  visit: Visit;
  onPress: (visit: Visit) => void;
}

export const VisitRow = memo(function VisitRow({ visit, onPress }: VisitRowProps) {
  const { formatDate } = useFormatters();
  const place = useAppSelector((state) => selectPlace(state, visit.placeId));
  const score = useAppSelector((state) => selectRank(state, visit.placeId)?.score);
  if (!place) return null;
  return (
    <PlaceRow
      name={place.name}
      category={place.category}
      subtitle={joinDetails(formatDate(visit.date, 'weekdayShort'), visit.note || place.city)}
      trailing={score !== undefined && <ScoreBadge score={score} />}
      onPress={() => onPress(visit)}
    />
  );
});
