import {StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {usePreference} from '../src/hooks/usePreference';
import {PAPER_THEMES} from '../src/theme/themes';

/** Applies the `appearance` preference: "system", "light" or "dark". */
const AppearanceProvider = ({children}) => {
  const systemScheme = useColorScheme();
  const [appearance] = usePreference('appearance', 'system');
  const theme = PAPER_THEMES[appearance] ?? PAPER_THEMES[systemScheme] ?? PAPER_THEMES.light;

  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
};

export default AppearanceProvider;
