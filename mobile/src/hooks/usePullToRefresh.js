import {useAsyncAction} from './useAsyncAction';

/** Returns the `refreshing` and `onRefresh` props of a list. Background refetches do not show the indicator. */
export const usePullToRefresh = refetch => {
  const [onRefresh, refreshing] = useAsyncAction(refetch);
  return {refreshing, onRefresh};
};
