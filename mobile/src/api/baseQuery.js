import {sendRequest} from './sendRequest';
import {readWithCache} from '../offline/cachedReads';

/** Runs a generated endpoint's request. A signed-in member's GETs go through the offline cache. */
export const runBaseQuery = (request, {dispatch, extra, queryCacheKey, signal}) => {
  const isRead = (request.method ?? 'GET') === 'GET';
  return dispatch(isRead && extra.syncContext ? readWithCache(request, queryCacheKey) : sendRequest(request, signal));
};
