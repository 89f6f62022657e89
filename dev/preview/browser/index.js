import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {App} from '../../../src/App';
import {DevPanel} from './panel/DevPanel';
import {hasPhoneData, loadSampleData} from './phoneData';
import {failRequestsInAirplaneMode, setAirplaneMode} from './platform/connectivity';
import {createBrowserPlatform} from './platform/createBrowserPlatform';

// The panel's iframes load this same page, and are narrow enough to show the app alone.
const MIN_PANEL_WINDOW_WIDTH = 780;
const DEFAULT_PHONE_NAME = 'first';

function startApp({rootTag, apiUrl, phoneName}) {
  failRequestsInAirplaneMode(phoneName);
  // For end-to-end tests and the browser console, where there is no panel.
  window.setAirplaneMode = isOn => setAirplaneMode(phoneName, isOn);

  const platform = createBrowserPlatform({apiUrl, phoneName});
  AppRegistry.registerComponent('Facetwise', () => App);
  AppRegistry.runApplication('Facetwise', {rootTag, initialProps: {platform}});
}

async function main() {
  const rootTag = document.getElementById('root');
  const query = new URLSearchParams(window.location.search);
  const previewSettings = await (await fetch('/preview-settings')).json();
  const apiUrl = query.get('apiUrl') ?? previewSettings.apiUrl;
  const phoneName = query.get('phone') ?? DEFAULT_PHONE_NAME;

  if (query.has('sampleData') && !(await hasPhoneData(phoneName))) {
    await loadSampleData(phoneName);
  }

  if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    createRoot(rootTag).render(<DevPanel apiUrl={apiUrl} firstPhoneName={phoneName} />);
  } else {
    startApp({rootTag, apiUrl, phoneName});
  }
}

main();
