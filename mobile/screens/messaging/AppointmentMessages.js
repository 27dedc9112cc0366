import {useState} from 'react';

import MessageLogRow from './MessageLogRow';
import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import SkeletonList from '../../components/SkeletonList';
import {isConnectionError} from '../../src/api/apiErrors';
import {useListMessageLogsQuery} from '../../src/api/generated/endpoints';
import {formatCount} from '../../src/utils/text';

const MessageRows = ({messageLogs}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLogs = messageLogs.filter(({isForStaff, status}) => isExpanded || !isForStaff || status === 'failed');
  const hiddenCount = messageLogs.length - visibleLogs.length;

  return (
    <RowGroup>
      {visibleLogs.length === 0 && (
        <ListRow
          title="Nothing sent to this client"
          subtitle="Emails need their address. Texts need their number and consent."
        />
      )}
      {visibleLogs.map(messageLog => (
        <MessageLogRow key={messageLog.id} messageLog={messageLog} />
      ))}
      {hiddenCount > 0 && (
        <LinkButton
          isLeading
          label={`Show ${formatCount(hiddenCount, 'staff message')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
};

const LoadFailureRow = ({error, onRetry}) => (
  <RowGroup>
    {isConnectionError(error) ? (
      <ListRow title="No connection" subtitle="Messages will show when you’re back online." />
    ) : (
      <ListRow title="Messages didn’t load" trailing={<LinkButton label="Reload" onPress={() => onRetry()} />} />
    )}
  </RowGroup>
);

/** The Messages section of an appointment. Messages to staff are collapsed unless they failed. */
const AppointmentMessages = ({appointmentId}) => {
  const {currentData: page, error, refetch} = useListMessageLogsQuery({appointmentId});
  const fallback = error ? <LoadFailureRow error={error} onRetry={refetch} /> : <SkeletonList rowCount={2} />;

  return (
    <>
      <SectionHeading title="Messages" />
      {page ? <MessageRows messageLogs={page.items} /> : fallback}
    </>
  );
};

export default AppointmentMessages;
