import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type {
  PartnerRecordType,
  RecordChange,
  RecordMaps,
  RecordType,
} from '../../domain/model/records';

/** Reports committed writes to the user's records, made on this device or pulled. */
export const recordsChanged = createAction<readonly RecordChange[]>('atlas/recordsChanged');
export const partnerRecordsChanged =
  createAction<readonly RecordChange<PartnerRecordType>[]>('partner/recordsChanged');
export const partnerRecordsCleared = createAction('partner/recordsCleared');
/** Reports that the device database has been emptied. Every slice that mirrors it resets. */
export const deviceDataErased = createAction('device/dataErased');

const EMPTY_PARTNER_ATLAS: RecordMaps<PartnerRecordType> = {
  place: new Map(),
  rankingEntry: new Map(),
};
const EMPTY_ATLAS: RecordMaps = {
  ...EMPTY_PARTNER_ATLAS,
  visit: new Map(),
  comparison: new Map(),
  datePlan: new Map(),
  trip: new Map(),
};

/** Copies only the maps that change. Immer would visit every record of a changed map. */
function applyChanges<Type extends RecordType>(
  atlas: RecordMaps<Type>,
  changes: readonly RecordChange<Type>[],
): RecordMaps<Type> {
  const changedMaps: Partial<Record<RecordType, Map<string, unknown>>> = {};
  for (const { type, id, record } of changes) {
    const recordsById = (changedMaps[type] ??= new Map(atlas[type]));
    if (record) recordsById.set(id, record);
    else recordsById.delete(id);
  }
  return { ...atlas, ...changedMaps };
}

export function atlasReducer(atlas = EMPTY_ATLAS, action: UnknownAction): RecordMaps {
  if (recordsChanged.match(action)) return applyChanges(atlas, action.payload);
  if (deviceDataErased.match(action)) return EMPTY_ATLAS;
  return atlas;
}

export function partnerAtlasReducer(
  atlas = EMPTY_PARTNER_ATLAS,
  action: UnknownAction,
): RecordMaps<PartnerRecordType> {
  if (partnerRecordsChanged.match(action)) return applyChanges(atlas, action.payload);
  if (partnerRecordsCleared.match(action) || deviceDataErased.match(action))
    return EMPTY_PARTNER_ATLAS;
  return atlas;
}
