import {FlatList, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import ChatBubble from './ChatBubble';
import AppText from '../../components/AppText';
import {useSession} from '../../src/hooks/useSession';
import {CONTENT_COLUMN, SPACING} from '../../src/theme/scales';
import {formatRelativeDate} from '../../src/utils/dateFormats';

/** `messages` are newest first. The list is inverted, so it opens at the newest. Other props go to ChatBubble. */
const ChatTranscript = ({ref, messages, ...bubbleProps}) => {
  const {timeZone} = useSession().business;
  const insets = useSafeAreaInsets();
  // The composer rises with the keyboard, and covers this much of the list.
  const coveredHeight = Math.max(0, useKeyboardState(state => state.height) - insets.bottom);

  const renderMessage = ({item: message, index}) => {
    const dateText = formatRelativeDate(message.createdAt, timeZone);
    const previousMessage = messages[index + 1];
    const isFirstOfDay = !previousMessage || formatRelativeDate(previousMessage.createdAt, timeZone) !== dateText;
    return (
      <View style={styles.item}>
        {isFirstOfDay && (
          <AppText variant="labelMedium" color="onSurfaceMuted" isCentered style={styles.date}>
            {dateText}
          </AppText>
        )}
        <ChatBubble message={message} {...bubbleProps} />
      </View>
    );
  };

  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={renderMessage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {paddingTop: SPACING.lg + coveredHeight}]}
    />
  );
};

const styles = StyleSheet.create({
  content: CONTENT_COLUMN,
  item: {paddingTop: SPACING.md},
  date: {paddingTop: SPACING.xs, paddingBottom: SPACING.card},
});

export default ChatTranscript;
