import {writeSampleData} from '../../sampleData/writeSampleData';
import {createStorage, createTokenStorage} from './platform/storage';

export async function hasPhoneData(phoneName) {
  const keys = await createStorage(phoneName).getAllKeys();
  return keys.length > 0;
}

export async function clearPhoneData(phoneName) {
  await createStorage(phoneName).clear();
  await createTokenStorage(phoneName).clearToken();
}

export async function loadSampleData(phoneName) {
  await clearPhoneData(phoneName);
  await writeSampleData(createStorage(phoneName));
}
