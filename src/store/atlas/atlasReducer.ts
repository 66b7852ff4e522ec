import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { RecordMap } from '../../domain/model/RecordMap';
import type {
  PartnerRecordType,
  RecordByType,
  RecordChange,
  RecordMaps,
  RecordType,
} from '../../domain/model/records';
import { buildRankings, updateRankings, type Rankings } from '../../domain/ranking/rankings';

/** Reports committed writes to the user's records, made on this device or pulled. */
export const recordsChanged = createAction<readonly RecordChange[]>('atlas/recordsChanged');
export const partnerRecordsChanged =
  createAction<readonly RecordChange<PartnerRecordType>[]>('partner/recordsChanged');
export const partnerRecordsCleared = createAction('partner/recordsCleared');
/** Reports that the device database has been emptied. Every slice that mirrors it resets. */
export const deviceDataErased = createAction('device/dataErased');

/** The records, with the order of each category kept up to date beside them. */
type AtlasState<Maps> = Maps & { readonly rankings: Rankings };
type AnyRecord = RecordByType[RecordType];
type PartnerMaps = RecordMaps<PartnerRecordType>;

export function createAtlasState<Maps extends PartnerMaps>(records: Maps): AtlasState<Maps> {
  return { ...records, rankings: buildRankings(records) };
}

const EMPTY_PARTNER_ATLAS = createAtlasState<PartnerMaps>({
  place: new RecordMap(),
  rankingEntry: new RecordMap(),
});
const EMPTY_ATLAS: AtlasState<RecordMaps> = {
  ...EMPTY_PARTNER_ATLAS,
  visit: new RecordMap(),
  comparison: new RecordMap(),
  datePlan: new RecordMap(),
  trip: new RecordMap(),
};

/** Copies only the maps that change. Immer would visit every record of a changed map. */
function applyChanges<Maps extends PartnerMaps & Partial<RecordMaps>>(
  atlas: AtlasState<Maps>,
  changes: readonly RecordChange[],
): AtlasState<Maps> {
  const recordsByType = new Map<RecordType, Map<string, AnyRecord | null>>();
  for (const { type, id, record } of changes) {
    const recordsById = recordsByType.get(type) ?? new Map<string, AnyRecord | null>();
    recordsByType.set(type, recordsById.set(id, record));
  }
  let changed = atlas;
  recordsByType.forEach((recordsById, type) => {
    const records: RecordMap<AnyRecord> | undefined = atlas[type];
    changed = { ...changed, [type]: records?.withChanges(recordsById) };
  });
  const changedIds = new Set(changes.map(({ id }) => id));
  return { ...changed, rankings: updateRankings(atlas.rankings, atlas, changed, changedIds) };
}

export function atlasReducer(atlas = EMPTY_ATLAS, action: UnknownAction) {
  if (recordsChanged.match(action)) return applyChanges(atlas, action.payload);
  if (deviceDataErased.match(action)) return EMPTY_ATLAS;
  return atlas;
}

export function partnerAtlasReducer(atlas = EMPTY_PARTNER_ATLAS, action: UnknownAction) {
  if (partnerRecordsChanged.match(action)) return applyChanges(atlas, action.payload);
  const isCleared = partnerRecordsCleared.match(action) || deviceDataErased.match(action);
  return isCleared ? EMPTY_PARTNER_ATLAS : atlas;
}
