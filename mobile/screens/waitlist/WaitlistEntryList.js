import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {formatRequestedService, formatRequestedTimes} from './waitlistTexts';
import Banner from '../../components/Banner';
import GroupedList from '../../components/GroupedList';
import InitialsAvatar from '../../components/InitialsAvatar';
import ListRow from '../../components/ListRow';
import ActionSheet from '../../components/overlays/ActionSheet';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import Pill from '../../components/Pill';
import {useDeleteWaitlistEntryMutation} from '../../src/api/generated/endpoints';
import {useSession} from '../../src/hooks/useSession';
import {useSnackbar} from '../../src/hooks/useSnackbar';
import {formatRelativeDateTime} from '../../src/utils/dateFormats';
import {joinFullName} from '../../src/utils/names';
import {formatPhone} from '../../src/utils/text';
import {useOpenContact} from '../clients/useOpenContact';

const ACTIVE_NOTICE = {
  tone: 'info',
  icon: 'email-fast-outline',
  text: 'When a time opens, we email a booking link to whoever has waited longest.',
};
const PAUSED_NOTICE = {title: 'Emails are paused', text: 'until your booking page is published.'};

const EntryActionSheet = ({entry, onRemove, onClose}) => {
  const navigation = useNavigation();
  const openContact = useOpenContact();
  const {countryCode, timeZone} = useSession().business;

  const actions = [
    entry.phone && {
      icon: 'phone-outline',
      title: `Call ${formatPhone(entry.phone, countryCode)}`,
      onPress: () => openContact('call', entry.phone),
    },
    {
      icon: 'email-outline',
      title: `Email ${entry.email}`,
      subtitle: entry.lastNotifiedAt && `Last opening sent: ${formatRelativeDateTime(entry.lastNotifiedAt, timeZone)}`,
      onPress: () => openContact('email', entry.email),
    },
    {
      icon: 'pencil-outline',
      title: 'Edit request',
      onPress: () => navigation.navigate('WaitlistForm', {entryId: entry.id}),
    },
    {icon: 'delete-outline', tone: 'error', title: 'Remove from waitlist', onPress: () => onRemove(entry)},
  ];
  return <ActionSheet isOpen title={joinFullName(entry)} actions={actions} onClose={onClose} />;
};

const WaitlistEntryList = ({entries, services, members, onRefresh}) => {
  const {business} = useSession();
  const showSnackbar = useSnackbar();
  const [deleteEntry] = useDeleteWaitlistEntryMutation();
  const [openEntry, setOpenEntry] = useState(null);
  const [entryToRemove, setEntryToRemove] = useState(null);

  const removeEntry = async () => {
    await deleteEntry({entryId: entryToRemove.id}).unwrap();
    showSnackbar(`${entryToRemove.firstName} removed from the waitlist`);
  };

  const renderEntry = entry => (
    <ListRow
      leading={<InitialsAvatar name={joinFullName(entry)} />}
      title={joinFullName(entry)}
      subtitle={`${formatRequestedTimes(entry)}\n${formatRequestedService(entry, services, members)}`}
      trailing={entry.lastNotifiedAt && <Pill label="Emailed" tone="success" />}
      hasChevron={false}
      onPress={() => setOpenEntry(entry)}
    />
  );

  return (
    <>
      <GroupedList
        items={entries}
        header={<Banner {...(business.isPublished ? ACTIVE_NOTICE : PAUSED_NOTICE)} />}
        renderRow={renderEntry}
        onRefresh={onRefresh}
      />
      {openEntry && (
        <EntryActionSheet entry={openEntry} onRemove={setEntryToRemove} onClose={() => setOpenEntry(null)} />
      )}
      {entryToRemove && (
        <ConfirmDialog
          isOpen
          onClose={() => setEntryToRemove(null)}
          title={`Remove ${joinFullName(entryToRemove)}?`}
          text="They won’t be emailed about openings for this request."
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeEntry}
        />
      )}
    </>
  );
};

export default WaitlistEntryList;
