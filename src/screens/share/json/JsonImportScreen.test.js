import {buildBackupFile, buildExportFile} from '@facetwise/domain/files/testing/builders.js';
import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {
  confirmImport,
  pickImportFile,
  pressRadio,
  readStoredRecords,
} from '../../../testing/files/fileActions';
import {pressCheckbox, pressTab} from '../../../testing/userActions';

const RECORDS = {positions: [buildPosition()], people: [buildPerson()], evaluations: [buildEvaluation()]};
const EXPORT_TEXT = JSON.stringify(buildExportFile(RECORDS));

it("stores a colleague's evaluation under their name", async () => {
  const platform = await pickImportFile(EXPORT_TEXT);
  await screen.findByText('Export from Grace Kim');
  await confirmImport('Import');
  expect(await readStoredRecords(platform, 'evaluations')).toEqual([
    buildEvaluation({evaluatorName: 'Grace Kim'}),
  ]);
});

it('says so when the phone already has everything in the file', async () => {
  await pickImportFile(EXPORT_TEXT, RECORDS);
  expect(await screen.findByText('There is nothing new to import.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
});

it("replaces a differing profile when the user chooses the file's", async () => {
  const position = buildPosition({id: 'mine', profile: [{facetId: 'teamwork', weight: 3}]});
  const platform = await pickImportFile(EXPORT_TEXT, {positions: [position]});
  await pressTab('Profiles');
  await screen.findByLabelText('Teamwork: mine 3, file 8');
  await pressRadio('Use the file’s profile');
  await confirmImport('Import');
  const positions = await readStoredRecords(platform, 'positions');
  expect(positions.find(({id}) => id === 'mine').profile).toEqual(buildPosition().profile);
});

it('gives the evaluation to a new person when the user keeps namesakes apart', async () => {
  const platform = await pickImportFile(EXPORT_TEXT, {
    positions: [buildPosition()],
    people: [buildPerson({id: 'mine'})],
  });
  await pressTab('Matches');
  await pressCheckbox('Ana Ribeiro: same person');
  await confirmImport('Import');
  expect(await readStoredRecords(platform, 'evaluations')).toMatchObject([{personId: 'person-1'}]);
});

it('asks whose backup it is when the names differ', async () => {
  const platform = await pickImportFile(JSON.stringify(buildBackupFile(RECORDS)), {
    settings: {userName: 'Omar Haddad'},
  });
  await screen.findByText('Choose whose backup this is.');
  await pressRadio(/^A colleague’s/);
  await confirmImport('Import');
  expect(await readStoredRecords(platform, 'evaluations')).toMatchObject([{evaluatorName: 'Grace Kim'}]);
});
