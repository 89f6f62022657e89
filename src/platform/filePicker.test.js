import {keepLocalCopy, pick} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import {filePicker} from './filePicker';

jest.mock('react-native-fs', () => require('../testing/fakeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {allFiles: '*/*'},
}));

const MAX_BYTE_COUNT = 10;

function setPickedFile({content, reportedByteCount = content.length}) {
  pick.mockResolvedValue([{uri: 'content://documents/1', name: 'Equipe #2.csv', size: reportedByteCount}]);
  keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
    RNFS.bytesByPath.set(`/app/cache/copy 1/${fileName}`, Buffer.from(content));
    return [{status: 'success', localUri: `file:///app/cache/copy%201/${fileName}`}];
  });
}

function pickFile() {
  return filePicker.pickFile({maxByteCount: MAX_BYTE_COUNT});
}

beforeEach(() => {
  jest.clearAllMocks();
  RNFS.bytesByPath.clear();
});

it('returns the name and the bytes of the picked file', async () => {
  setPickedFile({content: 'abc'});

  expect(await pickFile()).toEqual({name: 'Equipe #2.csv', byteCount: 3, bytes: Uint8Array.of(97, 98, 99)});
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValue(Object.assign(new Error('cancelled'), {code: 'OPERATION_CANCELED'}));

  expect(await pickFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  pick.mockRejectedValue(Object.assign(new Error('no presenter'), {code: 'NULL_PRESENTER'}));

  await expect(pickFile()).rejects.toThrow('no presenter');
});

it('rejects when keepLocalCopy resolves with an error status', async () => {
  setPickedFile({content: 'abc'});
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'disk full'}]);

  await expect(pickFile()).rejects.toThrow('disk full');
});

it('reads a file of exactly maxByteCount', async () => {
  setPickedFile({content: 'x'.repeat(MAX_BYTE_COUNT)});

  expect((await pickFile()).bytes).toHaveLength(MAX_BYTE_COUNT);
});

it('does not copy a file whose reported size is over maxByteCount', async () => {
  setPickedFile({content: 'x'.repeat(MAX_BYTE_COUNT + 1)});

  expect(await pickFile()).toMatchObject({byteCount: MAX_BYTE_COUNT + 1, bytes: null});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('applies maxByteCount when the provider reports no size', async () => {
  setPickedFile({content: 'x'.repeat(MAX_BYTE_COUNT + 1), reportedByteCount: null});

  expect(await pickFile()).toMatchObject({byteCount: MAX_BYTE_COUNT + 1, bytes: null});
});

it('returns zero bytes for an empty file, which Android cannot copy', async () => {
  setPickedFile({content: ''});
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data was copied'}]);

  expect((await pickFile()).bytes).toHaveLength(0);
});

it('deletes the copy after reading it', async () => {
  setPickedFile({content: 'abc'});

  await pickFile();

  expect(RNFS.bytesByPath.size).toBe(0);
});

it('deletes the copy after a failed read', async () => {
  setPickedFile({content: 'abc'});
  RNFS.read.mockRejectedValueOnce(new Error('read failed'));

  await expect(pickFile()).rejects.toThrow('read failed');
  expect(RNFS.bytesByPath.size).toBe(0);
});
