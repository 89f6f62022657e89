import {createFakeStorage, MAX_KEY_COUNT, MAX_ROW_BYTE_COUNT} from './createFakeStorage';

it('getMany returns null for a missing key', async () => {
  const storage = createFakeStorage({stored: 'value'});

  expect(await storage.getMany(['stored', 'missing'])).toEqual({stored: 'value', missing: null});
});

it('rejects a call with more keys than SQLite binds', async () => {
  const keys = Array.from({length: MAX_KEY_COUNT + 1}, (_, index) => `key${index}`);

  await expect(createFakeStorage().getMany(keys)).rejects.toThrow('received 1000');
});

it('rejects a read of a row over the size limit', async () => {
  const storage = createFakeStorage();
  await storage.setMany({large: 'x'.repeat(MAX_ROW_BYTE_COUNT + 1)});

  await expect(storage.getMany(['large'])).rejects.toThrow('over the read limit');
});

it('a failed write stores nothing', async () => {
  const storage = createFakeStorage();
  storage.setWritesFailing(true);

  await expect(storage.setMany({key: 'value'})).rejects.toThrow('write failure');
  expect(storage.getEntries()).toEqual({});
});
