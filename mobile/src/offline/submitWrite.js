import {v4 as generateUuid} from 'uuid';

import {selectIsOffline, serverLost} from './connectionSlice';
import {RECORD_BUILDERS_BY_KIND} from './expectedRecords';
import {invalidateOperation} from './invalidation';
import {combineDrafts} from './noteDrafts';
import {readOffline} from './offlineReads';
import {OPERATION_KINDS} from './operationKinds';
import {selectCurrentVersion, selectIsBlocked, selectOperation, selectPendingOperations} from './queueSelectors';
import {isRefused, isSynced, operationAdded, operationDeferred, operationsDiscarded} from './queueSlice';

const RESPONSE_WAIT_MS = 8000;
const SESSION_ENDED_ERROR = {status: 401, code: 'invalid_session', message: 'the session of this write has ended'};
const STORAGE_ERROR = {status: 507, code: 'storage_failed', message: 'the queue was not written to offlineStorage'};

const buildExpectedRecord =
  ({kind, recordId, body}) =>
  async (dispatch, getState) => {
    const readData = request => dispatch(readOffline(request));
    const {member, business} = getState().session;
    const isNew = selectCurrentVersion(getState(), recordId, body.version) === 0;
    const previous =
      selectPendingOperations(getState(), recordId).pop()?.record ??
      (isNew ? undefined : await readData({url: `${OPERATION_KINDS[kind].collectionUrl}/${recordId}`}));
    const fields = await RECORD_BUILDERS_BY_KIND[kind]({body, previous, member: member ?? {}, readData});
    return {...fields, id: recordId, businessId: business?.id, isPendingSync: true};
  };

/** Appends an operation to the queue, and removes those with `replacedIds`. */
export const addOperation =
  ({id = generateUuid(), kind, recordId, body, writerId, status = 'awaited', replacedIds = []}) =>
  async (dispatch, getState) => {
    const record = await dispatch(buildExpectedRecord({kind, recordId, body}));
    const isNewDraft = kind === 'note' && status === 'awaited';
    const write = isNewDraft ? combineDrafts(getState(), recordId, body, writerId) : {body, replacedIds};
    const version = selectCurrentVersion(getState(), recordId, body.version);
    const operation = {
      id,
      kind,
      recordId,
      body: {...write.body, version},
      record: {...record, version},
      writerId,
      status,
      serverErrorCount: 0,
    };
    dispatch(operationAdded({operation, replacedIds: write.replacedIds}));
    return operation;
  };

const waitForOutcome = (operation, syncContext) => async (dispatch, getState) => {
  const hasOutcome = state =>
    selectOperation(state, operation.id)?.status !== 'awaited' ||
    selectIsOffline(state) ||
    selectIsBlocked(state, operation.recordId);
  const isTimedOut = !(await syncContext.waitForState(hasOutcome, {timeoutMs: RESPONSE_WAIT_MS}));
  if (isTimedOut && !syncContext.signal.aborted) {
    dispatch(serverLost());
  }
  return selectOperation(getState(), operation.id) ?? operation;
};

/**
 * Queues a write by `memberId`. Resolves with the server's record, or with the expected record when the server does
 * not answer promptly. Rejects with the server's error when it refuses promptly.
 *
 * That refusal also stays in the review list, unless a form that is still mounted shows what was typed.
 */
export const submitWrite =
  ({memberId, isWriterMounted, ...write}) =>
  async (dispatch, getState, {syncContext}) => {
    if (syncContext?.memberId !== memberId) {
      throw SESSION_ENDED_ERROR;
    }
    const addedOperation = await syncContext.runQueueChange(() => dispatch(addOperation(write)));
    const operation = await dispatch(waitForOutcome(addedOperation, syncContext));
    if (isSynced(operation)) {
      return operation.record;
    }
    if (isRefused(operation)) {
      // The note editor closes without asking, so only the review list keeps a refused draft.
      if (isWriterMounted() && operation.kind !== 'note') {
        dispatch(operationsDiscarded([operation.id]));
      }
      throw operation.error;
    }
    dispatch(operationDeferred(operation.id));
    dispatch(invalidateOperation(operation));
    if (!(await syncContext.queueWrite)) {
      throw STORAGE_ERROR;
    }
    return operation.record;
  };
