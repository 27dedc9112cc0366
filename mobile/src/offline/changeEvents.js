import {calculateBackoffMs} from './backoff';
import {probeServer} from './connectionMonitor';
import {resourcesChanged, selectIsOffline, selectIsOnline, selectResumeCount, serverReached} from './connectionSlice';
import {ALL_RESOURCES, invalidateResources} from './invalidation';

// The server sends a heartbeat every 20 seconds.
const HEARTBEAT_TIMEOUT_MS = 45_000;

/** `disconnection` resolves when the socket fails, is closed by the server, or misses its heartbeats. */
const openEventSocket = ({serverUrl, createWebSocket}, getToken, onEvent) => {
  const socket = createWebSocket(`${serverUrl.replace(/^http/, 'ws')}/events`);
  let heartbeatTimer;

  const disconnection = new Promise(resolve => {
    const restartHeartbeatTimer = () => {
      clearTimeout(heartbeatTimer);
      heartbeatTimer = setTimeout(resolve, HEARTBEAT_TIMEOUT_MS);
    };
    restartHeartbeatTimer();
    socket.onopen = () => socket.send(JSON.stringify({token: getToken()}));
    socket.onmessage = message => {
      restartHeartbeatTimer();
      onEvent(JSON.parse(message.data));
    };
    socket.onerror = resolve;
    socket.onclose = resolve;
  });

  const closeSocket = () => {
    clearTimeout(heartbeatTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.close();
  };

  return {disconnection, closeSocket};
};

const applyChanges = resources => dispatch => {
  dispatch(invalidateResources(resources));
  dispatch(resourcesChanged(resources));
};

/** Keeps a socket open while the app is online. Its first event names every resource, which refetches what was missed. */
export const runChangeListener =
  ({signal, waitForState}) =>
  async (dispatch, getState, {adapters}) => {
    let failureCount = 0;
    const handleEvent = ({resources}) => {
      failureCount = 0;
      dispatch(serverReached());
      dispatch(applyChanges(resources));
    };

    while (await waitForState(selectIsOnline)) {
      // A suspended app's socket can be dead without having closed, so resuming replaces it.
      const resumeCount = selectResumeCount(getState());
      const isInterrupted = state => selectIsOffline(state) || selectResumeCount(state) !== resumeCount;
      const {disconnection, closeSocket} = openEventSocket(adapters, () => getState().session.token, handleEvent);
      const wasInterrupted = await waitForState(isInterrupted, {cancellation: disconnection});
      closeSocket();
      if (wasInterrupted || signal.aborted) {
        continue;
      }

      const {error} = await dispatch(probeServer(signal));
      if (!error && failureCount > 0) {
        // HTTP works and the socket does not, as behind some proxies, so each attempt polls instead.
        dispatch(applyChanges(ALL_RESOURCES));
      }
      await waitForState(isInterrupted, {timeoutMs: calculateBackoffMs(failureCount)});
      failureCount += 1;
    }
  };
