import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import Banner from './Banner';
import OfflineNotice from './OfflineNotice';
import {useSession} from '../src/hooks/useSession';
import {selectLastSyncedAt} from '../src/offline/connectionSlice';
import {selectQueuedCount, selectRefusedCount} from '../src/offline/queueSelectors';
import {useIsOnline} from '../src/offline/useIsOnline';
import {CONTENT_COLUMN, SPACING} from '../src/theme/scales';
import {formatNearbyTime} from '../src/utils/dateFormats';
import {getCurrentInstant} from '../src/utils/dates';
import {formatCount} from '../src/utils/text';

const formatQueuedText = queuedCount => `${formatCount(queuedCount, 'change is', 'changes are')} waiting to sync.`;

const DisconnectedBanner = ({subject, queuedCount, onReview}) => {
  const {timeZone} = useSession().business;
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const cacheText = `Showing ${subject}${lastSyncedAt ? ` as of ${formatNearbyTime(lastSyncedAt, getCurrentInstant(), timeZone)}` : ''}.`;
  return (
    <OfflineNotice
      text={queuedCount > 0 ? `${cacheText} ${formatQueuedText(queuedCount)}` : cacheText}
      onPress={queuedCount > 0 ? onReview : undefined}
    />
  );
};

/** Renders nothing while the app is online and in sync. `subject` names what the screen shows: "your calendar". */
const OfflineBanner = ({subject}) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const queuedCount = useSelector(selectQueuedCount);
  const refusedCount = useSelector(selectRefusedCount);
  const openReview = () => navigation.navigate('SyncReview');

  if (isOnline && queuedCount + refusedCount === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      {!isOnline && <DisconnectedBanner subject={subject} queuedCount={queuedCount} onReview={openReview} />}
      {refusedCount > 0 && (
        <Banner
          tone="error"
          icon="sync-alert"
          title={`${formatCount(refusedCount, 'change')} didn’t sync.`}
          text="Tap to review."
          onPress={openReview}
        />
      )}
      {isOnline && refusedCount === 0 && (
        <Banner tone="info" icon="sync" title="Syncing." text={formatQueuedText(queuedCount)} onPress={openReview} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {...CONTENT_COLUMN, gap: SPACING.sm, paddingVertical: SPACING.sm},
});

export default OfflineBanner;
