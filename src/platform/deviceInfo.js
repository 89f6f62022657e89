import {
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

export function readDeviceInfo() {
  return {
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
    model: getModel(),
    systemName: getSystemName(),
    systemVersion: getSystemVersion(),
  };
}
