import appSettings from '../../../../appSettings.json';
import {version} from '../../../../package.json';
import {createConnectivity} from './connectivity';
import {DatePicker} from './DatePicker';
import {filePicker} from './filePicker';
import {sharing} from './sharing';
import {createStorage, createTokenStorage} from './storage';

function getDecimalSeparator() {
  const parts = new Intl.NumberFormat(navigator.language).formatToParts(0.5);
  return parts.find(part => part.type === 'decimal').value;
}

async function openUrl(url) {
  window.open(url, '_blank', 'noopener');
}

function setOverride(appearanceSetting) {
  document.documentElement.style.colorScheme =
    appearanceSetting === 'system' ? 'light dark' : appearanceSetting;
}

export function createBrowserPlatform({apiUrl, phoneName}) {
  return {
    storage: createStorage(phoneName),
    tokenStorage: createTokenStorage(phoneName),
    connectivity: createConnectivity(phoneName),
    sharing,
    filePicker,
    deviceInfo: {
      appVersion: version,
      buildNumber: '0',
      model: 'Browser',
      systemName: 'Preview',
      systemVersion: version,
    },
    locale: {getLanguageTags: () => [...navigator.languages], getDecimalSeparator},
    links: {openUrl},
    appearance: {setOverride},
    DatePicker,
    settings: {...appSettings, apiUrl},
  };
}
