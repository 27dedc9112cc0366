import {useNavigation} from '@react-navigation/native';

import DeleteClientSheet from './DeleteClientSheet';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeading from '../../components/SectionHeading';
import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {useSession} from '../../src/hooks/useSession';
import {formatShortDate} from '../../src/utils/dateFormats';

const formatReminderState = (isOptedIn, address, missingAddressText) => {
  if (!isOptedIn) {
    return 'Off';
  }
  return address ? 'On' : missingAddressText;
};

const ClientDetailsSection = ({client}) => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  const deleteSheet = useDisclosure();
  const assignedMember = useMembersQuery().data?.items.find(member => member.id === client.ownerMemberId);

  return (
    <>
      <SectionHeading title="Notes" />
      <Card>
        <AppText selectable color={client.notes ? 'onSurface' : 'onSurfaceMuted'}>
          {client.notes || 'Nothing noted yet.'}
        </AppText>
      </Card>
      <SectionHeading title="Preferences" />
      <RowGroup>
        <ListRow
          icon="email-outline"
          title="Email reminders"
          value={formatReminderState(client.emailOptIn, client.email, 'No email')}
        />
        <ListRow
          icon="message-outline"
          title="Text reminders"
          value={formatReminderState(client.smsOptIn, client.phone, 'No phone')}
        />
        {assignedMember && <ListRow icon="account-outline" title="Assigned to" value={assignedMember.displayName} />}
        <ListRow
          icon="calendar-blank-outline"
          title="Client since"
          value={formatShortDate(client.createdAt, timeZone)}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="account-cancel-outline"
          tone="neutral"
          title="Block online booking"
          onPress={() => navigation.navigate('BlockClient', {clientId: client.id})}
        />
        {!client.deletedAt && (
          <ListRow
            icon="delete-outline"
            tone="error"
            title="Delete client"
            hasChevron={false}
            onPress={deleteSheet.open}
          />
        )}
      </RowGroup>
      {deleteSheet.isOpen && <DeleteClientSheet client={client} onClose={deleteSheet.close} />}
    </>
  );
};

export default ClientDetailsSection;
