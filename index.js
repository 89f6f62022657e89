// Defines crypto.getRandomValues, which uuid needs and Hermes lacks. It must be the first import.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativePlatform} from './src/platform/createNativePlatform';

const platform = createNativePlatform();

function PhoneApp() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
