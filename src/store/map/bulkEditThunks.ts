import type { Place, PlaceFields } from '../../domain/model/place';
import type { RankingEntry } from '../../domain/model/ranking';
import { createUpsert, type LocalChange } from '../../domain/model/records';
import type { PlaceEdit } from '../../domain/places/bulkEdit';
import { commitChanges } from '../atlas/commitChanges';
import { updatePlaces } from '../places/placeThunks';
import type { AppThunk } from '../types';

/** What an edit replaced in one place. */
interface Reversal {
  placeId: string;
  previousFields: Partial<PlaceFields>;
  previousEntry: RankingEntry | undefined;
}

function pickFields(place: Place, fields: Partial<PlaceFields>): Partial<PlaceFields> {
  return Object.fromEntries(Object.entries(place).filter(([name]) => name in fields));
}

/** Applies `edit` in one transaction. Returns one reversal for each place that changed. */
export function editPlaces(places: readonly Place[], edit: PlaceEdit): AppThunk<Reversal[]> {
  return (dispatch, getState) => {
    const entries = getState().atlas.rankingEntry;
    const reversals = places.flatMap((place) => {
      const fields = edit(place);
      if (!fields) return [];
      const previousFields = pickFields(place, fields);
      return [{ placeId: place.id, previousFields, previousEntry: entries.get(place.id) }];
    });
    const placeIds = reversals.map(({ placeId }) => placeId);
    dispatch(updatePlaces(placeIds, (place) => edit(place) ?? {}));
    return reversals;
  };
}

/** Restores only the edited fields and lost ranks, so that changes pulled since then survive. */
export function undoPlaceEdits(reversals: readonly Reversal[]): AppThunk {
  return (dispatch, getState) => {
    const { atlas } = getState();
    const changes = reversals.flatMap(
      ({ placeId, previousFields, previousEntry }): LocalChange[] => {
        const place = atlas.place.get(placeId);
        if (!place) return [];
        const upsert = {
          ...createUpsert('place', { ...place, ...previousFields }),
          canPublish: true,
        };
        return previousEntry && !atlas.rankingEntry.has(placeId)
          ? [upsert, createUpsert('rankingEntry', previousEntry)]
          : [upsert];
      },
    );
    dispatch(commitChanges(changes));
  };
}
