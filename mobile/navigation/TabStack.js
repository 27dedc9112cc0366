import {createStackNavigator} from '@react-navigation/stack';

import {listRoutes} from './routeRegistry';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createStackNavigator();

/** A tab's first screen, and every detail screen. */
const TabStack = ({tabRoute}) => (
  <Stack.Navigator screenOptions={STACK_OPTIONS}>
    {[tabRoute, ...listRoutes('detail')].map(({name, component}) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default TabStack;
