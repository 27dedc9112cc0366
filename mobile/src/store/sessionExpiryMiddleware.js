import {isRejectedWithValue} from '@reduxjs/toolkit';

import {endSession} from './sessionThunks';

const SESSION_END_CODES = ['invalid_session', 'session_revoked'];

/** Returns to sign-in when the server refuses the session token. */
export const sessionExpiryMiddleware = store => next => action => {
  const result = next(action);
  const isSessionRefused = isRejectedWithValue(action) && SESSION_END_CODES.includes(action.payload.code);
  if (isSessionRefused && store.getState().session.token) {
    store.dispatch(endSession(action.payload.code));
  }
  return result;
};
