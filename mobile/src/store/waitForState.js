/**
 * Resolves with true once `predicate(state)` holds. Resolves with false when `timeoutMs` elapses, `signal` aborts or
 * the promise `cancellation` resolves first.
 */
export const waitForState = (store, predicate, {timeoutMs, signal, cancellation}) =>
  new Promise(resolve => {
    const finishWaiting = isMet => {
      unsubscribe();
      clearTimeout(timer);
      signal.removeEventListener('abort', cancelWaiting);
      resolve(isMet);
    };
    const cancelWaiting = () => finishWaiting(false);
    const checkState = () => {
      if (signal.aborted || predicate(store.getState())) {
        finishWaiting(!signal.aborted);
      }
    };

    const unsubscribe = store.subscribe(checkState);
    const timer = timeoutMs === undefined ? undefined : setTimeout(cancelWaiting, timeoutMs);
    signal.addEventListener('abort', cancelWaiting);
    cancellation?.then(cancelWaiting);
    checkState();
  });
