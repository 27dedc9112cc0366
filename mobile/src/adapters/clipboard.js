import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  writeText: async text => Clipboard.setString(text),
};
