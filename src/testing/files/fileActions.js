import {getLiveRecords} from '@facetwise/domain/records.js';
import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {readStoredState} from '../../services/storage/readStoredState';
import {renderApp} from '../renderApp';
import {pressButton, pressTab} from '../userActions';

/** `fixturePath` is relative to domain/. */
export function readFixture(fixturePath) {
  return readFileSync(path.join(__dirname, '../../../domain', fixturePath));
}

/** Launches the app and presses the button `actionName` of the Share tab. Returns the platform. */
export async function openFileAction(actionName, stateOptions, platform) {
  const launchedPlatform = await renderApp(stateOptions, platform);
  await pressTab('Share');
  await pressButton(actionName);
  return launchedPlatform;
}

/** Launches the app and picks a file with `content` on the Import screen. Returns the platform. */
export async function pickImportFile(content, stateOptions) {
  const platform = await openFileAction('Import', stateOptions);
  platform.filePicker.setNextFile({name: 'attachment', content});
  await pressButton('Choose a file');
  return platform;
}

/** Presses a radio button that does not close a sheet. */
export async function pressRadio(name) {
  await userEvent.press(await screen.findByRole('radio', {name}));
}

/** Presses the preview's main button once its plan is current, and waits until the import is stored. */
export async function confirmImport(buttonName) {
  await waitFor(() => expect(screen.getByRole('button', {name: buttonName})).toBeEnabled());
  await pressButton(buttonName);
  await screen.findByText(/^Everything is saved on this phone\./);
}

export async function readStoredRecords(platform, collectionName) {
  const {storedState} = await readStoredState(platform.storage);
  return getLiveRecords(storedState[collectionName]);
}

/** Waits until the share sheet has opened and closed, and returns the shared files. */
export async function waitForSharedFiles({sharing}) {
  await waitFor(() => expect(sharing.shareFiles).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  return sharing.sharedFiles;
}
