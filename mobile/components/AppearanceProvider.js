import {useEffect} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {useAdapters} from '../src/adapters/adaptersContext';
import {usePreference} from '../src/hooks/usePreference';
import {PAPER_THEMES} from '../src/theme/themes';

/** Applies the `appearance` preference: "system", "light" or "dark". */
const AppearanceProvider = ({children}) => {
  const {deviceSettings} = useAdapters();
  const systemScheme = useColorScheme();
  const [appearance] = usePreference('appearance', 'system');
  const theme = PAPER_THEMES[appearance] ?? PAPER_THEMES[systemScheme] ?? PAPER_THEMES.light;

  useEffect(() => {
    deviceSettings.setAppearance(appearance);
  }, [deviceSettings, appearance]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
};

export default AppearanceProvider;
