import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';

import {DARK_COLORS, LIGHT_COLORS} from './colors';
import {TYPOGRAPHY} from './scales';

const createPaperTheme = (baseTheme, colors) => ({
  ...baseTheme,
  colors: {...baseTheme.colors, ...colors},
  fonts: configureFonts({config: TYPOGRAPHY}),
});

export const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
  dark: createPaperTheme(MD3DarkTheme, DARK_COLORS),
};

export const createNavigationTheme = ({dark, colors}) => ({
  ...(dark ? DarkTheme : DefaultTheme),
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.error,
  },
});
