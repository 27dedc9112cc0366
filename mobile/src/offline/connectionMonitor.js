import {calculateBackoffMs} from './backoff';
import {selectIsConnected, selectIsOffline, selectResumeCount} from './connectionSlice';
import {ALL_RESOURCES, invalidateResources} from './invalidation';
import {sendRequest} from '../api/sendRequest';

/** Its outcome updates the connection state, and ends the session when the server refuses the token. */
export const probeServer = signal => sendRequest({url: '/auth/session'}, signal);

/** Probes the server while it is unreachable, and refetches the open queries when the app is online again. */
export const runConnectionMonitor =
  ({signal, waitForState}) =>
  async (dispatch, getState) => {
    while (await waitForState(selectIsOffline)) {
      let failureCount = 1;
      while ((await waitForState(selectIsConnected)) && selectIsOffline(getState())) {
        const resumeCount = selectResumeCount(getState());
        const isInterrupted = state => !selectIsConnected(state) || selectResumeCount(state) !== resumeCount;
        await waitForState(isInterrupted, {timeoutMs: calculateBackoffMs(failureCount)});
        failureCount += 1;
        if (selectIsConnected(getState())) {
          await waitForState(state => !selectIsConnected(state), {cancellation: dispatch(probeServer(signal))});
        }
      }
      if (!signal.aborted) {
        dispatch(invalidateResources(ALL_RESOURCES));
      }
    }
  };
