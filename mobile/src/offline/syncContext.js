import {runChangeListener} from './changeEvents';
import {runConnectionMonitor} from './connectionMonitor';
import {connectionReset} from './connectionSlice';
import {openEncryptedStorage} from './encryptedStorage';
import {runPrefetcher} from './prefetch';
import {selectUnsyncedCount} from './queueSelectors';
import {runQueueSender} from './queueSender';
import {queueLoaded, queueUnloaded, syncedOperationsPruned} from './queueSlice';
import {createResponseCache} from './responseCache';
import {createTaskQueue} from '../utils/taskQueue';

export const QUEUE_ITEM_NAME = 'queue';
export const LAST_SYNC_ITEM_NAME = 'lastSyncedAt';

const BACKGROUND_TASKS = [runQueueSender, runConnectionMonitor, runChangeListener, runPrefetcher];

/**
 * What the offline code holds for the signed-in member.
 *
 * @typedef {object} SyncContext
 * @property {string} memberId
 * @property {Awaited<ReturnType<typeof openEncryptedStorage>>} storage
 * @property {ReturnType<typeof createResponseCache>} cache
 * @property {Promise<boolean>} queueWrite Whether the latest change to the queue was stored.
 * @property {ReturnType<typeof createTaskQueue>} runQueueChange Keeps writes in the order of their calls.
 * @property {AbortSignal} signal
 * @property {() => void} stopSync Aborts `signal`, which ends the background tasks and their requests.
 * @property {(predicate: Function, options?: object) => Promise<boolean>} waitForState Ends with `signal`.
 */

/** Loads the stored queue of `memberId` into the store, and resolves with their SyncContext. */
export const loadSyncContext =
  memberId =>
  async (dispatch, getState, {adapters, waitForState}) => {
    const storage = await openEncryptedStorage(adapters, memberId);
    const [operations = [], lastSyncedAt = null] = await Promise.all(
      [QUEUE_ITEM_NAME, LAST_SYNC_ITEM_NAME].map(name => storage.readItem(name)),
    );
    dispatch(queueLoaded({memberId, operations}));
    dispatch(connectionReset({lastSyncedAt}));

    const abortController = new AbortController();
    const {signal} = abortController;
    return {
      memberId,
      storage,
      cache: createResponseCache(storage),
      queueWrite: Promise.resolve(true),
      runQueueChange: createTaskQueue(),
      signal,
      stopSync: () => abortController.abort(),
      waitForState: (predicate, options) => waitForState(predicate, {...options, signal}),
    };
  };

export const startSync = syncContext => (dispatch, getState, extra) => {
  extra.syncContext = syncContext;
  BACKGROUND_TASKS.forEach(runTask => dispatch(runTask(syncContext)));
};

/** Stops syncing and erases the member's stored data, except their unsynced operations when `isQueueKept`. */
export const closeSyncContext =
  ({isQueueKept}) =>
  async (dispatch, getState, extra) => {
    const {syncContext} = extra;
    syncContext?.stopSync();
    await syncContext?.runQueueChange(() => {
      dispatch(syncedOperationsPruned(Infinity));
      const isSuspended = isQueueKept && selectUnsyncedCount(getState()) > 0;
      extra.syncContext = null;
      dispatch(queueUnloaded({memberId: syncContext.memberId, isSuspended}));
      dispatch(connectionReset({lastSyncedAt: null}));
      return syncContext.storage.close(isSuspended ? [QUEUE_ITEM_NAME] : []);
    });
  };

/** Calls `listener` when the session is about to end, while the queue still accepts writes. Returns `unsubscribe`. */
export const subscribeToSyncStop =
  listener =>
  (dispatch, getState, {syncContext}) => {
    syncContext?.signal.addEventListener('abort', listener);
    return () => syncContext?.signal.removeEventListener('abort', listener);
  };
