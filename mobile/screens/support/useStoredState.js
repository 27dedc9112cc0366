import {useEffect, useState} from 'react';

import {useAdapters} from '../../src/adapters/adaptersContext';
import {useSession} from '../../src/hooks/useSession';

/** Like `useState`, for a member's text that survives a restart. It can name a client, so it is stored encrypted. */
export const useStoredState = (name, initialValue) => {
  const {secureStorage} = useAdapters();
  const storageKey = `${name}.${useSession().member.id}`;
  const [value, setValue] = useState(initialValue);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    secureStorage
      .getItem(storageKey)
      .then(storedJson => storedJson && setValue(JSON.parse(storedJson)))
      .finally(() => setIsRestored(true));
  }, [secureStorage, storageKey]);

  useEffect(() => {
    if (isRestored) {
      secureStorage.setItem(storageKey, JSON.stringify(value));
    }
  }, [secureStorage, storageKey, isRestored, value]);

  return [value, setValue];
};
