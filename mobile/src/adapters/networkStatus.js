import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// By default NetInfo polls a Google host. The app learns whether its own server is reachable from its requests.
NetInfo.configure({reachabilityShouldRun: () => false});

// iOS delivers no network events to a suspended app, which would stay offline after the signal has returned.
AppState.addEventListener('change', appState => appState === 'active' && NetInfo.refresh());

export const networkStatus = {
  // isConnected is null while the state is unknown, which must not block requests.
  subscribe: listener => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
};
