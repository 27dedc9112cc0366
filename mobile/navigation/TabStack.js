import {createStackNavigator} from '@react-navigation/stack';

import {listRoutes} from './routeRegistry';
import SplitView from './SplitView';
import {STACK_OPTIONS} from './stackOptions';
import TabBar from './TabBar';
import {useAdapters} from '../src/adapters/adaptersContext';
import {useIsWideLayout} from '../src/hooks/useIsWideLayout';

const Stack = createStackNavigator();

/** In a split view the first screen stays usable, and a detail screen that it opens replaces the open ones. */
const extendRouter = stackRouter => ({
  getStateForAction(state, action, options) {
    const [firstRoute] = state.routes;
    const isFromFirstRoute = action.type === 'NAVIGATE' && action.source === firstRoute.key;
    const baseState = isFromFirstRoute ? {...state, index: 0, routes: [firstRoute]} : state;
    return stackRouter.getStateForAction(baseState, action, options);
  },
});

const renderSplitView = ({state, descriptors}) => <SplitView routes={state.routes} descriptors={descriptors} />;

/** A tab's first screen, and every detail screen. */
const TabStack = ({tabRoute}) => {
  const {detachInactiveScreens} = useAdapters();
  const isWide = useIsWideLayout();

  // The bottom bar is part of the first screen, so a detail screen slides over it and nothing is resized.
  const renderFirstScreen = ({children, navigation}) => (
    <>
      {children}
      {!isWide && <TabBar selectedRoute={tabRoute} navigation={navigation} />}
    </>
  );

  return (
    <Stack.Navigator
      detachInactiveScreens={detachInactiveScreens}
      screenOptions={STACK_OPTIONS}
      UNSTABLE_router={extendRouter}
      layout={isWide ? renderSplitView : undefined}>
      <Stack.Screen name={tabRoute.name} component={tabRoute.component} layout={renderFirstScreen} />
      {listRoutes('detail').map(({name, component}) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

export default TabStack;
