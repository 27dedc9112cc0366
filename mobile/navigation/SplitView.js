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

// Under `display: 'none'`, FlashList would measure each row as empty and lose its scroll position.
const Pane = ({isCovered, style, children}) => (
  <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={[style, isCovered && styles.covered]}>
    {children}
  </View>
);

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
      <Pane isCovered={isFullWidth} style={emptyDetail ? styles.list : styles.flexible}>
        <DetailParamsContext value={detailRoutes[0]?.params}>
          {descriptors[firstRoute.key].render()}
        </DetailParamsContext>
      </Pane>
      {(hasDetail || emptyDetail) && !isFullWidth && <Divider />}
      {!hasDetail && emptyDetail && (
        <View style={styles.flexible}>
          <EmptyState {...emptyDetail} />
        </View>
      )}
      {detailRoutes.map((route, index) => (
        <Pane
          key={route.key}
          isCovered={index < detailRoutes.length - 1}
          style={emptyDetail || isFullWidth ? styles.flexible : styles.panel}>
          {descriptors[route.key].render()}
        </Pane>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row'},
  flexible: {flex: 1, overflow: 'hidden'},
  list: {width: LIST_WIDTH},
  panel: {width: PANEL_WIDTH},
  covered: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, opacity: 0, pointerEvents: 'none'},
});

export default SplitView;
