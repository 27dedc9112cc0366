import {createAction} from '@reduxjs/toolkit';

import {convertAxiosError, isConnectionError} from './apiErrors';
import {serverLost, serverReached} from '../offline/connectionSlice';

const SESSION_END_CODES = ['invalid_session', 'session_revoked'];

export const sessionRefused = createAction('session/refused');

/** Resolves with `{data}` or `{error}`, and reports what the outcome shows about the connection and the session. */
export const sendRequest =
  ({url, method, params, headers, body}, signal) =>
  async (dispatch, getState, {httpClient}) => {
    const {token} = getState().session;
    try {
      const response = await httpClient.request({url, method, params, headers, data: body, signal});
      dispatch(serverReached());
      return {data: response.data};
    } catch (axiosError) {
      const error = convertAxiosError(axiosError);
      if (token && SESSION_END_CODES.includes(error.code)) {
        dispatch(sessionRefused({token, code: error.code}));
      }
      // The connection monitor, which undoes serverLost, runs only during a session.
      if (token && token === getState().session.token && isConnectionError(error) && !signal?.aborted) {
        dispatch(serverLost());
      }
      return {error};
    }
  };
