import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';

const STRIPE_SPACING = 12;

/**
 * Diagonal stripes behind the scroll view, which show wherever the grid paints no work hours. Android renders an SVG
 * into a bitmap of its size, so one viewport-sized pattern needs far less memory than one for each closed period.
 */
const HatchPattern = ({width, height}) => {
  const {colors} = useTheme();
  const stripeCount = Math.ceil((width + height) / STRIPE_SPACING);
  const stripes = Array.from({length: stripeCount}, (_, index) => `M${index * STRIPE_SPACING} 0l${-height} ${height}`);

  return (
    <Svg aria-hidden width={width} height={height} style={styles.pattern}>
      <Path d={stripes.join('')} stroke={colors.outlineVariant} strokeOpacity={0.55} strokeWidth={3} />
    </Svg>
  );
};

const styles = StyleSheet.create({
  pattern: {position: 'absolute'},
});

export default memo(HatchPattern);
