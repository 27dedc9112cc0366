import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {useTheme} from 'react-native-paper';

import {TYPOGRAPHY} from '../src/theme/scales';

/** `variant` is a key of TYPOGRAPHY and `color` a color token. Times and amounts set `isTabular`. */
const AppText = ({variant = 'bodyLarge', color = 'onSurface', isBold, isCentered, isTabular, style, ...textProps}) => {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        {color: colors[color]},
        isBold && styles.bold,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  bold: {fontWeight: '700'},
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});

export default memo(AppText);
