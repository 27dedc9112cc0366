import moment from 'moment-timezone';

import {calculateBackoffMs} from './backoff';
import {selectIsOffline, selectIsOnline} from './connectionSlice';
import {invalidateOperation} from './invalidation';
import {OPERATION_KINDS} from './operationKinds';
import {selectNextOperation, selectOperation} from './queueSelectors';
import {operationDeferred, operationRefused, operationSynced, serverErrorCounted} from './queueSlice';
import {isFinalRefusal} from '../api/apiErrors';
import {sendRequest} from '../api/sendRequest';

const MAX_SERVER_ERROR_COUNT = 5;

const buildRequest = ({id, kind, recordId, body}) => {
  const {collectionUrl, urlSuffix, method} = OPERATION_KINDS[kind];
  return {url: `${collectionUrl}/${recordId}${urlSuffix}`, method, body, headers: {'Idempotency-Key': id}};
};

const isRefusal = (error, operation) => {
  if (error.status === 500) {
    const isFormWaiting = operation.status === 'awaited' && operation.kind !== 'note';
    return isFormWaiting || operation.serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  }
  return isFinalRefusal(error);
};

/** Resolves with false when `operation` has to be sent again. */
const sendOperation = (operation, signal) => async (dispatch, getState) => {
  const operationId = operation.id;
  const {data: record, error} = await dispatch(sendRequest(buildRequest(operation), signal));
  if (signal.aborted) {
    return false;
  }
  if (error?.status === 500) {
    dispatch(serverErrorCounted(operationId));
  }
  if (error && !isRefusal(error, selectOperation(getState(), operationId))) {
    dispatch(operationDeferred(operationId));
    return false;
  }
  const syncedAt = moment().valueOf();
  dispatch(error ? operationRefused({operationId, error}) : operationSynced({operationId, record, syncedAt}));
  dispatch(invalidateOperation(operation));
  return true;
};

const selectSendableOperation = state => (selectIsOnline(state) ? selectNextOperation(state) : undefined);

/** Sends the queue in order, one operation at a time. */
export const runQueueSender =
  ({signal, waitForState}) =>
  async (dispatch, getState) => {
    let failureCount = 0;
    while (await waitForState(selectSendableOperation)) {
      const operation = selectSendableOperation(getState());
      if (!operation || (await dispatch(sendOperation(operation, signal)))) {
        failureCount = 0;
      } else {
        // While the app is offline, the connection monitor sets the pace instead.
        await waitForState(selectIsOffline, {timeoutMs: calculateBackoffMs(failureCount)});
        failureCount += 1;
      }
    }
  };
