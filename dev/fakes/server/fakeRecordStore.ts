import type { PushRejection, SyncChange } from '../../../src/api/sync';
import type { Trip } from '../../../src/domain/model/trip';
import { redactPrivateStops } from '../../../src/sync/wireFormat';

const MAX_CLOCK_LEAD_MS = 5 * 60_000;

interface Row {
  revision: number;
  change: SyncChange;
}

const getKey = ({ type, id }: Pick<SyncChange, 'type' | 'id'>) => `${type}/${id}`;
export const isRetraction = (change: SyncChange) => 'retracted' in change;

function getParentPlaceIds(change: SyncChange): (string | null)[] {
  if (change.type === 'rankingEntry') return [change.id];
  if (change.type === 'visit' && change.data) return [change.data.placeId];
  if (change.type === 'comparison' && change.data)
    return [change.data.winnerId, change.data.loserId];
  return [];
}

/** The values that order two versions of a record, most significant first. */
function getVersionKey(change: SyncChange): (number | string)[] {
  const data = isRetraction(change) ? null : change.data;
  const visibilityVersion = change.type === 'place' ? change.visibilityVersion : 0;
  return [
    visibilityVersion,
    Number(isRetraction(change)),
    Date.parse(change.updatedAt),
    Number(!data),
    JSON.stringify(data ?? null),
  ];
}

function compareVersions(first: SyncChange, second: SyncChange): number {
  const secondKey = getVersionKey(second);
  for (const [index, value] of getVersionKey(first).entries()) {
    const otherValue = secondKey[index] ?? value;
    if (value !== otherValue) return value > otherValue ? 1 : -1;
  }
  return 0;
}

/** One user's records on the fake server. */
export function createFakeRecordStore() {
  const rows = new Map<string, Row>();
  let revision = 0;

  function isPrivatePlace(id: string | null): boolean {
    const place = id === null ? undefined : rows.get(getKey({ type: 'place', id }));
    return place !== undefined && isRetraction(place.change);
  }

  function redactChange(change: SyncChange): SyncChange {
    if (change.type !== 'trip' || !change.data) return change;
    const trip = redactPrivateStops(change.data as unknown as Trip, isPrivatePlace);
    return { ...change, data: trip as unknown as typeof change.data };
  }

  function write(change: SyncChange): void {
    revision += 1;
    rows.set(getKey(change), { revision, change });
  }

  function removePrivateContent(): void {
    for (const [key, { change }] of rows) {
      if (getParentPlaceIds(change).some(isPrivatePlace)) rows.delete(key);
      const redacted = redactChange(change);
      if (compareVersions(redacted, change) !== 0) write(redacted);
    }
  }

  function findRejectionReason(change: SyncChange): PushRejection['reason'] | undefined {
    if (change.type === 'place' && !isRetraction(change) && change.data?.name.trim() === '')
      return 'invalid';
    if (Date.parse(change.updatedAt) > Date.now() + MAX_CLOCK_LEAD_MS) return 'future_timestamp';
    return getParentPlaceIds(change).some(isPrivatePlace) ? 'private_place' : undefined;
  }

  return {
    getRevision: () => revision,

    listRowsAfter(afterRevision: number): Row[] {
      return [...rows.values()]
        .filter((row) => row.revision > afterRevision)
        .sort((first, second) => first.revision - second.revision);
    },

    applyChanges(changes: SyncChange[]) {
      const rejected: PushRejection[] = [];
      const superseded: SyncChange[] = [];
      const places = changes.filter(({ type }) => type === 'place');
      const others = changes.filter(({ type }) => type !== 'place');

      for (const pushed of [...places, ...others]) {
        const reason = findRejectionReason(pushed);
        if (reason) {
          rejected.push({ type: pushed.type, id: pushed.id, reason, message: reason });
          continue;
        }
        const change = redactChange(pushed);
        const current = rows.get(getKey(change))?.change;
        const order = current ? compareVersions(change, current) : 1;
        if (current && order < 0) superseded.push(current);
        if (order > 0) write(change);
        if (order > 0 && isRetraction(change)) removePrivateContent();
      }
      return { rejected, superseded };
    },
  };
}

export type FakeRecordStore = ReturnType<typeof createFakeRecordStore>;
