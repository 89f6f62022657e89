import {buildEvaluation, buildPerson} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {
  confirmImport,
  openFileAction,
  pickImportFile,
  readFixture,
  readStoredRecords,
} from '../../../testing/files/fileActions';
import {chooseOption, enterText, pressButton, pressCheckbox, pressTab} from '../../../testing/userActions';

function pickFixture(fileName, stateOptions) {
  return pickImportFile(readFixture(`roster/fixtures/${fileName}`), stateOptions);
}

it('previews new positions and skipped rows before it writes', async () => {
  const platform = await pickFixture('report-with-title.csv');
  expect(await screen.findByText('Row 6 · No longer employed')).toBeOnTheScreen();
  expect(screen.getByText('1 new position, not profiled yet')).toBeOnTheScreen();
  expect(await readStoredRecords(platform, 'people')).toEqual([]);
});

it('imports former employees on request', async () => {
  const platform = await pickFixture('report-with-title.csv');
  await pressCheckbox('Include people no longer employed');
  await confirmImport('Import 3 people');
  expect(await readStoredRecords(platform, 'people')).toMatchObject([
    {name: 'Grace Kim'},
    {name: 'Tom Walsh'},
    {name: "Sean O'Neil"},
  ]);
});

it('leads through the profile of each imported position', async () => {
  await pickImportFile('Name,Position\nGrace Kim,Cashier\nTom Walsh,Driver');
  await confirmImport('Import 2 people');
  await pressButton('Choose facets');
  await pressButton('Use suggested');
  await pressButton('Save');
  expect(await screen.findByText(/Driver needs a profile/)).toBeOnTheScreen();
});

it('lists only the skipped rows when their count is pressed', async () => {
  await pickFixture('report-with-title.csv');
  await pressButton('To skip: 1');
  expect(screen.getByText('Tom Walsh')).toBeOnTheScreen();
  expect(screen.queryByText('Grace Kim')).not.toBeOnTheScreen();
});

it('does not import until a person with no position has one', async () => {
  await pickFixture('namesakes.csv');
  expect(await screen.findByText('Choose a position for the people who have none.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
});

it('skips the people with no position on request', async () => {
  const platform = await pickFixture('namesakes.csv');
  await pressButton('Position for 1 person: Choose');
  await chooseOption('Skip people with no position');
  await confirmImport('Import 2 people');
  expect(await readStoredRecords(platform, 'people')).toMatchObject([{externalId: '1'}, {externalId: '2'}]);
});

it('previews the sheet that the user chooses', async () => {
  await pickFixture('two-sheets.xlsx');
  await pressButton('Sheet 1 of 2: North');
  await chooseOption('South');
  expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
});

it('adds the people of a workbook as candidates on request', async () => {
  const platform = await pickFixture('applicants.xlsx');
  await pressButton(/^Add new people as/);
  await chooseOption('Candidates');
  await confirmImport('Import 2 people');
  expect(await readStoredRecords(platform, 'people')).toMatchObject([
    {name: 'Noah Fischer', kind: 'candidate', positionId: 'store-manager'},
    {name: 'Zoë Costa', kind: 'candidate', positionId: 'cashier'},
  ]);
});

it('stores nothing from a column that the user unmaps', async () => {
  const platform = await pickFixture('excel-pt-windows-1252.csv');
  await pressTab('Columns');
  await pressButton(/^Team: Loja/);
  await chooseOption('No column');
  await confirmImport('Import 2 people');
  expect(await readStoredRecords(platform, 'people')).toMatchObject([{team: null}, {team: null}]);
});

it('asks for the name column of an ambiguous file', async () => {
  const platform = await pickImportFile('Who,Job title\nAna Ribeiro,Cook');
  await pressButton('Name: Choose');
  await chooseOption(/^Who/);
  await confirmImport('Import 1 person');
  expect(await readStoredRecords(platform, 'people')).toMatchObject([
    {name: 'Ana Ribeiro', positionId: 'cook'},
  ]);
});

it('moves a person to a new job title and leaves their evaluations in the old position', async () => {
  const evaluations = [buildEvaluation({positionId: 'cashier'})];
  const people = [buildPerson({externalId: '103', positionId: 'cashier'})];
  const platform = await pickImportFile('ID,Name,Position\n103,Ana Ribeiro,Driver', {people, evaluations});
  await screen.findByText('Row 2 · Position: Driver (was Cashier)');
  await confirmImport('Import 1 person');
  expect(await readStoredRecords(platform, 'people')).toEqual([{...people[0], positionId: 'driver'}]);
  expect(await readStoredRecords(platform, 'evaluations')).toEqual(evaluations);
});

it('adds a namesake whom the user keeps apart', async () => {
  const platform = await pickImportFile('Name,Position\nAna Ribeiro,Cook', {
    people: [buildPerson({positionId: 'cook'})],
  });
  await pressButton('Review');
  await pressCheckbox('Ana Ribeiro: same person');
  await confirmImport('Import 1 person');
  expect(await readStoredRecords(platform, 'people')).toHaveLength(2);
});

it('reports success only once a failed write has been stored', async () => {
  const {storage} = await pickFixture('clean.csv');
  storage.setWritesFailing(true);
  await pressButton('Import 3 people');
  await screen.findByText(/not saved yet/);
  expect(screen.getByRole('progressbar', {name: 'Importing…'})).toBeOnTheScreen();
  storage.setWritesFailing(false);
  await pressButton('Retry');
  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
});

describe('pasted names', () => {
  async function pasteNames(text) {
    await openFileAction('Import');
    await pressButton('Paste names');
    await enterText('Names, one per line', text);
  }

  it('appear in the People list', async () => {
    await pasteNames('Priya Nair\nKim, Grace');
    await pressButton('Continue');
    await pressButton('Position for 2 people: Choose');
    await chooseOption('Cashier');
    await confirmImport('Import 2 people');
    await pressButton('View people');
    expect(await screen.findByText('Grace Kim')).toBeOnTheScreen();
  });

  it('are not discarded without asking', async () => {
    await pasteNames('Priya Nair');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
