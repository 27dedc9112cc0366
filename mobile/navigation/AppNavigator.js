import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {useTheme} from 'react-native-paper';

import DialogFrame from './DialogFrame';
import {createLinking} from './linking';
import {listRoutes} from './routeRegistry';
import SessionBoundary from './SessionBoundary';
import {createModalOptions, STACK_OPTIONS} from './stackOptions';
import TabNavigator from './TabNavigator';
import LaunchScreen from '../screens/auth/LaunchScreen';
import {useAdapters} from '../src/adapters/adaptersContext';
import {useGetSessionQuery} from '../src/api/generated/endpoints';
import {useIsWideLayout} from '../src/hooks/useIsWideLayout';
import {useSession} from '../src/hooks/useSession';
import {useSessionRenewal} from '../src/hooks/useSessionRenewal';
import {createNavigationTheme} from '../src/theme/themes';

const Stack = createStackNavigator();

const renderSessionBoundary = ({children}) => <SessionBoundary>{children}</SessionBoundary>;

const renderDialogFrame = ({children}) => (
  <SessionBoundary>
    <DialogFrame>{children}</DialogFrame>
  </SessionBoundary>
);

const renderScreens = kind =>
  listRoutes(kind).map(({name, component}) => (
    <Stack.Screen key={name} name={name} component={component} layout={renderDialogFrame} />
  ));

const AppNavigator = () => {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const modalOptions = createModalOptions(useIsWideLayout(), theme.colors);
  const {basePath, detachInactiveScreens} = useAdapters();
  const linking = useMemo(() => createLinking(basePath), [basePath]);
  const {isRestored, token, memberId, member} = useSession();
  const sessionQuery = useGetSessionQuery(undefined, {skip: !token});
  useSessionRenewal();

  if (!isRestored || (token && !member)) {
    return <LaunchScreen sessionQuery={sessionQuery} />;
  }
  return (
    <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={{enabled: false}}>
      {/* "lastUnhandled" opens, after sign-in, a link that arrived while signed out. */}
      <Stack.Navigator
        detachInactiveScreens={detachInactiveScreens}
        screenOptions={STACK_OPTIONS}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
        {member ? (
          <Stack.Group navigationKey={memberId}>
            <Stack.Screen name="Tabs" component={TabNavigator} layout={renderSessionBoundary} />
            <Stack.Group screenOptions={modalOptions}>{renderScreens('modal')}</Stack.Group>
          </Stack.Group>
        ) : (
          renderScreens('signedOut')
        )}
        <Stack.Group navigationKey={memberId ?? 'signedOut'}>{renderScreens('anySession')}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default AppNavigator;
