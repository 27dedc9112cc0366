import {useMemo} from 'react';
import {useTheme} from 'react-native-paper';

/** Returns `createStyles(colors)` for the current color scheme. */
export const useThemedStyles = createStyles => {
  const {colors} = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
};
