import RNFS from 'react-native-fs';
import {CHUNK_BYTE_COUNT, readFileBytes, writeTextFile} from './fileSystem';

jest.mock('react-native-fs', () => require('../testing/fakeFileSystem'));

const PATH = '/app/cache/file';

beforeEach(() => {
  jest.clearAllMocks();
  RNFS.bytesByPath.clear();
});

describe('writeTextFile', () => {
  it('writes the text chunks in order as UTF-8, byte order mark included', async () => {
    await writeTextFile(PATH, ['\uFEFFname\n', 'João\n']);

    expect(RNFS.bytesByPath.get(PATH)).toEqual(Buffer.from('\uFEFFname\nJoão\n'));
  });

  it('splits a large text over several native calls', async () => {
    await writeTextFile(PATH, ['x'.repeat(2 * CHUNK_BYTE_COUNT + 1)]);

    expect(RNFS.appendFile).toHaveBeenCalledTimes(3);
  });

  it('preserves a character that spans a chunk boundary', async () => {
    await writeTextFile(PATH, [`${'x'.repeat(CHUNK_BYTE_COUNT - 1)}😀`]);

    expect(RNFS.bytesByPath.get(PATH).toString('utf8', CHUNK_BYTE_COUNT - 2)).toBe('x😀');
  });

  it('writes a lone surrogate as the replacement character', async () => {
    await writeTextFile(PATH, ['truncated \uD83D']);

    expect(RNFS.bytesByPath.get(PATH).toString()).toBe('truncated \uFFFD');
  });
});

describe('readFileBytes', () => {
  const largeContent = Buffer.alloc(2 * CHUNK_BYTE_COUNT + 5, Buffer.from([0, 255, 128, 7, 233]));

  it('returns every byte of a file of several chunks', async () => {
    RNFS.bytesByPath.set(PATH, largeContent);

    expect(largeContent.equals(await readFileBytes(PATH, largeContent.length))).toBe(true);
  });

  it('requests at most one chunk per native call', async () => {
    RNFS.bytesByPath.set(PATH, largeContent);

    await readFileBytes(PATH, largeContent.length);

    expect(RNFS.read.mock.calls.map(([, length]) => length)).toEqual([CHUNK_BYTE_COUNT, CHUNK_BYTE_COUNT, 5]);
  });

  it('rejects when the file is shorter than byteCount', async () => {
    RNFS.bytesByPath.set(PATH, Buffer.from('abc'));

    await expect(readFileBytes(PATH, 10)).rejects.toThrow('ended at offset 3');
  });
});
