import appSettings from '../../appSettings.json';

// The iOS simulator shares the computer's loopback address, and `npm run android` forwards the port.
const DEBUG_API_URL = 'http://localhost:3000';

export function getSettings({isDebugBuild}) {
  return isDebugBuild ? {...appSettings, apiUrl: DEBUG_API_URL} : appSettings;
}
