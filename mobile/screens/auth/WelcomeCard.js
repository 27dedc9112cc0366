import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';

import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';
import {RADIUS, SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';

const CURVE_COUNT = 12;
// Each curve starts near the others and ends higher than the previous one, so that they fan out.
const CURVE_PATHS = Array.from(
  {length: CURVE_COUNT},
  (_, index) => `M-10 ${150 - index * 2}C110 ${235 - index * 9} 210 ${70 - index * 9} 370 ${150 - index * 17}`,
);

const WelcomeCard = () => {
  const styles = useThemedStyles(createStyles);
  const {colors} = useTheme();
  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 360 300" preserveAspectRatio="none">
          {CURVE_PATHS.map(curvePath => (
            <Path key={curvePath} d={curvePath} fill="none" stroke={colors.brandOverlay} strokeWidth={1.5} />
          ))}
        </Svg>
      </View>
      <View style={styles.mark}>
        <BrandMark size={52} />
      </View>
      <AppText role="heading" variant="headlineMedium" color="onBrand">
        Welcome to Effleur
      </AppText>
      <AppText color="onBrand">Your whole practice, in one hand.</AppText>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      gap: SPACING.xs,
      marginBottom: SPACING.xs,
      padding: SPACING.xl,
      borderRadius: RADIUS.sheet,
      overflow: 'hidden',
      backgroundColor: colors.brand,
    },
    mark: {flexGrow: 1, margin: -SPACING.sm, marginBottom: 0},
  });

export default WelcomeCard;
