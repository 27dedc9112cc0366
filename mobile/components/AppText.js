import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';

import {LIGHT_COLORS} from '../src/theme/colors';
import {TYPOGRAPHY} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';
import {mapValues} from '../src/utils/objects';

/** `variant` is a key of TYPOGRAPHY and `color` a color token. Times and amounts set `isTabular`. */
const AppText = ({variant = 'bodyLarge', color = 'onSurface', isBold, isCentered, isTabular, style, ...textProps}) => {
  const colorStyles = useThemedStyles(createColorStyles);
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        colorStyles[color],
        isBold && styles.bold,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const createColorStyles = colors => StyleSheet.create(mapValues(LIGHT_COLORS, (_, token) => ({color: colors[token]})));

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  bold: {fontWeight: '700'},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});

export default memo(AppText);
