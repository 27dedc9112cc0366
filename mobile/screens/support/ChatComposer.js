import {StyleSheet, TextInput, useWindowDimensions} from 'react-native';
import {useTheme} from 'react-native-paper';

import AppIcon from '../../components/AppIcon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {RADIUS, SIZE, SPACING, TYPOGRAPHY} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';

const MAX_TEXT_LENGTH = 4000;
const MAX_INPUT_HEIGHT = 132;
const MAX_FONT_SCALE = 2;

const ChatComposer = ({text, onChangeText, onSend}) => {
  const styles = useThemedStyles(createStyles);
  const {colors} = useTheme();
  const singleLineHeight = SIZE.touchTarget * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <Row style={styles.composer}>
      <TextInput
        aria-label="Message"
        placeholder="Write a message"
        placeholderTextColor={colors.onSurfaceMuted}

        multiline
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, !text && {height: singleLineHeight}]}
      />
      <Touchable aria-label="Send" isDisabled={!text.trim()} onPress={onSend} style={styles.sendButton}>
        <AppIcon name="arrow-up" size={24} color="onPrimary" />
      </Touchable>
    </Row>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    composer: {alignItems: 'flex-end'},
    input: {
      flex: 1,
      minHeight: SIZE.touchTarget,
      maxHeight: MAX_INPUT_HEIGHT,
      paddingHorizontal: SPACING.page,
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: SIZE.touchTarget / 2,
      fontSize: TYPOGRAPHY.titleMedium.fontSize,
      color: colors.onSurface,
    },
    sendButton: {
      alignItems: 'center',
      justifyContent: 'center',
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      borderRadius: RADIUS.full,
      backgroundColor: colors.primary,
    },
  });

export default ChatComposer;
