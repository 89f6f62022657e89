import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {appearance} from './appearance';
import {createConnectivity} from './connectivity';
import {DatePicker} from './DatePicker';
import {readDeviceInfo} from './deviceInfo';
import {filePicker} from './filePicker';
import {links} from './links';
import {locale} from './locale';
import {getSettings} from './settings';
import {sharing} from './sharing';
import {tokenStorage} from './tokenStorage';

// Names the SQLite file. With another name, an updated app would open an empty database.
const DATABASE_NAME = 'facetwise';

/** Everything that the app needs from a phone. The preview and the tests pass objects of the same shape. */
export function createNativePlatform() {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    tokenStorage,
    connectivity: createConnectivity(),
    sharing,
    filePicker,
    deviceInfo: readDeviceInfo(),
    locale,
    links,
    appearance,
    DatePicker,
    settings: getSettings({isDebugBuild: __DEV__}),
  };
}
