import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';

const getMemberStorage = (dispatch, getState, {syncContext}) => syncContext.storage;

/** Like `useState`, for a member's value that survives a restart. It is encrypted, and erased when the session ends. */
export const useStoredState = (name, initialValue) => {
  const dispatch = useDispatch();
  const [storage] = useState(() => dispatch(getMemberStorage));
  const [value, setValue] = useState(initialValue);
  const [isRestored, setIsRestored] = useState(false);
  const itemName = `state:${name}`;

  useEffect(() => {
    storage.readItem(itemName).then(storedValue => {
      setValue(currentValue => storedValue ?? currentValue);
      setIsRestored(true);
    });
  }, [storage, itemName]);

  useEffect(() => {
    if (isRestored) {
      storage.writeItem(itemName, value);
    }
  }, [storage, itemName, isRestored, value]);

  return [value, setValue];
};
