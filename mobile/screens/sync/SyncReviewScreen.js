import {useSelector} from 'react-redux';

import {CHANGE_ICONS, formatChangeSubtitle, getChangeTitle} from './changeTexts';
import RefusedChangeCard from './RefusedChangeCard';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import PrimaryButton from '../../components/PrimaryButton';
import RowGroup from '../../components/RowGroup';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeading from '../../components/SectionHeading';
import {useSession} from '../../src/hooks/useSession';
import {selectIsBlocked} from '../../src/offline/queueSelectors';
import {selectQueuedChanges, selectRefusedChanges} from '../../src/offline/review';
import {useIsOnline} from '../../src/offline/useIsOnline';

const QueuedChangeRow = ({change}) => {
  const {timeZone} = useSession().business;
  const isBlocked = useSelector(state => selectIsBlocked(state, change.record.id));
  return (
    <ListRow
      icon={CHANGE_ICONS[change.kind]}
      tone="warning"
      title={getChangeTitle(change)}
      subtitle={formatChangeSubtitle(change, timeZone)}
      trailing={isBlocked && <Pill label="On hold" tone="neutral" />}
    />
  );
};

const QueuedChangeList = ({changes}) => {
  const isOnline = useIsOnline();
  const hasBlockedChange = useSelector(state => changes.some(change => selectIsBlocked(state, change.record.id)));
  return (
    <>
      <SectionHeading title="Waiting to sync" />
      <RowGroup>
        {changes.map(change => (
          <QueuedChangeRow key={change.id} change={change} />
        ))}
      </RowGroup>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {isOnline ? 'Effleur sends these by itself.' : 'Effleur sends these as soon as you’re back online.'}
        {hasBlockedChange && ' A change on hold follows once you’ve fixed its appointment or client.'}
      </AppText>
    </>
  );
};

const SyncReviewScreen = ({navigation}) => {
  const refusedChanges = useSelector(selectRefusedChanges);
  const queuedChanges = useSelector(selectQueuedChanges);

  return (
    <ScreenLayout header={<ScreenHeader variant="modal" title="Unsynced changes" />}>
      {refusedChanges.length + queuedChanges.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title="Everything is synced"
          text="No changes are waiting on this device.">
          <PrimaryButton label="Done" isTonal onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
      {refusedChanges.length > 0 && <SectionHeading title="Needs your review" />}
      {refusedChanges.map(change => (
        <RefusedChangeCard key={change.id} change={change} />
      ))}
      {queuedChanges.length > 0 && <QueuedChangeList changes={queuedChanges} />}
    </ScreenLayout>
  );
};

export default SyncReviewScreen;
