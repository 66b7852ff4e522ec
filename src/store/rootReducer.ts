import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';

import { atlasReducer, partnerAtlasReducer } from './atlas/atlasReducer';
import { importQueueReducer } from './importQueue/importQueueReducer';
import { deferredLinksSlice } from './links/deferredLinksSlice';
import { mapSlice } from './map/mapSlice';
import { notificationPermissionSlice } from './dates/notificationPermissionSlice';
import { previousNotesSlice } from './places/previousNotesSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { sessionSlice } from './session/sessionSlice';

export function createRootReducer(preferenceStorage: Storage) {
  return combineReducers({
    atlas: atlasReducer,
    partner: partnerAtlasReducer,
    previousNotes: previousNotesSlice.reducer,
    importQueue: importQueueReducer,
    deferredLinkIds: deferredLinksSlice.reducer,
    session: sessionSlice.reducer,
    notificationPermission: notificationPermissionSlice.reducer,
    map: persistReducer({ key: 'map', storage: preferenceStorage, timeout: 0 }, mapSlice.reducer),
    preferences: persistReducer(
      { key: 'preferences', storage: preferenceStorage, timeout: 0 },
      preferencesSlice.reducer,
    ),
  });
}
