import {skipToken} from '@reduxjs/toolkit/query';

import {useIsOnline} from '../../src/offline/useIsOnline';

/** Returns the arguments for a generated query hook whose result is useless when stale. It is skipped while offline. */
export const useLiveQueryArguments = queryArgument => [
  useIsOnline() && queryArgument ? queryArgument : skipToken,
  {refetchOnMountOrArgChange: true},
];
