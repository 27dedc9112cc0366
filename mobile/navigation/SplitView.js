import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {listRoutes} from './routeRegistry';
import Divider from '../components/Divider';
import EmptyState from '../components/EmptyState';
import {DetailParamsContext} from '../src/hooks/useOpenRecordIds';

const LIST_WIDTH = 360;
const PANEL_WIDTH = 400;
const MIN_THREE_COLUMN_WIDTH = 1280;

// These tabs keep a narrow list beside the detail pane. The others fill the window until a detail screen opens.
const EMPTY_DETAIL_BY_TAB = {
  Clients: {icon: 'account-outline', title: 'Choose a client', text: 'Their visits, notes and details open here.'},
  Notes: {
    icon: 'note-text-outline',
    title: 'Choose an appointment',
    text: 'Its SOAP note opens here, beside the one before.',
  },
  Practice: {icon: 'tune-variant', title: 'Choose a setting', text: 'Services, staff, hours and the rest open here.'},
};

/** Shows a tab's stack as two panes: its first screen, and its top detail screen. */
const SplitView = ({routes, descriptors}) => {
  const [firstRoute, ...detailRoutes] = routes;
  const emptyDetail = EMPTY_DETAIL_BY_TAB[firstRoute.name];
  const hasDetail = detailRoutes.length > 0;
  const hasRoomForList = useWindowDimensions().width >= MIN_THREE_COLUMN_WIDTH && emptyDetail;
  const topRouteDefinition = listRoutes('detail').find(({name}) => name === routes.at(-1).name);
  const isFullWidth = topRouteDefinition?.isFullWidth && !hasRoomForList;

  return (
    <View style={styles.container}>
      <View style={[emptyDetail ? styles.list : styles.flexible, isFullWidth && styles.covered]}>
        <DetailParamsContext value={detailRoutes[0]?.params}>
          {descriptors[firstRoute.key].render()}
        </DetailParamsContext>
      </View>
      {(hasDetail || emptyDetail) && !isFullWidth && <Divider />}
      {!hasDetail && emptyDetail && (
        <View style={styles.flexible}>
          <EmptyState {...emptyDetail} />
        </View>
      )}
      {detailRoutes.map((route, index) => (
        <View
          key={route.key}
          style={[
            emptyDetail || isFullWidth ? styles.flexible : styles.panel,
            index < detailRoutes.length - 1 && styles.covered,
          ]}>
          {descriptors[route.key].render()}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row'},
  flexible: {flex: 1, overflow: 'hidden'},
  list: {width: LIST_WIDTH},
  panel: {width: PANEL_WIDTH},
  covered: {display: 'none'},
});

export default SplitView;
