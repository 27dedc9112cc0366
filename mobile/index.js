import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName, serverUrl} from './app.json';
import {createNativeAdapters} from './src/adapters/nativeAdapters';

const adapters = createNativeAdapters(serverUrl);

const ReleaseApp = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appName, () => ReleaseApp);
