import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {selectIsOnline} from './connectionSlice';
import {selectIsBlocked, selectOperations, selectPendingOperations} from './queueSelectors';
import {isRefused} from './queueSlice';
import {OFFLINE_ERROR} from '../api/apiErrors';
import {REQUEST_TIMEOUT_MS} from '../api/httpClient';

const waitForSync =
  recordId =>
  async (dispatch, getState, {syncContext}) => {
    const isSent = state => selectPendingOperations(state, recordId).length === 0;
    const needsReview = state =>
      selectIsBlocked(state, recordId) ||
      selectOperations(state).some(operation => operation.recordId === recordId && isRefused(operation));

    await syncContext.waitForState(state => isSent(state) || needsReview(state) || !selectIsOnline(state), {
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    if (needsReview(getState())) {
      throw {status: 409, code: 'sync_refused', message: `recordId=${recordId} has a refused operation`};
    }
    if (!isSent(getState())) {
      throw OFFLINE_ERROR;
    }
  };

/** Returns `(recordId) => Promise`, which resolves once the server has the record's writes, or rejects with an ApiError. */
export const useWaitForSync = () => {
  const dispatch = useDispatch();
  return useCallback(recordId => dispatch(waitForSync(recordId)), [dispatch]);
};
