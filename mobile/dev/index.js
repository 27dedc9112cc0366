import 'react-native-get-random-values';
import {AppRegistry, TurboModuleRegistry} from 'react-native';

import App from '../App';
import {name as appName} from '../app.json';
import {addDevAdapters} from './devAdapters';
import {getDevServerUrl} from './devServerUrl';
import {createNativeAdapters} from '../src/adapters/nativeAdapters';

const {scriptURL} = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const adapters = addDevAdapters(createNativeAdapters(getDevServerUrl(scriptURL)));

const DevApp = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appName, () => DevApp);
