import {View} from 'react-native';

import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import {useResendMessageMutation} from '../../src/api/generated/endpoints';
import {useAsyncAction} from '../../src/hooks/useAsyncAction';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {useIsOnline} from '../../src/offline/useIsOnline';
import {formatClockTime, formatRelativeDateTime} from '../../src/utils/dateFormats';
import {formatPhone, joinDetails} from '../../src/utils/text';

const CHANNEL_LABELS = {email: 'Email', sms: 'Text', push: 'Push'};
const KIND_LABELS = {
  confirmed: 'confirmation',
  rescheduled: 'about the change',
  cancelled: 'about the cancellation',
  reminder: 'reminder',
  receipt: 'receipt',
  intake_request: 'with the health form',
};

const getStatusDisplay = ({status, kind, attemptCount}) => {
  if (status === 'sent') {
    return {label: 'Sent', tone: 'success'};
  }
  if (status === 'failed') {
    return {label: 'Failed', tone: 'error'};
  }
  if (attemptCount > 0) {
    return {label: 'Retrying', tone: 'warning'};
  }
  return kind === 'reminder' ? {label: 'Scheduled', tone: 'neutral'} : {label: 'Sending', tone: 'info'};
};

const formatSubtitle = ({status, attemptCount, dueAt, sentAt, channel, recipient, isForStaff}, business) => {
  const isRetrying = status === 'queued' && attemptCount > 0;
  const address = channel === 'sms' ? formatPhone(recipient, business.countryCode) : recipient;
  return joinDetails(
    isRetrying
      ? `Next try at ${formatClockTime(dueAt, business.timeZone)}`
      : formatRelativeDateTime(sentAt ?? dueAt, business.timeZone),
    (isForStaff || isRetrying || status === 'failed') && address,
  );
};

const ResendButton = ({messageId, title}) => {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const [resendMessage] = useResendMessageMutation();
  const [handlePress, isResending] = useAsyncAction(async () => {
    await resendMessage({messageId}).unwrap();
    showSnackbar('Sending it again');
  });
  const label = isOnline ? 'Send again' : 'Connect to send again';

  return (
    <LinkButton
      isLeading
      icon="refresh"
      label={label}
      aria-label={`${label}: ${title}`}
      isDisabled={!isOnline || isResending}
      onPress={handlePress}
    />
  );
};

const MessageLogRow = ({messageLog}) => {
  const {business} = useSession();
  const title = [CHANNEL_LABELS[messageLog.channel], KIND_LABELS[messageLog.kind]].filter(Boolean).join(' ');

  return (
    <View>
      <ListRow
        accessible
        title={title}
        subtitle={formatSubtitle(messageLog, business)}
        trailing={<Pill {...getStatusDisplay(messageLog)} />}
      />
      {messageLog.canResend && <ResendButton messageId={messageLog.id} title={title} />}
    </View>
  );
};

export default MessageLogRow;
