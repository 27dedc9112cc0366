import {useRef, useState} from 'react';

import {useSnackbar} from './useSnackbar';
import {getErrorText} from '../api/apiErrors';

/** Returns `[runAction, isRunning]`. A call during a run is ignored, and a failure is shown in the snackbar. */
export const useAsyncAction = action => {
  const showSnackbar = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before the state update has rendered.
  const isRunningRef = useRef(false);

  const runAction = async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showSnackbar(getErrorText(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, isRunning];
};
