/** Resolves with true once `predicate(state)` holds, or with false after `timeoutMs` or when `signal` aborts. */
export const waitForState = (store, predicate, {timeoutMs, signal}) =>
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
    checkState();
  });
