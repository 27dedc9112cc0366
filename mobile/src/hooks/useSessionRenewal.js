import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';

import {useSession} from './useSession';
import {useAdapters} from '../adapters/adaptersContext';
import {api} from '../api/generated/endpoints';

/** Extends the session at its start and each time that the app returns to the foreground. No read extends it. */
export const useSessionRenewal = () => {
  const dispatch = useDispatch();
  const {deviceSettings} = useAdapters();
  const {token} = useSession();

  useEffect(() => {
    if (!token) {
      return undefined;
    }
    const sessionRenewal = {deviceName: deviceSettings.getDeviceName()};
    const renewSession = () => dispatch(api.endpoints.renewSession.initiate({sessionRenewal}, {track: false}));
    renewSession();
    const subscription = AppState.addEventListener('change', appState => appState === 'active' && renewSession());
    return () => subscription.remove();
  }, [deviceSettings, dispatch, token]);
};
