import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon';
import AppText from './AppText';
import {getContainerColor} from '../src/theme/colors';
import {RADIUS, SPACING} from '../src/theme/scales';

const BADGE_SIZE = 80;

/** `children` are the buttons that lead out of the state. */
const EmptyState = ({icon, tone = 'primary', title, text, children}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, {backgroundColor: getContainerColor(colors, tone)}]}>
        <AppIcon name={icon} size={36} color={tone} />
      </View>
      <AppText role="heading" aria-level={2} variant="titleLarge" isCentered>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {text}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 360,
    padding: SPACING.xl,
  },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  actions: {gap: SPACING.md, marginTop: SPACING.page},
});

export default EmptyState;
