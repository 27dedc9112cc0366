import NetInfo from '@react-native-community/netinfo';

export const networkStatus = {
  // isConnected is null while the state is unknown, which must not block requests.
  subscribe: listener => NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false)),
};
