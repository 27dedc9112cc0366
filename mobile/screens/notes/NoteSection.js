import {memo, useRef, useState} from 'react';
import {Pressable, StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import {SPACING, TYPOGRAPHY} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';

// Half of the server's limit, so that a section still fits after it is merged with another device's text.
const MAX_SECTION_LENGTH = 9_950;

/** One of the four sections of a note. Without `onChange` it is read-only. */
const NoteSection = ({section: {name, label, placeholder}, text, onChange}) => {
  const styles = useThemedStyles(createStyles);
  const {colors} = useTheme();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <Card style={[styles.card, isFocused && styles.focusedCard]}>
        <IconTile tone={onChange ? 'primary' : 'neutral'}>
          <AppText aria-hidden color={onChange ? 'primary' : 'neutral'} isBold allowFontScaling={false}>
            {label[0]}
          </AppText>
        </IconTile>
        <View style={styles.content}>
          <AppText variant="labelMedium" color="onSurfaceMuted">
            {label}
          </AppText>
          {onChange ? (
            <TextInput
              ref={inputRef}
              aria-label={label}
              multiline
              scrollEnabled={false}
              textAlignVertical="top"
              maxLength={Math.max(MAX_SECTION_LENGTH, text.length)}
              maxFontSizeMultiplier={2}

              placeholder={placeholder}
              placeholderTextColor={colors.onSurfaceMuted}
              value={text}
              onChangeText={editedText => onChange({[name]: editedText})}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={styles.input}
            />
          ) : (
            <AppText selectable>{text}</AppText>
          )}
        </View>
      </Card>
    </Pressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg},
    focusedCard: {borderColor: colors.primary},
    content: {flex: 1, gap: SPACING.xxs},
    input: {...TYPOGRAPHY.bodyLarge, padding: 0, paddingTop: 0, color: colors.onSurface},
  });

export default memo(NoteSection);
