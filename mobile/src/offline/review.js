import {createSelector} from '@reduxjs/toolkit';

import {invalidateOperation} from './invalidation';
import {selectOperations} from './queueSelectors';
import {isRefused, operationsDiscarded} from './queueSlice';
import {addOperation} from './submitWrite';

/**
 * What the user sees as one change: a record's waiting operations, or those that were refused together.
 *
 * @typedef {object} Change
 * @property {string} id
 * @property {string} kind Of the first operation.
 * @property {import('../api/apiErrors').ApiError} [error]
 * @property {object} record The result of all the operations.
 * @property {import('./queueSlice').Operation[]} operations
 */

const groupChanges = (allOperations, keyName) =>
  [...new Set(allOperations.map(operation => operation[keyName]))].map(id => {
    const operations = allOperations.filter(operation => operation[keyName] === id);
    const [{kind, error}] = operations;
    return {id, kind, error, record: operations[operations.length - 1].record, operations};
  });

export const selectRefusedChanges = createSelector(selectOperations, operations =>
  groupChanges(operations.filter(isRefused), 'refusalId'),
);

export const selectQueuedChanges = createSelector(selectOperations, operations =>
  groupChanges(
    operations.filter(operation => operation.status === 'queued'),
    'recordId',
  ),
);

export const discardChange = change => operationsDiscarded(change.operations.map(operation => operation.id));

/** Queues the refused `change` again on top of `version`, with `corrections` in each operation of the refused kind. */
export const resubmitChange =
  (change, {version = change.record.version, ...corrections} = {}) =>
  (dispatch, getState, {syncContext}) =>
    syncContext.runQueueChange(async () => {
      for (const {id, kind, recordId, body} of change.operations) {
        const correctedBody = {...body, ...(kind === change.kind && corrections), version};
        // The id stays, so a write that was applied in spite of a 500 is not applied twice.
        await dispatch(addOperation({id, kind, recordId, body: correctedBody, status: 'queued', replacedIds: [id]}));
      }
      dispatch(invalidateOperation(change));
    });
