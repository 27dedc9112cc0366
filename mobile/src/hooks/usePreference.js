import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {savePreference} from '../store/preferencesSlice';

/** Like `useState`, for a device setting that persists across launches. */
export const usePreference = (name, defaultValue) => {
  const dispatch = useDispatch();
  const storedValue = useSelector(state => state.preferences[name]);
  const setValue = useCallback(value => dispatch(savePreference(name, value)), [dispatch, name]);
  return [storedValue ?? defaultValue, setValue];
};
