import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {AppState} from 'react-native';

import {useIsOnline} from '../../src/offline/useIsOnline';

/** Calls the mutation `markRead` for the items up to the instant `readUntil`, once the user can see the screen. */
export const useReadReceipt = (markRead, readUntil) => {
  const isOnline = useIsOnline();

  useFocusEffect(
    useCallback(() => {
      const sendReceipt = () => {
        if (readUntil && isOnline && AppState.currentState !== 'background') {
          markRead({readReceipt: {readUntil}});
        }
      };
      sendReceipt();
      const subscription = AppState.addEventListener('change', sendReceipt);
      return () => subscription.remove();
    }, [markRead, readUntil, isOnline]),
  );
};
