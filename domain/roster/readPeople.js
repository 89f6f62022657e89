import * as limits from '../limits.js';
import {normalizeName} from '../names.js';
import {isFilled, isInactiveStatus, isTotalLabel, parseKind, putFirstNameFirst} from './cellValues.js';
import {isNameHeading} from './headings.js';
import {NAME_FIELDS} from './proposeColumnMapping.js';

const MAX_LENGTHS = Object.entries({
  name: limits.MAX_PERSON_NAME_LENGTH,
  positionTitle: limits.MAX_POSITION_TITLE_LENGTH,
  externalId: limits.MAX_EXTERNAL_ID_LENGTH,
  team: limits.MAX_TEAM_LENGTH,
});

const MISSING_VALUE_PATTERN = /^([-–—_=*`?.]+|#?n\/[ad]|null|#(ref|value)!)$/i;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060]/g;
const LIST_MARKER_PATTERN = /^(\d+[.)]|[-–•*]) /;
// Exporters that treat employee numbers as decimals write 101 as 101.0.
const WHOLE_DECIMAL_PATTERN = /^(\d+)[.,]00?$/;

function readCell(cells, columnIndex) {
  if (columnIndex === null) {
    return '';
  }
  const text = normalizeName((cells[columnIndex] ?? '').replace(INVISIBLE_CHARACTERS, ''));
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

function readName(cells, columnMapping) {
  const parts = NAME_FIELDS.map(field => readCell(cells, columnMapping[field])).filter(isFilled);
  return parts.length === 1 ? putFirstNameFirst(parts[0].replace(LIST_MARKER_PATTERN, '')) : parts.join(' ');
}

function readPerson({rowNumber, cells}, {columnMapping, defaultKind}) {
  const statedKind = parseKind(readCell(cells, columnMapping.kind));
  return {
    rowNumber,
    name: readName(cells, columnMapping),
    positionTitle: readCell(cells, columnMapping.positionTitle) || null,
    kind: statedKind ?? defaultKind,
    isKindStated: statedKind !== null,
    externalId: readCell(cells, columnMapping.externalId).replace(WHOLE_DECIMAL_PATTERN, '$1') || null,
    team: readCell(cells, columnMapping.team) || null,
  };
}

/** Returns `{reason, ...details}` if the row cannot be imported whatever the other rows hold, else null. */
function findRowProblem(person, cells, {columnMapping, maxCellCount, includesInactive}) {
  if (cells.slice(maxCellCount).some(isFilled)) {
    return {reason: 'extraCells'};
  }
  if (person.name === '') {
    return {reason: 'noName'};
  }
  if (isTotalLabel(person.name) || isNameHeading(cells[columnMapping.name] ?? '')) {
    return {reason: 'notPerson'};
  }
  const exceededLimit = MAX_LENGTHS.find(([field, maxLength]) => person[field]?.length > maxLength);
  if (exceededLimit) {
    return {reason: 'tooLong', field: exceededLimit[0], maxLength: exceededLimit[1]};
  }
  if (!includesInactive && isInactiveStatus(readCell(cells, columnMapping.status))) {
    return {reason: 'inactive'};
  }
  return null;
}

function getIdentityKey({externalId, name, positionTitle, team, kind}) {
  return (externalId ?? [name, positionTitle, team, kind].join('\n')).toLowerCase();
}

function findDuplicateProblem(person, earlierPerson) {
  if (!earlierPerson) {
    return null;
  }
  const hasSameName = earlierPerson.name.toLowerCase() === person.name.toLowerCase();
  return {reason: hasSameName ? 'duplicate' : 'duplicateExternalId', firstRowNumber: earlierPerson.rowNumber};
}

/** Puts each of `dataRows` in either `people` or `skippedRows`. */
export function readPeople(dataRows, options) {
  const peopleByIdentity = new Map();
  const skippedRows = [];
  for (const row of dataRows) {
    const person = readPerson(row, options);
    const identityKey = getIdentityKey(person);
    const problem =
      findRowProblem(person, row.cells, options) ??
      findDuplicateProblem(person, peopleByIdentity.get(identityKey));
    if (problem) {
      skippedRows.push({rowNumber: row.rowNumber, name: person.name, ...problem});
    } else {
      peopleByIdentity.set(identityKey, person);
    }
  }
  return {people: [...peopleByIdentity.values()], skippedRows};
}
