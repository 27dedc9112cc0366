/**
 * The server's error body plus the HTTP status. `status` is null when no response arrived.
 *
 * @typedef {import('./generated/schema').components['schemas']['ErrorResponse'] & {status: number | null}} ApiError
 */

// A 401 ends the session, and the request can succeed in the member's next one.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

const DEFAULT_ERROR_TEXT = 'Something went wrong. Please try again.';

const ERROR_TEXT_BY_CODE = {
  access_denied: 'Your role doesn’t have access to this. Ask the practice owner if you need it.',
  gateway_unavailable: 'The card processor isn’t answering. Try again in a moment.',
  invalid_credentials: 'That email and password don’t match. Check them and try again.',
  invalid_session: 'Your sign-in has expired. Please sign in again.',
  invalid_transition: 'That’s no longer possible, because the status has changed.',
  network_error: 'We can’t reach Effleur. Check your connection and try again.',
  not_cached: 'This isn’t saved on this device yet. Connect to the internet to see it.',
  not_found: 'We couldn’t find this. It may have been removed.',
  note_signed: 'This note is signed, so it can’t be edited. Add an addendum instead.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  session_revoked: 'This device was signed out.',
  slot_unavailable: 'That slot is no longer available. Choose another time.',
  storage_failed: 'This device couldn’t store the change. Free up some space, and keep Effleur open until it syncs.',
  sync_refused: 'An earlier change to this didn’t sync. Review it from the banner on your calendar first.',
  timeout: 'Effleur is taking too long to answer. Check your connection and try again.',
  validation_failed: 'Some details aren’t valid. Check them and try again.',
  version_conflict: 'This was changed on another device. Review the latest version, then save again.',
};

/** @type {ApiError} */
export const OFFLINE_ERROR = {status: null, code: 'network_error', message: 'the server is unreachable'};

/** @returns {ApiError} */
export const convertAxiosError = axiosError => {
  const {response, message} = axiosError;
  if (!response) {
    const isTimeout = ['ECONNABORTED', 'ETIMEDOUT'].includes(axiosError.code);
    return {status: null, code: isTimeout ? 'timeout' : 'network_error', message};
  }
  const errorBody = response.data?.code ? response.data : {code: 'server_error', message};
  return {...errorBody, status: response.status};
};

/** @param {ApiError} error */
export const isConnectionError = error => error?.status === null;

/** Whether the server has finally refused a write. After any other error, it may have applied an earlier attempt. */
export const isFinalRefusal = ({status}) =>
  status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);

/** Returns `error` in the user's words. */
export const getErrorText = error =>
  Object.values(error?.fieldErrors ?? {})[0] ?? ERROR_TEXT_BY_CODE[error?.code] ?? DEFAULT_ERROR_TEXT;
