import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const Card = ({style, ...viewProps}) => {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
};

const createStyles = colors =>
  StyleSheet.create({
    card: {
      gap: SPACING.sm,
      padding: SPACING.card,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
  });

export default Card;
