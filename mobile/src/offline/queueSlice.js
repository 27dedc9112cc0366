import {createSlice} from '@reduxjs/toolkit';

import {containsNoteText} from './noteMerge';

/**
 * @typedef {object} Operation
 * @property {string} id Sent as the Idempotency-Key.
 * @property {'appointment' | 'status' | 'client' | 'note'} kind
 * @property {string} recordId
 * @property {object} body
 * @property {object} record The expected result, and the server's record once the operation is synced.
 * @property {'awaited' | 'queued' | 'refused' | 'synced'} status It is "awaited" while its caller waits for the server.
 * @property {number} serverErrorCount
 * @property {import('../api/apiErrors').ApiError} [error]
 * @property {number} [syncedAt]
 */

export const isPending = operation => operation.status === 'awaited' || operation.status === 'queued';

export const isRefused = operation => operation.status === 'refused';

export const isSynced = operation => operation.status === 'synced';

const findOperation = (state, operationId) => state.operations.find(operation => operation.id === operationId);

const listRecordOperations = (state, recordId, hasStatus) =>
  state.operations.filter(operation => operation.recordId === recordId && hasStatus(operation));

const removeOperations = (state, isRemoved) => {
  if (state.operations.some(isRemoved)) {
    state.operations = state.operations.filter(operation => !isRemoved(operation));
  }
};

export const queueSlice = createSlice({
  name: 'queue',
  // versionRanges holds, by record id, the latest run of versions that only this device's operations produced.
  initialState: {operations: [], versionRanges: {}},
  reducers: {
    queueLoaded: (state, {payload: operations}) => ({
      operations: operations.map(operation => (isPending(operation) ? {...operation, status: 'queued'} : operation)),
      versionRanges: {},
    }),
    /** Appends the operation, or replaces the one with the same id. */
    operationSaved(state, {payload: operation}) {
      const index = state.operations.findIndex(({id}) => id === operation.id);
      state.operations[index === -1 ? state.operations.length : index] = operation;
      if (operation.kind === 'note') {
        removeOperations(state, other => isRefused(other) && containsNoteText(operation.body, other.body));
      }
    },
    operationDeferred(state, {payload: operationId}) {
      findOperation(state, operationId).status = 'queued';
    },
    serverErrorCounted(state, {payload: operationId}) {
      findOperation(state, operationId).serverErrorCount += 1;
    },
    operationSynced(state, {payload: {operationId, record, syncedAt}}) {
      const {recordId, body} = findOperation(state, operationId);
      removeOperations(state, other => isSynced(other) && other.recordId === recordId);
      Object.assign(findOperation(state, operationId), {status: 'synced', record, syncedAt});
      for (const successor of listRecordOperations(state, recordId, isPending)) {
        if (successor.body.version === body.version) {
          successor.body.version = record.version;
          successor.record.version = record.version;
        }
      }
      const range = state.versionRanges[recordId];
      const first = range?.last === body.version ? range.first : body.version;
      state.versionRanges[recordId] = {first, last: record.version};
    },
    /** A record's later operations build on the refused one, so they are refused with it. */
    recordRefused(state, {payload: {recordId, error}}) {
      for (const operation of listRecordOperations(state, recordId, isPending)) {
        Object.assign(operation, {status: 'refused', error});
      }
    },
    operationsDiscarded(state, {payload: operationIds}) {
      removeOperations(state, operation => operationIds.includes(operation.id));
    },
    /** Moves the operations to the end of the queue. */
    operationsResubmitted(state, {payload: operations}) {
      removeOperations(state, other => operations.some(({id}) => id === other.id));
      state.operations.push(
        ...operations.map(operation => ({...operation, status: 'queued', serverErrorCount: 0, error: undefined})),
      );
    },
    syncedOperationsPruned(state, {payload: refetchedAt}) {
      removeOperations(state, operation => isSynced(operation) && operation.syncedAt < refetchedAt);
    },
  },
});

export const {
  operationDeferred,
  operationSaved,
  operationsDiscarded,
  operationsResubmitted,
  operationSynced,
  queueLoaded,
  recordRefused,
  serverErrorCounted,
  syncedOperationsPruned,
} = queueSlice.actions;
