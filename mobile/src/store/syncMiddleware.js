import {createListenerMiddleware} from '@reduxjs/toolkit';

import {endRefusedSession} from './sessionThunks';
import {baseApi} from '../api/baseApi';
import {sessionRefused} from '../api/sendRequest';
import {cachedDataOutdated} from '../offline/cachedReads';
import {selectLastSyncedAt} from '../offline/connectionSlice';
import {selectHasUnsyncedWork, selectOperations} from '../offline/queueSelectors';
import {LAST_SYNC_ITEM_NAME, QUEUE_ITEM_NAME} from '../offline/syncContext';

export const createSyncMiddleware = extra => {
  const {middleware, startListening} = createListenerMiddleware();
  const watchValue = (selectValue, onChange) =>
    startListening({
      predicate: (action, state, previousState) => selectValue(state) !== selectValue(previousState),
      effect: (action, {getState}) => onChange(selectValue(getState())),
    });

  watchValue(selectOperations, operations => {
    if (extra.syncContext) {
      extra.syncContext.queueWrite = extra.syncContext.storage.writeItem(QUEUE_ITEM_NAME, operations);
    }
  });

  watchValue(selectLastSyncedAt, instant => extra.syncContext?.storage.writeItem(LAST_SYNC_ITEM_NAME, instant));

  watchValue(selectHasUnsyncedWork, hasUnsyncedWork => extra.adapters.exitGuard?.setIsEnabled(hasUnsyncedWork));

  startListening({
    actionCreator: sessionRefused,
    effect: ({payload}, {dispatch}) => dispatch(endRefusedSession(payload)),
  });

  startListening({
    actionCreator: cachedDataOutdated,
    effect({payload: queryCacheKey}, {dispatch, getState}) {
      const query = getState().api.queries[queryCacheKey];
      if (query) {
        const endpoint = baseApi.endpoints[query.endpointName];
        dispatch(endpoint.initiate(query.originalArgs, {subscribe: false, forceRefetch: true}));
      }
    },
  });

  return middleware;
};
