import {ScrollView, StyleSheet, View} from 'react-native';

import EmptyState from '../../components/EmptyState';
import PrimaryButton from '../../components/PrimaryButton';
import SkeletonBlock from '../../components/SkeletonBlock';
import {RADIUS, SPACING} from '../../src/theme/scales';

/** The loading, unreachable and empty states of a chat that has no message to show. */
const ChatPlaceholder = ({messagesQuery, onEmail}) => {
  if (!messagesQuery.data && !messagesQuery.isError) {
    return (
      <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
        <SkeletonBlock width="65%" height={64} borderRadius={RADIUS.card} style={styles.trailing} />
        <SkeletonBlock width="75%" height={84} borderRadius={RADIUS.card} />
        <SkeletonBlock width="45%" height={44} borderRadius={RADIUS.card} style={styles.trailing} />
      </View>
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {messagesQuery.isError ? (
        <EmptyState
          icon="chat-alert-outline"
          tone="warning"
          title="Chat isn’t available"
          text="Send us an email, and we’ll answer in your inbox.">
          <PrimaryButton icon="email-outline" label="Email support" onPress={onEmail} />
          <PrimaryButton label="Try again" isTonal onPress={() => messagesQuery.refetch()} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="chat-outline"
          title="How can we help?"
          text="Ask us anything about Effleur. Our team never sees your clients’ records."
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  skeleton: {flex: 1, justifyContent: 'flex-end', gap: SPACING.md, padding: SPACING.page},
  trailing: {alignSelf: 'flex-end'},
  content: {flexGrow: 1},
});

export default ChatPlaceholder;
