import {createContext, useContext} from 'react';

export const DetailParamsContext = createContext(undefined);

/** In the first pane of a split view, returns the route parameter values of the open detail screen. */
export const useOpenRecordIds = () => Object.values(useContext(DetailParamsContext) ?? {}).filter(Boolean);
