import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google host. The app learns whether its own server is reachable from its requests.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkStatus = {
  // isConnected is null while the state is unknown, which must not block requests.
  subscribe: listener => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
};
