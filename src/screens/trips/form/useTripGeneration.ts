import { useEffect, useRef, useState } from 'react';

import { ApiError, hasApiStatus } from '../../../api/ApiError';
import { useAdapters } from '../../../contexts/AdaptersContext';
import type { Trip, TripRequest } from '../../../domain/model/trip';
import { createManualTrip } from '../../../domain/trips/editing/createManualTrip';
import type { PlanningStage } from '../../../domain/trips/planning/planTrip';
import {
  TripPlanningError,
  type TripPlanningFailure,
} from '../../../domain/trips/TripPlanningError';
import { useAppDispatch } from '../../../store/hooks';
import { generateTrip } from '../../../store/trips/tripLookups';

export type GenerationFailure = TripPlanningFailure | 'network' | 'rateLimited' | 'unavailable';

function classifyError(error: unknown): GenerationFailure {
  if (error instanceof TripPlanningError) return error.reason;
  if (error instanceof ApiError && error.status === null) return 'network';
  return hasApiStatus(error, 429) ? 'rateLimited' : 'unavailable';
}

/** Creates a trip from the form's values. `stage` is null while no generation is running. */
export function useTripGeneration(onCreate: (trip: Trip) => void) {
  const dispatch = useAppDispatch();
  const { haptics, createId } = useAdapters();
  const [stage, setStage] = useState<PlanningStage | null>(null);
  const [failure, setFailure] = useState<GenerationFailure | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancel() {
    controllerRef.current?.abort();
    setStage(null);
  }

  function reportError(error: unknown) {
    cancel();
    haptics.play('error');
    setFailure(classifyError(error));
  }

  async function generate(request: TripRequest) {
    cancel();
    setFailure(null);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportStage = (nextStage: PlanningStage) => signal.aborted || setStage(nextStage);
    try {
      const trip = await dispatch(generateTrip(request, signal, reportStage));
      if (signal.aborted) return;
      haptics.play('success');
      onCreate(trip);
    } catch (error) {
      if (!signal.aborted) reportError(error);
    }
  }

  function buildByHand(request: TripRequest) {
    try {
      onCreate(createManualTrip(request, createId()));
    } catch (error) {
      reportError(error);
    }
  }

  return { stage, failure, generate, buildByHand, cancel, clearFailure: () => setFailure(null) };
}
