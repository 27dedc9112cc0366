import {StyleSheet} from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import {RADIUS, SIZE, SPACING} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

/** An option, or with `role="button"` an action. `isStacked` puts `icon` above the label; `caption` goes under it. */
const ChoiceChip = ({
  role = 'radio',
  label,
  caption,
  icon,
  isStacked = Boolean(caption),
  isSelected = false,
  style,
  ...touchableProps
}) => {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'primary' : 'onSurface';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isStacked && styles.stacked, isSelected && styles.selected, style]}
      {...touchableProps}>
      {icon && <AppIcon name={icon} size={isStacked ? 22 : 18} color={color} />}
      <AppText variant="labelLarge" color={color} isCentered isTabular style={styles.label}>
        {label}
      </AppText>
      {caption ? (
        <AppText variant="bodySmall" color={isSelected ? 'primary' : 'onSurfaceVariant'} isCentered>
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      maxWidth: '100%',
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.touchTarget,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    stacked: {flexDirection: 'column', gap: SPACING.xxs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md},
    selected: {borderColor: colors.primary, backgroundColor: colors.primaryContainer},
    label: {flexShrink: 1},
  });

export default ChoiceChip;
