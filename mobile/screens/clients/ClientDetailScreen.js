import {useState} from 'react';

import ClientDetailsSection from './ClientDetailsSection';
import {formatContactDetails} from './clientText';
import ClientVisitsSection from './ClientVisitsSection';
import ContactTile from './ContactTile';
import MedicalAlertBanner from './MedicalAlertBanner';
import {useRestoreClient} from './useRestoreClient';
import ActionTile from '../../components/ActionTile';
import Banner from '../../components/Banner';
import Columns from '../../components/Columns';
import LinkButton from '../../components/LinkButton';
import PrimaryButton from '../../components/PrimaryButton';
import ProfileHeader from '../../components/ProfileHeader';
import QueryScreen from '../../components/QueryScreen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SegmentedControl from '../../components/SegmentedControl';
import StatSummary from '../../components/StatSummary';
import {useGetClientQuery} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {formatCompactAmount} from '../../src/utils/money';
import BookingBlockBanner from '../bookingBlocks/BookingBlockBanner';
import ClientFormsSection from '../intakeForms/ClientFormsSection';
import ClientNotesSection from '../notes/ClientNotesSection';

const SECTION_OPTIONS = [
  {value: 'visits', label: 'Visits'},
  {value: 'notes', label: 'SOAP notes'},
  {value: 'forms', label: 'Forms'},
  {value: 'details', label: 'Details'},
];
// The number of characters of a ProfileHeader subtitle that fit on one line at 360 points.
const MAX_CONTACT_LINE_LENGTH = 48;

const formatContactLines = (client, countryCode) => {
  const text = formatContactDetails(client, countryCode);
  return text.length > MAX_CONTACT_LINE_LENGTH ? text.replace(' · ', '\n') : text;
};

const listStats = (client, business) => [
  {label: 'Visits', value: client.visitCount},
  {label: 'No-shows', value: client.noShowCount},
  {label: 'Paid', value: formatCompactAmount(client.paidCents, business)},
  ...(client.dueCents > 0 ? [{label: 'Due', value: formatCompactAmount(client.dueCents, business)}] : []),
];

const ClientDetailScreen = ({route, navigation}) => {
  const {clientId} = route.params;
  const {member, business} = useSession();
  const clientQuery = useGetClientQuery({clientId});
  const [section, setSection] = useState('visits');
  const [restoreClient, isRestoring] = useRestoreClient(clientId);

  const restoreButton = (
    <PrimaryButton icon="delete-restore" label="Restore client" isBusy={isRestoring} onPress={restoreClient} />
  );
  const editButton = <LinkButton label="Edit" onPress={() => navigation.navigate('ClientForm', {clientId})} />;

  return (
    <QueryScreen title="Client" queries={[clientQuery]}>
      {client => (
        <ScreenLayout
          header={<ScreenHeader actions={!client.deletedAt && editButton} />}
          footer={client.deletedAt && member.hasFullAccess && restoreButton}
          offlineSubject="this client’s saved record"
          onRefresh={clientQuery.refetch}>
          <ProfileHeader
            name={client.fullName}
            subtitle={formatContactLines(client, business.countryCode) || 'No phone or email yet'}
          />
          {client.deletedAt ? (
            <Banner
              tone="neutral"
              icon="delete-outline"
              title="This client was deleted."
              text="Their appointments and notes are kept."
            />
          ) : (
            <Columns>
              <ContactTile kind="call" client={client} />
              <ContactTile kind="text" client={client} />
              <ContactTile kind="email" client={client} />
              <ActionTile
                icon="calendar-plus"
                label="Book"
                onPress={() => navigation.navigate('AppointmentForm', {clientId})}
              />
            </Columns>
          )}
          <BookingBlockBanner client={client} />
          <MedicalAlertBanner client={client} />
          <StatSummary stats={listStats(client, business)} />
          <SegmentedControl label="Section" options={SECTION_OPTIONS} value={section} onChange={setSection} />
          {section === 'visits' && <ClientVisitsSection client={client} />}
          {section === 'notes' && <ClientNotesSection client={client} />}
          {section === 'forms' && <ClientFormsSection client={client} />}
          {section === 'details' && <ClientDetailsSection client={client} />}
        </ScreenLayout>
      )}
    </QueryScreen>
  );
};

export default ClientDetailScreen;
