import {weakMapMemoize} from '@reduxjs/toolkit';
import {useTheme} from 'react-native-paper';

const getStyles = weakMapMemoize((createStyles, colors) => createStyles(colors));

/** Returns `createStyles(colors)` for the current color scheme. All instances of a component share the result. */
export const useThemedStyles = createStyles => getStyles(createStyles, useTheme().colors);
