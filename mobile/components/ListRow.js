import {StyleSheet, View} from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';
import {SIZE, SPACING} from '../src/theme/scales';

/** A row of a RowGroup. It starts with `icon` or the `leading` element, and ends with `value` or `trailing`. */
const ListRow = ({
  icon,
  tone = 'primary',
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  ...containerProps
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress} {...containerProps}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="titleSmall" color={tone === 'error' ? 'error' : 'onSurface'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="onSurfaceVariant" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="onSurfaceMuted" isTabular style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && <AppIcon name="chevron-right" size={22} color="onSurfaceMuted" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, minHeight: SIZE.row, paddingVertical: SPACING.md},
  text: {flex: 1},
  value: {maxWidth: '45%', textAlign: 'right'},
});

export default ListRow;
