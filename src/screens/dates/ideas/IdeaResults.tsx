import { isSameDay } from 'date-fns';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { SkeletonRows } from '../../../components/Skeleton';
import { MAX_RADIUS_KM, type DateCriteria } from '../../../domain/dateIdeas/criteria';
import { getNextStart } from '../../../domain/dateIdeas/planTimes';
import {
  IDEA_COUNT,
  pickDateIdeas,
  type DateIdea,
} from '../../../domain/dateIdeas/suggestDateIdeas';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { selectDateCandidates } from '../../../store/dates/dateIdeaSelectors';
import { useAppSelector } from '../../../store/hooks';
import { PlanSheet } from '../plans/PlanSheet';
import { UpcomingPlans } from '../plans/UpcomingPlans';
import { CriteriaCard } from './CriteriaCard';
import { IdeaRows } from './IdeaRows';
import { useDateVenues } from './useDateVenues';
import { useIdeaSelection } from './useIdeaSelection';
import { VenueNote } from './VenueNote';
import { VenueSheet } from './VenueSheet';

const WIDENING_FACTOR = 3;

interface IdeaResultsProps {
  header: ReactNode;
  center: Coordinates;
  criteria: DateCriteria;
  onChangeCriteria: (changedCriteria: Partial<DateCriteria>) => void;
}

export function IdeaResults({ header, center, criteria, onChangeCriteria }: IdeaResultsProps) {
  const { t } = useTranslation('dates');
  const { formatDistance } = useFormatters();
  const now = useNow();
  const selection = useIdeaSelection();
  const [shuffleCount, setShuffleCount] = useState(0);
  /** The ideas that the plan sheet offers while it is open. */
  const [offeredIdeas, setOfferedIdeas] = useState<readonly DateIdea[] | null>(null);
  const [venueSheet, setVenueSheet] = useState<{ idea: DateIdea; isVisible: boolean } | null>(null);

  const { status, venues, retry } = useDateVenues(center, criteria);
  const search = useMemo(() => ({ center, criteria, venues }), [center, criteria, venues]);
  const candidates = useAppSelector((state) => selectDateCandidates(state, search));
  const ideas = pickDateIdeas(candidates, shuffleCount);
  const canShuffle = candidates.favorites.length + candidates.unvisited.length > ideas.length;
  const day = isSameDay(getNextStart(now, criteria.timeOfDay), now) ? 'today' : 'tomorrow';
  const widerRadiusKm = Math.min(MAX_RADIUS_KM, criteria.radiusKm * WIDENING_FACTOR);

  function changeCriteria(changedCriteria: Partial<DateCriteria>): void {
    setShuffleCount(0);
    selection.clear();
    onChangeCriteria(changedCriteria);
  }

  const selectedCount = selection.ideas.length;
  const planButton = (
    <Button
      label={
        selectedCount > 0 ? t('plan.actionWithCount', { count: selectedCount }) : t('plan.action')
      }
      icon="calendar"
      onPress={() => setOfferedIdeas(selectedCount > 0 ? selection.ideas : ideas)}
    />
  );
  // Without ideas the note comes first, because it may be the reason that there are none.
  const venueNote = <VenueNote status={status} onRetry={retry} />;
  const shuffleAction = {
    label: t('shuffle'),
    icon: 'shuffle',
    onPress: () => setShuffleCount(shuffleCount + 1),
  } as const;
  const widenAction = {
    label: t('nothingNearby.widen', { distance: formatDistance(widerRadiusKm) }),
    onPress: () => changeCriteria({ radiusKm: widerRadiusKm }),
  };

  return (
    <Screen header={header} footer={ideas.length > 0 && planButton}>
      <UpcomingPlans />
      <CriteriaCard criteria={criteria} onChange={changeCriteria} />
      {ideas.length === 0 && venueNote}
      {ideas.length === 0 && status !== 'loading' ? (
        <EmptyState
          isCompact
          icon="heart"
          title={t('nothingNearby.title')}
          message={t('nothingNearby.message')}
          action={widerRadiusKm > criteria.radiusKm ? widenAction : undefined}
        />
      ) : (
        <SectionTitle
          title={t(`headings.${day}.${criteria.timeOfDay}`)}
          action={canShuffle ? shuffleAction : undefined}
        />
      )}
      <IdeaRows
        ideas={ideas}
        selection={selection}
        onOpenVenue={(idea) => setVenueSheet({ idea, isVisible: true })}
      />
      {status === 'loading' && ideas.length < IDEA_COUNT && (
        <SkeletonRows rowCount={IDEA_COUNT - ideas.length} />
      )}
      {ideas.length > 0 && venueNote}
      {venueSheet && (
        <VenueSheet
          venue={venueSheet.idea.place}
          isVisible={venueSheet.isVisible}
          isSelected={selection.hasIdea(venueSheet.idea)}
          onToggle={() => selection.toggleIdea(venueSheet.idea)}
          onClose={() => setVenueSheet({ ...venueSheet, isVisible: false })}
        />
      )}
      <PlanSheet
        ideas={offeredIdeas}
        selection={selection}
        criteria={criteria}
        onClose={() => setOfferedIdeas(null)}
      />
    </Screen>
  );
}
