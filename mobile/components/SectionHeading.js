import {StyleSheet} from 'react-native';

import AppText from './AppText';
import {SPACING} from '../src/theme/scales';

const SectionHeading = ({title}) => (
  <AppText role="heading" aria-level={2} variant="labelMedium" color="onSurfaceMuted" style={styles.heading}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  heading: {
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
    marginHorizontal: SPACING.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

export default SectionHeading;
