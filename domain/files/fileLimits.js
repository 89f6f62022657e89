import {BYTES_PER_MEGABYTE, MAX_PERSON_COUNT} from '../limits.js';
import {FileError} from './FileError.js';

export function assertByteCount(byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw new FileError('tooLarge', `byteCount must be at most ${maxByteCount}, received ${byteCount}`, {
      limit: maxByteCount / BYTES_PER_MEGABYTE,
    });
  }
}

export function assertPersonCount(personCount) {
  if (personCount > MAX_PERSON_COUNT) {
    const message = `personCount must be at most ${MAX_PERSON_COUNT}, received ${personCount}`;
    throw new FileError('tooManyPeople', message, {limit: MAX_PERSON_COUNT});
  }
}
