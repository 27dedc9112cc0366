import {AppState} from 'react-native';

import {restorePreferences} from './preferencesSlice';
import {restoreSession} from './sessionThunks';
import {baseApi} from '../api/baseApi';
import {appResumed, networkChanged} from '../offline/connectionSlice';

/** Restores the stored state and starts syncing. Returns the function that stops every timer, request and socket. */
export const startApp = () => (dispatch, getState, extra) => {
  const unsubscribeNetwork = extra.adapters.networkStatus.subscribe(isConnected => {
    dispatch(networkChanged(isConnected));
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      dispatch(appResumed());
    }
  });
  const restoration = dispatch(restorePreferences()).then(() => dispatch(restoreSession()));

  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
    restoration.then(() => extra.syncContext?.stopSync());
    dispatch(baseApi.util.resetApiState());
  };
};
