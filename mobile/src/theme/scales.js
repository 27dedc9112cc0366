export const SPACING = {xxs: 2, xs: 4, sm: 8, md: 10, lg: 12, card: 14, page: 16, xl: 24, xxl: 32};

export const RADIUS = {small: 8, input: 12, pill: 12, button: 14, card: 16, sheet: 24, full: 999};

export const SIZE = {touchTarget: 44, control: 50, row: 56, floatingButton: 56, maxContentWidth: 720};

/** The style that gives content the page margin, and centers it in a wide window. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZE.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: SPACING.page,
};

export const TYPOGRAPHY = {
  displaySmall: {fontSize: 38, lineHeight: 44, fontWeight: '800', letterSpacing: -0.8},
  headlineMedium: {fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.5},
  headlineSmall: {fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3},
  titleLarge: {fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: 0},
  titleMedium: {fontSize: 16, lineHeight: 21, fontWeight: '700', letterSpacing: 0},
  titleSmall: {fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: 0},
  bodyLarge: {fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: 0},
  bodyMedium: {fontSize: 14, lineHeight: 19, fontWeight: '400', letterSpacing: 0},
  bodySmall: {fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0},
  labelLarge: {fontSize: 14, lineHeight: 18, fontWeight: '600', letterSpacing: 0},
  labelMedium: {fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0},
  labelSmall: {fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: 0},
};
