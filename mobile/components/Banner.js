import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import {getContainerColor} from '../src/theme/colors';
import {RADIUS, SPACING} from '../src/theme/scales';

/** A tinted notice. `title` is set in bold at the start of `text`. With `onPress` it is a button. */
const Banner = ({tone = 'warning', icon = 'alert', title, text, onPress}) => {
  const {colors} = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'alert'}
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, {backgroundColor: getContainerColor(colors, tone)}]}>
      <AppIcon name={icon} color={tone} />
      <AppText variant="bodyMedium" color={tone} style={styles.text}>
        {title ? (
          <AppText variant="bodyMedium" color={tone} isBold>
            {title}
          </AppText>
        ) : null}
        {title && text ? ` ${text}` : text}
      </AppText>
      {onPress && <AppIcon name="chevron-right" color={tone} />}
    </Container>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  text: {flex: 1},
});

export default Banner;
