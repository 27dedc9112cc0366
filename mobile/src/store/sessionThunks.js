import {sessionEnded, sessionStarted} from './sessionSlice';
import {deleteStoredSession, readStoredSession, writeStoredSession} from './storedSession';
import {baseApi} from '../api/baseApi';
import {sendRequest} from '../api/sendRequest';
import {removeUnreadableKey} from '../offline/encryptedStorage';
import {closeSyncContext, loadSyncContext, startSync} from '../offline/syncContext';

const openSession = session => async dispatch => {
  const syncContext = await dispatch(loadSyncContext(session.memberId));
  dispatch(startSync(syncContext));
  dispatch(sessionStarted(session));
};

const closeSession = endCode => async (dispatch, getState, extra) => {
  extra.syncContext?.stopSync();
  dispatch(sessionEnded(endCode));
  dispatch(baseApi.util.resetApiState());
  // A failure of one erasure must not prevent the others.
  await Promise.all([
    deleteStoredSession(extra.adapters.secureStorage),
    extra.adapters.sharing.deleteSharedFiles?.(),
    dispatch(closeSyncContext({isQueueKept: endCode === 'invalid_session'})),
  ]);
};

export const restoreSession =
  () =>
  (dispatch, getState, {adapters, runSessionChange}) =>
    runSessionChange(async () => {
      try {
        const storedSession = await readStoredSession(adapters.secureStorage);
        await dispatch(storedSession ? openSession(storedSession) : sessionEnded());
      } catch {
        // A keychain error can be temporary, so nothing is erased: the next launch or a sign-in reads it again.
        dispatch(sessionEnded());
      }
    });

/** Starts the session in the response of any sign-in call. The member whom it replaces keeps their queue. */
export const startSession =
  ({token, member, business}) =>
  (dispatch, getState, {adapters, runSessionChange}) =>
    runSessionChange(async () => {
      const session = {token, memberId: member.id, member, business};
      await writeStoredSession(adapters.secureStorage, session);
      if (getState().session.memberId === member.id) {
        dispatch(sessionStarted(session));
      } else {
        await dispatch(closeSyncContext({isQueueKept: true}));
        await removeUnreadableKey(adapters.secureStorage, member.id);
        await dispatch(openSession(session));
      }
      dispatch(baseApi.util.resetApiState());
    });

/** Ends the session on this device, and erases its cache and queue. */
export const endSession =
  () =>
  (dispatch, getState, {runSessionChange}) =>
    runSessionChange(() => dispatch(closeSession()));

/** Ends the session after the server refused `token` with the 401 `code`, unless a newer session has replaced it. */
export const endRefusedSession =
  ({token, code}) =>
  (dispatch, getState, {runSessionChange}) =>
    runSessionChange(async () => {
      if (getState().session.token === token) {
        await dispatch(closeSession(code));
      }
    });

/** Does not wait for the server, so it also works offline. */
export const signOut = () => dispatch => {
  dispatch(sendRequest({url: '/auth/logout', method: 'POST'}));
  return dispatch(endSession());
};
