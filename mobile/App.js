import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import AppearanceProvider from './components/AppearanceProvider';
import AppErrorBoundary from './components/AppErrorBoundary';
import OverlayHost from './components/overlays/OverlayHost';
import SnackbarProvider from './components/SnackbarProvider';
import AppNavigator from './navigation/AppNavigator';
import {AdaptersContext} from './src/adapters/adaptersContext';
import {createStore} from './src/store/createStore';
import {startApp} from './src/store/startApp';

/** @param {{adapters: import('./src/adapters/adaptersContext').Adapters}} props */
const App = ({adapters}) => {
  const [store] = useState(() => createStore(adapters));

  useEffect(() => store.dispatch(startApp()), [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <StoreProvider store={store}>
              <AppearanceProvider>
                <AppErrorBoundary>
                  <SnackbarProvider>
                    <OverlayHost>
                      <AppNavigator />
                    </OverlayHost>
                  </SnackbarProvider>
                </AppErrorBoundary>
              </AppearanceProvider>
            </StoreProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
