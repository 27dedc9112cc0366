import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useNavigationState} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {getTabName, listRoutes} from './routeRegistry';
import TabBar from './TabBar';
import TabStack from './TabStack';
import NotificationPresenter from '../screens/messaging/NotificationPresenter';
import {useIsWideLayout} from '../src/hooks/useIsWideLayout';

const Tab = createBottomTabNavigator();

const TAB_OPTIONS = {headerShown: false, tabBarPosition: 'left'};

const renderRail = ({state, navigation}) => (
  <TabBar selectedRoute={listRoutes('tab')[state.index]} navigation={navigation} />
);

const renderNothing = () => null;

// In a browser, the Tab key would otherwise reach the controls of a covered tab.
const TabScene = ({tabRoute}) => {
  const isSelected = useNavigationState(({routes, index}) => routes[index].name === getTabName(tabRoute));
  return (
    <View inert={!isSelected} style={StyleSheet.absoluteFill}>
      <TabStack tabRoute={tabRoute} />
    </View>
  );
};

const TabNavigator = () => (
  <>
    <Tab.Navigator tabBar={useIsWideLayout() ? renderRail : renderNothing} screenOptions={TAB_OPTIONS}>
      {listRoutes('tab').map(tabRoute => (
        <Tab.Screen key={tabRoute.name} name={getTabName(tabRoute)}>
          {() => <TabScene tabRoute={tabRoute} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
    <NotificationPresenter />
  </>
);

export default TabNavigator;
