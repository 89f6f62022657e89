import {v4 as generateUuid} from 'uuid';

export function createId() {
  return generateUuid();
}
