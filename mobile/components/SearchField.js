import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from './AppIcon';
import IconButton from './IconButton';
import Row from './Row';
import {RADIUS, SIZE, SPACING, TYPOGRAPHY} from '../src/theme/scales';
import {useThemedStyles} from '../src/theme/useThemedStyles';

const MAX_QUERY_LENGTH = 100;

const SearchField = ({label, placeholder = label, value, onChangeText, ...inputProps}) => {
  const styles = useThemedStyles(createStyles);
  const {colors} = useTheme();

  return (
    <Row style={styles.field}>
      <AppIcon name="magnify" size={22} color="onSurfaceMuted" />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceMuted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="onSurfaceMuted"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </Row>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    field: {paddingLeft: SPACING.lg, borderRadius: RADIUS.input, backgroundColor: colors.surfaceVariant},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZE.touchTarget,
      padding: 0,
      fontSize: TYPOGRAPHY.bodyLarge.fontSize,
      color: colors.onSurface,
    },
  });

export default SearchField;
