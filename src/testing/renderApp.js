import {act, render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {App} from '../App';
import {initializeStorage} from '../services/storage/initializeStorage';
import {readStoredState} from '../services/storage/readStoredState';
import {buildState} from './buildState';
import {createFakePlatform} from './createFakePlatform';

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./FakeModal').FakeModal,
}));

/** Renders the app over whatever `platform.storage` holds, and waits until it has loaded. */
export async function launchApp(platform = createFakePlatform()) {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  render(<App platform={platform} />);
  await act(() => new Promise(setImmediate));
  return platform;
}

/** Renders the app after onboarding, with `buildState(stateOptions)` in storage. Returns the platform. */
export async function renderApp(stateOptions, platform = createFakePlatform()) {
  await initializeStorage(platform.storage, buildState(stateOptions));
  return launchApp(platform);
}

/** Stops the app without notice, as the system does, and launches it again. */
export function relaunchApp(platform) {
  screen.unmount();
  return launchApp(platform);
}

export async function readStoredRecords(platform, collectionName) {
  const {storedState} = await act(() => readStoredState(platform.storage));
  return Object.values(storedState[collectionName] ?? {});
}
