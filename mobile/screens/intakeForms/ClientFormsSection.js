import {useNavigation} from '@react-navigation/native';

import SendFormSheet from './SendFormSheet';
import {useClientFormsQuery} from './useClientFormsQuery';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import PrimaryButton from '../../components/PrimaryButton';
import QueryContent from '../../components/QueryContent';
import SkeletonList from '../../components/SkeletonList';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {formatRelativeDate} from '../../src/utils/dateFormats';
import {formatCount} from '../../src/utils/text';
import ExpandableRows from '../clients/ExpandableRows';

const getPillProps = ({alerts, showsAlerts}) => {
  if (alerts.length === 0) {
    return {label: 'No alerts', tone: 'success'};
  }
  return showsAlerts
    ? {label: formatCount(alerts.length, 'alert'), tone: 'warning', icon: 'alert'}
    : {label: 'Alerts hidden', tone: 'neutral'};
};

const FormRows = ({clientId}) => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  const formsQuery = useClientFormsQuery(clientId);

  const renderForm = form => (
    <ListRow
      key={form.id}
      title={formatRelativeDate(form.createdAt, timeZone)}
      subtitle={`Signed by ${form.signature}`}
      trailing={<Pill {...getPillProps(form)} />}
      hasChevron={false}
      onPress={() => navigation.navigate('IntakeForm', {clientId, formId: form.id})}
    />
  );

  return (
    <QueryContent queries={[formsQuery]} skeleton={<SkeletonList rowCount={1} />}>
      {({items}) => <ExpandableRows items={items} renderRow={renderForm} />}
    </QueryContent>
  );
};

const ClientFormsSection = ({client}) => {
  const sheet = useDisclosure();
  const sendButton = !client.deletedAt && (
    <PrimaryButton icon="send-outline" label="Send health form" isTonal onPress={sheet.open} />
  );

  return (
    <>
      {client.intakeSubmittedAt ? (
        <>
          <FormRows clientId={client.id} />
          {sendButton}
        </>
      ) : (
        <EmptyState
          icon="clipboard-text-outline"
          title="No health form yet"
          text="Their health history and signed consent will be kept here.">
          {sendButton}
        </EmptyState>
      )}
      <SendFormSheet client={client} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
};

export default ClientFormsSection;
