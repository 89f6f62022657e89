import {buildExportFile} from '@facetwise/domain/files/testing/builders.js';
import {MAX_JSON_FILE_BYTES, MAX_PERSON_COUNT, MAX_ROSTER_FILE_BYTES} from '@facetwise/domain/limits.js';
import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {openFileAction} from '../../../testing/files/fileActions';
import {pressButton} from '../../../testing/userActions';

const FILE = buildExportFile({positions: [buildPosition()], people: [buildPerson()]});

it.each([
  ['a photo', {content: Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10)}, /looks like a photo/],
  ['an empty file', {content: ''}, /is empty/],
  ['a header with no rows', {content: 'Name,Position\n'}, /headings but no people/],
  ['an unclosed quote', {content: 'Name\nAna\n"Omar'}, /Row 3 has a quotation mark/],
  ['truncated JSON', {content: JSON.stringify(FILE).slice(0, 200)}, /incomplete or damaged/],
  ['a newer formatVersion', {content: JSON.stringify({...FILE, formatVersion: 2})}, /Update the app/],
  [
    'an edited score',
    {content: JSON.stringify({...FILE, evaluations: [buildEvaluation({score: 99})]})},
    /score does not match/,
  ],
  ['a roster past the size limit', {content: new Uint8Array(MAX_ROSTER_FILE_BYTES + 1)}, /limit of 10 MB/],
  ['a file past the JSON size limit', {content: '', byteCount: MAX_JSON_FILE_BYTES + 1}, /limit of 100 MB/],
  [
    'a roster past the person limit',
    {content: 'Ana\n'.repeat(2 * MAX_PERSON_COUNT)},
    /limit of 20,000 people/,
  ],
])('refuses %s, names the cause and writes nothing', async (_description, file, expectedMessage) => {
  const {filePicker, storage} = await openFileAction('Import');
  const expectedEntries = storage.getEntries();
  filePicker.setNextFile({name: 'attachment', ...file});
  await pressButton('Choose a file');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(storage.getEntries()).toEqual(expectedEntries);
});

it('reports a file that the picker cannot read', async () => {
  const {filePicker} = await openFileAction('Import');
  filePicker.pickFile.mockRejectedValueOnce(new Error('copy failed'));
  await pressButton('Choose a file');
  expect(await screen.findByText(/could not be opened/)).toBeOnTheScreen();
});

it('shows no error when the picker is cancelled', async () => {
  await openFileAction('Import');
  await pressButton('Choose a file');
  await screen.findByText('Files you can import');
  expect(screen.queryByText('Nothing was imported')).not.toBeOnTheScreen();
});
