import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import {getAvatarColor} from '../src/theme/colors';
import {formatInitials} from '../src/utils/text';

/** `color` is a member's stored color. Without it the color is derived from `name`. */
const InitialsAvatar = ({name, color = getAvatarColor(name), size = 34}) => (
  <View
    aria-hidden
    style={[styles.avatar, {width: size, height: size, borderRadius: size / 2, backgroundColor: color}]}>
    <AppText color="onBrand" isBold allowFontScaling={false} style={{fontSize: size * 0.37, lineHeight: size * 0.5}}>
      {formatInitials(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center'},
});

export default memo(InitialsAvatar);
