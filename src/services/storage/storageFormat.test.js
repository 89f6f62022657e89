// The fixture is what a phone holds under format 1. It must never change: every later release has to open it whole.
import {createFakeStorage} from '../../testing/createFakeStorage';
import {launchStore} from '../../testing/storageTesting';
import storedValues from './fixtures/storage-format-1.json';

let state;

beforeAll(async () => {
  const entries = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  state = (await launchStore(createFakeStorage(Object.fromEntries(entries)))).getState();
});

it('format 1 has no unreadable record', () => {
  expect(state.storageStatus.unreadableRecordCount).toBe(0);
});

it.each(Object.entries(storedValues).filter(([key, value]) => key !== 'formatVersion' && value !== null))(
  'format 1 keeps every field of %s',
  (key, expectedValue) => {
    expect(state).toHaveProperty(key.split('/'), expect.objectContaining(expectedValue));
  },
);

it('a record that format 1 removed stays removed', () => {
  expect(state.evaluations).not.toHaveProperty('removed');
});
