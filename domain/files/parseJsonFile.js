import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {MAX_JSON_FILE_BYTES} from '../limits.js';
import {isLive} from '../records.js';
import {createValidator} from '../schemas/createValidator.js';
import {FileError} from './FileError.js';
import {assertByteCount} from './fileLimits.js';
import {envelopeSchema, JSON_FILE_TYPES, JSON_FORMAT_VERSION} from './jsonFormat.js';
import {validateFileRecords} from './validateFileRecords.js';

const findEnvelopeError = createValidator(envelopeSchema);

function decodeUnicode(bytes) {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {fatal: true}).decode(bytes);
  } catch (error) {
    throw new FileError('notUnicode', `bytes are not UTF-8 or UTF-16: ${error.message}`);
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FileError('malformedJson', `text is not JSON: ${error.message}`);
  }
}

function validateEnvelope(file) {
  if (Number.isInteger(file?.formatVersion) && file.formatVersion > JSON_FORMAT_VERSION) {
    const message = `formatVersion must be at most ${JSON_FORMAT_VERSION}, received ${file.formatVersion}`;
    throw new FileError('newerFormat', message);
  }
  if (!JSON_FILE_TYPES.includes(file?.fileType)) {
    throw new FileError('foreignJson', `fileType must be one of ${JSON_FILE_TYPES.join(', ')}`);
  }
  const error = findEnvelopeError(file);
  if (error) {
    throw new FileError('invalidRecord', `file${error.instancePath} ${error.message}`);
  }
}

function undeleteRecords(records, ids) {
  const idSet = new Set(ids);
  return records.map(record => (idSet.has(record.id) ? {...record, deleted: false} : record));
}

/** A phone that stopped partway through storing a pull can hold a deleted position or facet that is still in use. */
function undeleteRecordsInUse(file) {
  const positions = undeleteRecords(
    file.positions,
    file.people.filter(isLive).map(person => person.positionId),
  );
  const profileEntries = positions.filter(isLive).flatMap(position => position.profile);
  return {
    ...file,
    positions,
    facets: undeleteRecords(
      file.facets,
      profileEntries.map(entry => entry.facetId),
    ),
  };
}

/** Resolves to the validated export or backup in `bytes`, or rejects with a FileError. */
export async function parseJsonFile(bytes, reportProgress) {
  assertByteCount(bytes.length, MAX_JSON_FILE_BYTES);
  const file = parseJson(decodeUnicode(bytes));
  validateEnvelope(file);
  await validateFileRecords(file, reportProgress);
  return undeleteRecordsInUse(file);
}
