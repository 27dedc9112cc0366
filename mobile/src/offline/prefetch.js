import moment from 'moment-timezone';
import {shallowEqual} from 'react-redux';

import {
  prefetchFinished,
  prefetchStarted,
  resourcesChanged,
  selectChangedResources,
  selectIsConnected,
  selectIsOnline,
} from './connectionSlice';
import {ALL_RESOURCES} from './invalidation';
import {listResourceRequests, listRevisionRequests} from './prefetchRequests';
import {syncedOperationsPruned} from './queueSlice';
import {sendRequest} from '../api/sendRequest';
import {getToday} from '../utils/dates';

const CHECKPOINT_ITEM_NAME = 'prefetchCheckpoint';
// The open screen's own requests go first.
const START_DELAY_MS = 500;
const MIN_INTERVAL_MS = 30_000;

/** Fetches one at a time, to leave the connection and the JavaScript thread free. Resolves with whether all are cached. */
const cacheResponses =
  (requests, {cache, signal}) =>
  async (dispatch, getState) => {
    let isComplete = true;
    for (const request of requests) {
      if (signal.aborted || !selectIsOnline(getState())) {
        return false;
      }
      const requestedAt = moment().valueOf();
      const {data, error} = await dispatch(sendRequest(request, signal));
      const entry = error ? undefined : await cache.writeEntry(request, {data, requestedAt});
      isComplete &&= entry?.requestedAt === requestedAt;
    }
    return isComplete;
  };

/** Resolves with whether the cache now has everything that `changedResources` affected. */
const prefetchChanges = (changedResources, syncContext) => async (dispatch, getState) => {
  const {cache, signal, storage} = syncContext;
  const {session} = getState();
  const {business, member} = session;
  const scope = {localDate: getToday(business.timeZone), timeZone: business.timeZone, role: member.role};
  const storedCheckpoint = await storage.readItem(CHECKPOINT_ITEM_NAME);
  if (storedCheckpoint && storedCheckpoint.scope.role !== scope.role) {
    // The cache may hold records that the new role cannot see.
    await cache.removeAllEntries();
    await storage.removeItems([CHECKPOINT_ITEM_NAME]);
  }
  const checkpoint = shallowEqual(storedCheckpoint?.scope, scope) ? storedCheckpoint : undefined;

  const {data: revisions, error} = await dispatch(sendRequest({url: '/sync/revisions'}, signal));
  if (error) {
    return false;
  }
  const requests = [
    ...listResourceRequests(checkpoint ? changedResources : ALL_RESOURCES, session),
    ...listRevisionRequests(revisions, checkpoint?.revisions),
  ];
  if (!(await dispatch(cacheResponses(requests, syncContext)))) {
    return false;
  }
  if (!checkpoint) {
    await cache.evictOldEntries();
  }
  return storage.writeItem(CHECKPOINT_ITEM_NAME, {scope, revisions});
};

const selectNeedsPrefetch = state =>
  selectIsOnline(state) && Boolean(state.session.member) && selectChangedResources(state).length > 0;

/** Keeps the cache current for a day without a connection. Changes within MIN_INTERVAL_MS share one run. */
export const runPrefetcher = syncContext => async (dispatch, getState) => {
  const {signal, waitForState} = syncContext;
  const waitWhileConnected = timeoutMs => waitForState(state => !selectIsConnected(state), {timeoutMs});

  while (await waitForState(selectNeedsPrefetch)) {
    const startedAt = moment().valueOf();
    await waitWhileConnected(START_DELAY_MS);
    if (signal.aborted || !selectNeedsPrefetch(getState())) {
      continue;
    }
    const changedResources = selectChangedResources(getState());
    dispatch(prefetchStarted());
    const isComplete = await dispatch(prefetchChanges(changedResources, syncContext));
    if (signal.aborted) {
      return;
    }
    dispatch(isComplete ? syncedOperationsPruned(startedAt) : resourcesChanged(changedResources));
    dispatch(prefetchFinished());
    await waitWhileConnected(MIN_INTERVAL_MS);
  }
};
