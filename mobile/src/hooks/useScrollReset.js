import {useEffect, useRef} from 'react';

/** Returns a ref for a list, which scrolls to its start when `searchText` changes, because the best matches are first. */
export const useScrollReset = searchText => {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [searchText]);

  return listRef;
};
