import {createAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query/react';
import moment from 'moment-timezone';

import {selectIsConnected, selectIsOffline, selectLastSyncedAt, serverLost} from './connectionSlice';
import {readOffline} from './offlineReads';
import {overlayOperations} from './queueOverlay';
import {selectOperations} from './queueSelectors';
import {isConnectionError, OFFLINE_ERROR} from '../api/apiErrors';
import {sendRequest} from '../api/sendRequest';

// An outdated answer to these would offer a time that is taken, or an amount that is no longer due.
const UNCACHED_URL_PATTERN = /^\/(slots|series|bulk-reassignments)\b|\/(checkout|following)\b/;
const NOT_CACHED_ERROR = {status: null, code: 'not_cached', message: 'the request has no cached response'};

// How long a screen without data waits for the server before it shows the cache.
const RESPONSIVE_SERVER_WAIT_MS = 1000;
const UNCONFIRMED_SERVER_WAIT_MS = 100;
const UNREACHABLE_AFTER_MS = 4000;

export const cachedDataOutdated = createAction('cache/dataOutdated');

const isCacheable = ({url, params}) => !UNCACHED_URL_PATTERN.test(url) && !params?.query;

/** Sends the GET `request` and caches the response. Resolves with `{data, requestedAt}` or `{error, requestedAt}`. */
const fetchIntoCache =
  request =>
  async (dispatch, getState, {syncContext: {cache, signal}}) => {
    const requestedAt = moment().valueOf();
    const {data, error} = await dispatch(sendRequest(request, signal));
    if (!error && isCacheable(request)) {
      cache.writeEntry(request, {data, requestedAt});
    } else if (error?.status === 403 || error?.status === 404) {
      cache.removeEntry(request);
    }
    return {data, error, requestedAt};
  };

const buildOfflineResult = (request, cachedData) => {
  const error = isCacheable(request) ? NOT_CACHED_ERROR : OFFLINE_ERROR;
  return cachedData === undefined ? {error} : {data: cachedData};
};

const answerOffline = request => async dispatch => buildOfflineResult(request, await dispatch(readOffline(request)));

const answerFromResponse = (request, response, hasData) => async (dispatch, getState) => {
  const {error} = response;
  if (isConnectionError(error)) {
    return dispatch(answerOffline(request));
  }
  const cachedData = error?.status >= 500 && !hasData ? await dispatch(readOffline(request)) : undefined;
  if (cachedData !== undefined) {
    dispatch(serverLost());
    return {data: cachedData};
  }
  const data = overlayOperations(request, response, selectOperations(getState()));
  return data === undefined ? {error} : {data};
};

/** After the cache answered: goes offline when no response follows, and refetches when the response differs. */
const watchLateResponse = (pendingResponse, cachedData, queryCacheKey) => async dispatch => {
  const timer = setTimeout(() => dispatch(serverLost()), UNREACHABLE_AFTER_MS);
  const {data, error} = await pendingResponse;
  clearTimeout(timer);
  if (error ? error.status === 403 : copyWithStructuralSharing(cachedData, data) !== cachedData) {
    dispatch(cachedDataOutdated(queryCacheKey));
  }
};

const selectServerWaitMs = state =>
  moment().diff(selectLastSyncedAt(state), 'minutes') <= 1 ? RESPONSIVE_SERVER_WAIT_MS : UNCONFIRMED_SERVER_WAIT_MS;

/** Answers a GET from the server, or from the cache when the server is unreachable or slow, with the queue applied. */
export const readWithCache =
  (request, queryCacheKey) =>
  async (dispatch, getState, {syncContext}) => {
    if (!selectIsConnected(getState())) {
      return dispatch(answerOffline(request));
    }
    const hasData = getState().api.queries[queryCacheKey]?.data !== undefined;
    let hasResponded = false;
    const pendingResponse = dispatch(fetchIntoCache(request)).finally(() => {
      hasResponded = true;
    });

    const timeoutMs = hasData ? undefined : selectServerWaitMs(getState());
    await syncContext.waitForState(selectIsOffline, {timeoutMs, cancellation: pendingResponse});
    const cachedData = hasResponded ? undefined : await dispatch(readOffline(request));
    if (hasResponded || (cachedData === undefined && !selectIsOffline(getState()))) {
      return dispatch(answerFromResponse(request, await pendingResponse, hasData));
    }
    dispatch(watchLateResponse(pendingResponse, cachedData, queryCacheKey));
    return buildOfflineResult(request, cachedData);
  };
