import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import InitialsAvatar from './InitialsAvatar';
import {getAvatarColor} from '../src/theme/colors';
import {RADIUS, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const AVATAR_SIZE = 80;
// The band extends past the content column, so that it spans a wide pane. The scroll view clips the excess.
const BAND_OVERHANG = 1000;

/** A person's avatar on a band of their color, as the first child of a ScreenLayout. `children` go under `subtitle`. */
const ProfileHeader = ({name, color = getAvatarColor(name), subtitle, children}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.header}>
      <View style={[styles.band, {backgroundColor: color}]} />
      <View style={styles.avatarRing}>
        <InitialsAvatar name={name} color={color} size={AVATAR_SIZE} />
      </View>
      <AppText role="heading" variant="headlineMedium" isCentered>
        {name}
      </AppText>
      {subtitle ? (
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered selectable>
          {subtitle}
        </AppText>
      ) : null}
      {children}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    header: {gap: SPACING.xxs},
    band: {
      position: 'absolute',
      top: -SPACING.card,
      left: -BAND_OVERHANG,
      right: -BAND_OVERHANG,
      height: SPACING.card + SPACING.xs + AVATAR_SIZE / 2,
      opacity: 0.18,
    },
    avatarRing: {
      alignSelf: 'center',
      padding: SPACING.xs,
      borderRadius: RADIUS.full,
      backgroundColor: colors.background,
    },
  });

export default ProfileHeader;
