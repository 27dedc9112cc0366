import {createSelector} from '@reduxjs/toolkit';

import {isPending, isRefused, isSynced} from './queueSlice';

export const selectOperations = state => state.queue.operations;

export const selectOperation = (state, operationId) => selectOperations(state).find(({id}) => id === operationId);

/** Returns the unsynced operation that creates the client or appointment to which `operation` refers. */
const selectDependency = (state, {body}) =>
  selectOperations(state).find(
    other =>
      !isSynced(other) && other.body.version === 0 && [body.clientId, body.appointmentId].includes(other.recordId),
  );

export const selectPendingOperations = (state, recordId) =>
  selectOperations(state).filter(operation => operation.recordId === recordId && isPending(operation));

/** Whether the record has an operation that cannot be sent until the user has reviewed another record's refusal. */
export const selectIsBlocked = (state, recordId) =>
  selectPendingOperations(state, recordId)
    .map(operation => selectDependency(state, operation))
    .some(dependency => dependency && (isRefused(dependency) || selectIsBlocked(state, dependency.recordId)));

export const selectNextOperation = state =>
  selectOperations(state).find(
    operation =>
      isPending(operation) &&
      selectPendingOperations(state, operation.recordId)[0] === operation &&
      !selectDependency(state, operation),
  );

/** Advances `version` past this device's own synced writes, which a form that stayed open has not seen. */
export const selectCurrentVersion = (state, recordId, version) => {
  const range = state.queue.versionRanges[recordId];
  return range && version >= range.first ? Math.max(version, range.last) : version;
};

const listRecordIds = operations => [...new Set(operations.map(operation => operation.recordId))];

// Users see all the operations on one record as one change.
const createCountSelector = isCounted =>
  createSelector(selectOperations, operations => listRecordIds(operations.filter(isCounted)).length);

export const selectQueuedCount = createCountSelector(operation => operation.status === 'queued');

export const selectRefusedCount = createCountSelector(isRefused);

export const selectUnsyncedCount = createCountSelector(operation => !isSynced(operation));

export const selectHasUnsyncedWork = state =>
  selectUnsyncedCount(state) > 0 || state.queue.suspendedMemberIds.length > 0;
