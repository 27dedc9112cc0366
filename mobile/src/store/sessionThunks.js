import {sessionEnded, sessionStarted} from './sessionSlice';
import {deleteStoredSession, readStoredSession, writeStoredSession} from './storedSession';
import {baseApi} from '../api/baseApi';
import {api} from '../api/generated/endpoints';

export const restoreSession =
  () =>
  async (dispatch, getState, {adapters}) => {
    // An entry that the keychain cannot decrypt leads to sign-in, which replaces it.
    const storedSession = await readStoredSession(adapters.secureStorage).catch(() => null);
    dispatch(storedSession ? sessionStarted(storedSession) : sessionEnded());
  };

/** Starts the session in the response of any sign-in call, and replaces the current session. */
export const startSession =
  ({token, member, business}) =>
  async (dispatch, getState, {adapters}) => {
    await writeStoredSession(adapters.secureStorage, {token, member});
    dispatch(sessionStarted({token, memberId: member.id, member, business}));
    dispatch(baseApi.util.resetApiState());
  };

/** Ends the session on this device. `endCode` is the server's 401 code, or undefined when the user ended it. */
export const endSession =
  endCode =>
  async (dispatch, getState, {adapters}) => {
    dispatch(sessionEnded(endCode));
    dispatch(baseApi.util.resetApiState());
    await deleteStoredSession(adapters.secureStorage);
  };

export const signOut = () => async dispatch => {
  await dispatch(api.endpoints.signOut.initiate());
  await dispatch(endSession());
};
