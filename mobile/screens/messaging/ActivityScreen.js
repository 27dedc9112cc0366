import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import NotificationPrompt from './NotificationPrompt';
import {useReadReceipt} from './useReadReceipt';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/GroupedList';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import QueryScreen from '../../components/QueryScreen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenLayout from '../../components/ScreenLayout';
import {useListNotificationsQuery, useMarkNotificationsReadMutation} from '../../src/api/generated/endpoints';
import {usePreference} from '../../src/hooks/usePreference';
import {useSession} from '../../src/hooks/useSession';
import {SPACING} from '../../src/theme/scales';
import {formatClockTime, formatRelativeDate} from '../../src/utils/dateFormats';

const DEFAULT_ICON_PROPS = {icon: 'bell-outline', tone: 'neutral'};
const ICON_PROPS_BY_KIND = {
  confirmed: {icon: 'calendar-plus-outline', tone: 'primary'},
  rescheduled: {icon: 'calendar-sync-outline', tone: 'info'},
  cancelled: {icon: 'calendar-remove-outline', tone: 'warning'},
};

const NotificationRow = ({notification, isNew}) => {
  const navigation = useNavigation();
  const {timeZone} = useSession().business;
  const {kind, title, body, appointmentId, createdAt} = notification;

  return (
    <ListRow
      {...(ICON_PROPS_BY_KIND[kind] ?? DEFAULT_ICON_PROPS)}
      title={title}
      subtitle={body.replace(' · ', '\n')}
      hasChevron={false}
      onPress={appointmentId ? () => navigation.navigate('AppointmentDetail', {appointmentId}) : undefined}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="bodySmall" color="onSurfaceMuted" isTabular maxFontSizeMultiplier={1.4}>
            {formatClockTime(createdAt, timeZone)}
          </AppText>
          {isNew && <Pill label="New" tone="info" />}
        </View>
      }
    />
  );
};

const ActivityList = ({notifications, onRefresh}) => {
  const {timeZone} = useSession().business;
  const [isPermissionRequested, setIsPermissionRequested] = usePreference('isNotificationPermissionRequested', false);
  // An item keeps its "New" mark until the screen closes, although the server records it as read at once.
  const [initiallyReadIds] = useState(() => new Set(notifications.filter(({readAt}) => readAt).map(({id}) => id)));
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  useReadReceipt(markNotificationsRead, notifications.find(({readAt}) => !readAt)?.createdAt);

  const getGroupTitle = useCallback(({createdAt}) => formatRelativeDate(createdAt, timeZone), [timeZone]);
  const prompt = !isPermissionRequested && <NotificationPrompt onAnswered={() => setIsPermissionRequested(true)} />;
  const isEmpty = notifications.length === 0;

  return (
    <ScreenLayout
      header={<ScreenHeader title="Activity" />}
      offlineSubject="your recent activity"
      isScrollable={isEmpty}
      onRefresh={onRefresh}>
      {isEmpty ? (
        <>
          {prompt}
          <EmptyState
            icon="bell-outline"
            title="No activity yet"
            text="When a client or colleague books, moves or cancels one of your appointments, you’ll see it here."
          />
        </>
      ) : (
        <GroupedList
          items={notifications}
          header={prompt}
          getGroupTitle={getGroupTitle}
          renderRow={item => <NotificationRow notification={item} isNew={!initiallyReadIds.has(item.id)} />}
          onRefresh={onRefresh}
        />
      )}
    </ScreenLayout>
  );
};

const ActivityScreen = () => {
  const notificationsQuery = useListNotificationsQuery({});
  return (
    <QueryScreen title="Activity" queries={[notificationsQuery]}>
      {page => <ActivityList notifications={page.items} onRefresh={notificationsQuery.refetch} />}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end', gap: SPACING.xs},
});

export default ActivityScreen;
