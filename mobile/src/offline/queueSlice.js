import {createSlice} from '@reduxjs/toolkit';

/**
 * @typedef {object} Operation
 * @property {string} id Sent as the Idempotency-Key.
 * @property {'appointment' | 'status' | 'client' | 'note'} kind
 * @property {string} recordId
 * @property {object} body
 * @property {string} [writerId] Identifies the mounted screen that made the write.
 * @property {object} record The expected result, and the server's record once the operation is synced.
 * @property {'awaited' | 'queued' | 'refused' | 'synced'} status It is "awaited" while its caller waits for the server.
 * @property {number} serverErrorCount
 * @property {import('../api/apiErrors').ApiError} [error]
 * @property {string} [refusalId] The id of the operation that received `error`.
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
  initialState: {
    operations: [],
    // By record id, the latest run of versions that only this device's operations produced.
    versionRanges: {},
    // The members whose session ended while they had unsynced operations, which stay in storage for their return.
    suspendedMemberIds: [],
  },
  reducers: {
    queueLoaded: (state, {payload: {memberId, operations}}) => ({
      operations: operations.map(operation => (isPending(operation) ? {...operation, status: 'queued'} : operation)),
      versionRanges: {},
      suspendedMemberIds: state.suspendedMemberIds.filter(id => id !== memberId),
    }),

    queueUnloaded: (state, {payload: {memberId, isSuspended}}) => ({
      operations: [],
      versionRanges: {},
      suspendedMemberIds: isSuspended ? [...state.suspendedMemberIds, memberId] : state.suspendedMemberIds,
    }),

    operationAdded(state, {payload: {operation, replacedIds}}) {
      removeOperations(state, other => replacedIds.includes(other.id));
      state.operations.push(operation);
    },
    operationDeferred(state, {payload: operationId}) {
      const operation = findOperation(state, operationId);
      if (operation?.status === 'awaited') {
        operation.status = 'queued';
      }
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
    operationRefused(state, {payload: {operationId, error}}) {
      const {recordId} = findOperation(state, operationId);
      for (const operation of listRecordOperations(state, recordId, isPending)) {
        Object.assign(operation, {status: 'refused', error, refusalId: operationId});
      }
    },
    operationsDiscarded(state, {payload: operationIds}) {
      removeOperations(state, operation => operationIds.includes(operation.id));
    },
    syncedOperationsPruned(state, {payload: refetchedAt}) {
      removeOperations(state, operation => isSynced(operation) && operation.syncedAt < refetchedAt);
    },
  },
});

export const {
  operationAdded,
  operationDeferred,
  operationRefused,
  operationsDiscarded,
  operationSynced,
  queueLoaded,
  queueUnloaded,
  serverErrorCounted,
  syncedOperationsPruned,
} = queueSlice.actions;
