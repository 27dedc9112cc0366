import {createContext, useContext, useMemo} from 'react';

export const DetailParamsContext = createContext(undefined);

/** In the first pane of a split view, returns the route parameter values of the open detail screen. */
export const useOpenRecordIds = () => {
  const params = useContext(DetailParamsContext);
  return useMemo(() => Object.values(params ?? {}).filter(Boolean), [params]);
};
