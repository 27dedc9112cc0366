import {StyleSheet, View} from 'react-native';

import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import InitialsAvatar from '../../components/InitialsAvatar';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';
import {useThemedStyles} from '../../src/theme/useThemedStyles';
import {formatClockTime} from '../../src/utils/dateFormats';
import {getFirstName, joinDetails} from '../../src/utils/text';

const BUBBLE_RADIUS = 20;
const TAIL_RADIUS = 4;
const TEXT_COLORS = {
  agent: {body: 'onSurface', caption: 'onSurfaceMuted'},
  member: {body: 'onBrand', caption: 'onBrand'},
  failed: {body: 'onSurface', caption: 'error'},
};
const CAPTIONS_BY_DELIVERY_STATE = {sending: 'Sending…', failed: 'Not sent'};

const formatCaption = ({agentName, createdAt, isEmailed, deliveryState}, timeZone) =>
  CAPTIONS_BY_DELIVERY_STATE[deliveryState] ??
  joinDetails(agentName && getFirstName(agentName), isEmailed && 'Also emailed', formatClockTime(createdAt, timeZone));

const ChatBubble = ({message, onRetry, onEmail}) => {
  const styles = useThemedStyles(createStyles);
  const {timeZone} = useSession().business;
  const isFailed = message.deliveryState === 'failed';
  const author = message.agentName ? 'agent' : 'member';
  const textColors = TEXT_COLORS[isFailed ? 'failed' : author];

  return (
    <View>
      <Row style={[styles.row, author === 'member' && styles.trailingRow]}>
        {author === 'agent' && <InitialsAvatar name={message.agentName} size={30} />}
        <View accessible style={[styles.bubble, styles[author], isFailed && styles.failed]}>
          <AppText selectable color={textColors.body}>
            {message.text}
          </AppText>
          <Row gap="xs" style={styles.trailingRow}>
            {isFailed && <AppIcon name="alert-circle" size={14} color="error" />}
            <AppText variant="labelSmall" color={textColors.caption} isTabular style={styles.caption}>
              {formatCaption(message, timeZone)}
            </AppText>
          </Row>
        </View>
      </Row>
      {isFailed && (
        <Row gap="xs" isWrapping style={styles.trailingRow}>
          <LinkButton icon="email-outline" label="Send by email" onPress={() => onEmail(message)} />
          <LinkButton icon="refresh" label="Retry" onPress={() => onRetry(message)} />
        </Row>
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {alignItems: 'flex-end'},
    trailingRow: {justifyContent: 'flex-end'},
    bubble: {
      gap: SPACING.xs,
      maxWidth: '80%',
      paddingHorizontal: SPACING.card,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.sm,
      borderRadius: BUBBLE_RADIUS,
    },
    agent: {
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderBottomLeftRadius: TAIL_RADIUS,
      backgroundColor: colors.surface,
    },
    member: {borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.brand},
    failed: {backgroundColor: colors.errorContainer},
    caption: {flexShrink: 1, fontWeight: '400'},
  });

export default ChatBubble;
