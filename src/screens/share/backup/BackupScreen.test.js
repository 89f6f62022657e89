import {indexById} from '@facetwise/domain/collections.js';
import {FILE_COLLECTION_NAMES} from '@facetwise/domain/files/jsonFormat.js';
import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {readStoredState} from '../../../services/storage/readStoredState';
import {
  confirmImport,
  openFileAction,
  readFixture,
  waitForSharedFiles,
} from '../../../testing/files/fileActions';
import {renderApp} from '../../../testing/renderApp';
import {pressButton, pressTab} from '../../../testing/userActions';

const RECORDS = {positions: [buildPosition()], people: [buildPerson()], evaluations: [buildEvaluation()]};

function openBackupScreen(stateOptions) {
  return openFileAction(/^Back up this phone/, stateOptions);
}

it('warns on the Share tab about the evaluations that have no other copy', async () => {
  const evaluations = [
    buildEvaluation(),
    buildEvaluation({id: 'backed-up', createdAt: '2026-11-01T12:00:00.000Z'}),
    buildEvaluation({id: 'submitted', status: 'submitted'}),
    buildEvaluation({id: 'imported', evaluatorName: 'Grace Kim'}),
  ];
  await renderApp({...RECORDS, evaluations, settings: {lastBackupAt: '2026-12-01T12:00:00.000Z'}});
  await pressTab('Share');
  expect(screen.getByText(/^1 evaluation exists only on this phone/)).toBeOnTheScreen();
});

it('replaces the warning with the time of the backup', async () => {
  const platform = await openBackupScreen(RECORDS);
  await pressButton('Make a backup file');
  await waitForSharedFiles(platform);
  expect(screen.getByText(/^Last backup/)).toBeOnTheScreen();
  expect(screen.queryByText(/only on this phone/)).not.toBeOnTheScreen();
});

it('records no backup when the share sheet is cancelled', async () => {
  const platform = await openBackupScreen(RECORDS);
  platform.sharing.shareFiles.mockResolvedValueOnce({isCancelled: true});
  await pressButton('Make a backup file');
  await waitForSharedFiles(platform);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('reports a backup file that could not be written', async () => {
  const platform = await openBackupScreen(RECORDS);
  platform.sharing.shareFiles.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Make a backup file');
  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});

it('restores every record of a format 1 backup', async () => {
  const content = readFixture('files/fixtures/backup-format-1.json');
  const platform = await openBackupScreen();
  platform.filePicker.setNextFile({name: 'backup.json', content});
  await pressButton(/^Restore a backup/);
  await confirmImport('Restore');
  const {storedState} = await readStoredState(platform.storage);
  for (const collectionName of FILE_COLLECTION_NAMES) {
    expect(storedState[collectionName]).toEqual(indexById(JSON.parse(content)[collectionName]));
  }
});
