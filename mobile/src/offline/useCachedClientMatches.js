import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {findMatchingClients, loadSearchIndex} from './clientSearch';
import {selectFinishedPrefetchCount} from './connectionSlice';
import {PAGE_SIZE} from '../hooks/usePagedQuery';

/** Returns the first page of cached clients that match `query`, or undefined without a query or a complete cache. */
export const useCachedClientMatches = query => {
  const dispatch = useDispatch();
  const finishedPrefetchCount = useSelector(selectFinishedPrefetchCount);
  const [searchIndex, setSearchIndex] = useState();

  useEffect(() => {
    dispatch(loadSearchIndex()).then(setSearchIndex);
  }, [dispatch, finishedPrefetchCount]);

  return useMemo(
    () => (searchIndex && query ? findMatchingClients(searchIndex, query).slice(0, PAGE_SIZE) : undefined),
    [searchIndex, query],
  );
};
