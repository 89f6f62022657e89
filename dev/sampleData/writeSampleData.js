import {initializeStorage} from '../../src/services/storage/initializeStorage';
import {createSampleState} from './createSampleState';

export function writeSampleData(storage) {
  return initializeStorage(storage, createSampleState());
}
