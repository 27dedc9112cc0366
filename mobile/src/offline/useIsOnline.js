import {useEffect, useState} from 'react';

import {useAdapters} from '../adapters/adaptersContext';

export const useIsOnline = () => {
  const {networkStatus} = useAdapters();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkStatus.subscribe(setIsOnline), [networkStatus]);
  return isOnline;
};
