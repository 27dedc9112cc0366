import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {getTabName, listRoutes} from './routeRegistry';
import TabBar from './TabBar';
import TabStack from './TabStack';
import NotificationPresenter from '../screens/messaging/NotificationPresenter';
import {useIsWideLayout} from '../src/hooks/useIsWideLayout';

const Tab = createBottomTabNavigator();

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const TabNavigator = () => (
  <>
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{headerShown: false, tabBarPosition: useIsWideLayout() ? 'left' : 'bottom'}}>
      {listRoutes('tab').map(tabRoute => (
        <Tab.Screen key={tabRoute.name} name={getTabName(tabRoute)}>
          {() => <TabStack tabRoute={tabRoute} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
    <NotificationPresenter />
  </>
);

export default TabNavigator;
