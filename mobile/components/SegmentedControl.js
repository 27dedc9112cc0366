import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import {RADIUS, SIZE, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const SEGMENT_HEIGHT = 32;
const TRACK_PADDING = 3;
const VERTICAL_HIT_SLOP = (SIZE.touchTarget - SEGMENT_HEIGHT) / 2;

/** `options` is `[{value, label}]`, and `label` is the accessible name of the group. */
const SegmentedControl = ({label, options, value, onChange, style}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.container, style]}>
      <View style={styles.track} />
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.touchTarget}>
          <View style={[styles.segment, option.value === value && styles.selectedSegment]}>
            <AppText
              variant="labelLarge"
              color={option.value === value ? 'onSurface' : 'onSurfaceVariant'}
              isCentered
              maxFontSizeMultiplier={1.3}>
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {flexDirection: 'row', paddingHorizontal: TRACK_PADDING},
    track: {
      position: 'absolute',
      top: VERTICAL_HIT_SLOP - TRACK_PADDING,
      bottom: VERTICAL_HIT_SLOP - TRACK_PADDING,
      left: 0,
      right: 0,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceVariant,
    },
    touchTarget: {flexGrow: 1, flexShrink: 1, paddingVertical: VERTICAL_HIT_SLOP},
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: SEGMENT_HEIGHT,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.pill - TRACK_PADDING,
    },
    selectedSegment: {backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 2px ${colors.shadow}`},
  });

export default SegmentedControl;
