import {useIsFocused} from '@react-navigation/native';

import {useGetSupportStatusQuery} from '../../src/api/generated/endpoints';
import {useIsOnline} from '../../src/offline/useIsOnline';

// An agent goes offline by timeout, which causes no change event.
const PRESENCE_POLL_INTERVAL_MS = 20_000;

/** Returns the support status. `isAgentOnline` is undefined unless the server can confirm it. */
export const useSupportStatus = () => {
  const isOnline = useIsOnline();
  const pollingInterval = useIsFocused() && isOnline ? PRESENCE_POLL_INTERVAL_MS : 0;
  const {data: status, isError} = useGetSupportStatusQuery(undefined, {
    pollingInterval,
    refetchOnMountOrArgChange: true,
  });
  return {...status, isAgentOnline: isOnline && !isError ? status?.isAgentOnline : undefined};
};
