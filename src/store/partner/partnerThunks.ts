import type { ApiClient } from '../../api/client';
import { deleteInvite, deletePartner, postInvite, postInviteAnswer } from '../../api/partner';
import type { Partnership } from '../../domain/model/account';
import type { Place } from '../../domain/model/place';
import { prefetchEvents } from '../events/eventThunks';
import { savePlace } from '../places/placeThunks';
import { sessionChanged } from '../session/sessionSlice';
import { syncRequested } from '../sync/openSyncSession';
import type { AppThunk } from '../types';

/** Also syncs after a refusal, which usually means that the stored partnership is out of date. */
function updatePartnership(
  sendRequest: (api: ApiClient) => Promise<Partnership>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, repositories, tokenStore }) => {
    const token = tokenStore.getToken();
    try {
      const partnership = await sendRequest(api);
      if (token !== tokenStore.getToken()) return;
      repositories.syncState.updateState({ partnership });
      dispatch(sessionChanged({ partnership }));
    } finally {
      dispatch(syncRequested());
    }
  };
}

export function invitePartner(email: string) {
  return updatePartnership((api) => postInvite(api, email));
}

export function revokeInvite() {
  return updatePartnership(deleteInvite);
}

export function respondToInvite(inviteId: string, isAccepted: boolean) {
  return updatePartnership((api) => postInviteAnswer(api, inviteId, isAccepted));
}

/** The sync that follows drops the partner's records. */
export function unlinkPartner() {
  return updatePartnership(deletePartner);
}

/** Adds a copy to the user's wishlist, without the partner's notes, tags and bucket-list mark. */
export function savePartnerPlace(partnerPlace: Place): AppThunk<Place> {
  return (dispatch) => {
    const place = dispatch(
      savePlace({ ...partnerPlace, status: 'wishlist', onBucketList: false, notes: '', tags: [] }),
    );
    void dispatch(prefetchEvents(place));
    return place;
  };
}
