import {buildEvaluation} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {buildPersonRecords} from './testing/buildStaffRecords';
import {createFakePlatform} from './testing/createFakePlatform';
import {createFakeStorage} from './testing/createFakeStorage';
import {launchApp, readStoredRecords, relaunchApp, renderApp} from './testing/renderApp';
import {openHistory, openRanking, openRating} from './testing/screenPaths';
import {dragSlider, pressButton, pressTab} from './testing/userActions';

const RECORDS = buildPersonRecords([buildEvaluation()]);

it('follows the first supported language of the phone', async () => {
  await renderApp({}, createFakePlatform({languageTags: ['fr-FR', 'es-MX']}));
  expect(screen.getByRole('tab', {name: 'Evaluador'})).toBeOnTheScreen();
});

it('deletes earlier exports at launch', async () => {
  const platform = await launchApp();
  expect(platform.sharing.deleteOldFiles).toHaveBeenCalledTimes(1);
});

it('writes nothing after a failed read, and loads the records on Retry', async () => {
  const platform = await renderApp(RECORDS);
  const writeCount = platform.storage.writes.length;
  platform.storage.setReadsFailing(true);
  await relaunchApp(platform);
  expect(screen.getByText('Can’t open your data')).toBeOnTheScreen();
  expect(platform.storage.writes).toHaveLength(writeCount);

  platform.storage.setReadsFailing(false);
  await pressButton('Retry');
  await pressTab('Evaluator');
  expect(screen.getByText('76.0')).toBeOnTheScreen();
});

it('asks for an update and writes nothing if the storage format is newer', async () => {
  const storage = createFakeStorage({formatVersion: '2'});
  await launchApp(createFakePlatform({storage}));
  expect(screen.getByText('Update Facetwise')).toBeOnTheScreen();
  expect(storage.writes).toEqual([]);
});

it('reports a corrupt record, leaves it in storage and loads the others', async () => {
  const storage = createFakeStorage({'evaluations/corrupt': '{"id":'});
  await renderApp(RECORDS, createFakePlatform({storage}));
  await openHistory();
  expect(screen.getByText(/^1 saved record could not be read/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Q4 2026.*76\.0$/)).toBeOnTheScreen();
  expect(storage.getEntries()['evaluations/corrupt']).toBe('{"id":');
});

it('reports a failed write until Retry stores the change', async () => {
  const platform = await renderApp(buildPersonRecords());
  await openRating();
  platform.storage.setWritesFailing(true);
  await dragSlider('Teamwork', 90);
  expect(await screen.findByText(/not saved yet/)).toBeOnTheScreen();

  platform.storage.setWritesFailing(false);
  await pressButton('Retry');
  expect(await readStoredRecords(platform, 'evaluations')).toMatchObject([{ratings: [{value: 90}]}]);
  expect(screen.queryByText(/not saved yet/)).not.toBeOnTheScreen();
});

it('recovers from a render error with its records intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function FailingDatePicker() {
    throw new Error('simulated render error');
  }
  await renderApp(RECORDS, createFakePlatform({DatePicker: FailingDatePicker}));
  await openRanking();
  await pressButton(/^Date range/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Retry');
  await pressTab('Evaluator');
  expect(screen.getByText('76.0')).toBeOnTheScreen();
});
