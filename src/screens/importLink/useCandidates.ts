import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { PlaceFormState } from '../../components/placeForm/usePlaceForm';
import { useOnlineSearch } from '../../components/search/useOnlineSearch';
import type { LocationCandidate } from '../../domain/import/queuedImport';
import type { ImportSource } from '../../domain/links/linkImport';
import { findTownCandidates } from '../../domain/links/townCandidates';
import { getDraftLocation, isCandidateOfDraft } from '../../domain/places/placeDraft';

const MAX_CANDIDATE_COUNT = 4;

export type CandidateStatus =
  'loading' | 'found' | 'notFound' | 'offline' | 'signedOut' | 'failed' | 'private';

/**
 * Lists the possible locations of `source`: place data's matches, or else the towns that it names.
 * A first match of the draft's name fills `form`, where the user confirms it by saving.
 */
export function useCandidates(form: PlaceFormState, source: ImportSource) {
  const { query } = source;
  const isPrivate = useWatch({ control: form.control, name: 'isPrivate' });
  const [matches, setMatches] = useState<readonly LocationCandidate[] | null>(
    source.candidates ?? null,
  );
  const isSearchDue = query !== null && !matches && !isPrivate;
  const search = useOnlineSearch(isSearchDue ? query : '', getDraftLocation(form.draft));
  if (!matches && search.response) setMatches(search.response.results);

  const candidates = useMemo(() => {
    if (matches?.length) return matches.slice(0, MAX_CANDIDATE_COUNT);
    return query === null ? [] : findTownCandidates(query);
  }, [matches, query]);

  const applyFirstMatch = useEffectEvent(() => {
    const match = matches?.[0];
    if (match && form.isLookupApplicable() && isCandidateOfDraft(match, form.draft))
      form.applyCandidate(match);
  });
  useEffect(() => applyFirstMatch(), [matches]);

  function getStatus(): CandidateStatus {
    if (matches) return matches.length > 0 ? 'found' : 'notFound';
    if (isPrivate) return 'private';
    return search.status === 'idle' || search.status === 'loaded' ? 'notFound' : search.status;
  }

  return { candidates, status: getStatus() };
}
