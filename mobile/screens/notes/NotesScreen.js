import {useCallback, useState} from 'react';

import NoteStatusPill from './NoteStatusPill';
import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/GroupedList';
import InitialsAvatar from '../../components/InitialsAvatar';
import LinkButton from '../../components/LinkButton';
import ListRow from '../../components/ListRow';
import OptionSheet from '../../components/overlays/OptionSheet';
import QueryContent from '../../components/QueryContent';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SegmentedControl from '../../components/SegmentedControl';
import SkeletonList from '../../components/SkeletonList';
import {useGetSoapNoteCountsQuery} from '../../src/api/generated/endpoints';
import {useMembersQuery} from '../../src/hooks/practiceQueries';
import {useDisclosure} from '../../src/hooks/useDisclosure';
import {usePagedQuery} from '../../src/hooks/usePagedQuery';
import {useSession} from '../../src/hooks/useSession';
import {SIZE} from '../../src/theme/scales';
import {formatClockTime, formatRelativeDate} from '../../src/utils/dateFormats';
import {joinDetails} from '../../src/utils/text';
import {useShortenMemberName} from '../staff/useShortenMemberName';

const TAGS = ['soap_notes', 'appointments', 'clients', 'members', 'services'];
const AUTHOR_OPTIONS = [
  {value: true, label: 'My notes'},
  {value: false, label: 'All staff'},
];
const EMPTY_STATES = {
  unwritten: {
    icon: 'check-all',
    tone: 'success',
    title: 'Nothing to write',
    text: 'When you complete an appointment, it waits here for its SOAP note.',
  },
  draft: {
    icon: 'note-edit-outline',
    title: 'No drafts',
    text: 'A note saves as you type, and stays here until you sign it.',
  },
  signed: {icon: 'lock-outline', title: 'No signed notes yet', text: 'Signing a note locks it and files it here.'},
};

const useSessionsQuery = (status, memberId) =>
  usePagedQuery(
    status === 'unwritten'
      ? {url: '/soap-notes/unwritten', tags: TAGS, params: {memberId}}
      : {url: '/soap-notes', tags: TAGS, params: {memberId, status}},
  );

const NotesScreen = ({navigation}) => {
  const {member, business} = useSession();
  const {timeZone} = business;
  const hasColleagues = useMembersQuery().data?.items.length > 1;
  const shortenMemberName = useShortenMemberName();
  const authorSheet = useDisclosure();
  const [isOwnOnly, setIsOwnOnly] = useState(true);
  const [status, setStatus] = useState('unwritten');
  const memberId = isOwnOnly ? member.id : undefined;
  const sessionsQuery = useSessionsQuery(status, memberId);
  const {currentData: counts} = useGetSoapNoteCountsQuery({memberId});
  const getGroupTitle = useCallback(session => formatRelativeDate(session.startsAt, timeZone), [timeZone]);

  const statusOptions = [
    {value: 'unwritten', label: joinDetails('To write', counts?.unwrittenCount)},
    {value: 'draft', label: joinDetails('Drafts', counts?.draftCount)},
    {value: 'signed', label: 'Signed'},
  ];
  const authorButton = hasColleagues && (
    <LinkButton
      icon="filter-variant"
      label={AUTHOR_OPTIONS.find(option => option.value === isOwnOnly).label}
      onPress={authorSheet.open}
    />
  );

  const renderSession = session => {
    const note = status === 'unwritten' ? undefined : session;
    return (
      <ListRow
        leading={<InitialsAvatar name={session.clientName} size={SIZE.touchTarget} />}
        title={session.clientName}
        subtitle={joinDetails(
          formatClockTime(session.startsAt, timeZone),
          isOwnOnly ? session.serviceName : shortenMemberName(session.memberName),
        )}
        trailing={<NoteStatusPill note={note} />}
        hasChevron={false}
        onPress={() => navigation.navigate('SoapNote', {appointmentId: session.appointmentId, noteId: note?.id})}
      />
    );
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader variant="tab" title="Notes" actions={authorButton}>
          <SegmentedControl label="Status" options={statusOptions} value={status} onChange={setStatus} />
        </ScreenHeader>
      }
      offlineSubject="your saved notes"
      isScrollable={false}>
      <QueryContent queries={[sessionsQuery]} skeleton={<SkeletonList isPadded />}>
        {sessions =>
          sessions.length === 0 ? (
            <EmptyState {...EMPTY_STATES[status]} />
          ) : (
            <GroupedList
              key={`${status}/${memberId}`}
              items={sessions}
              getGroupTitle={getGroupTitle}
              renderRow={renderSession}
              onRefresh={sessionsQuery.refetch}
              onEndReached={sessionsQuery.loadNextPage}
            />
          )
        }
      </QueryContent>
      <OptionSheet
        title="Show"
        isOpen={authorSheet.isOpen}
        onClose={authorSheet.close}
        options={AUTHOR_OPTIONS}
        value={isOwnOnly}
        onChange={setIsOwnOnly}
      />
    </ScreenLayout>
  );
};

export default NotesScreen;
