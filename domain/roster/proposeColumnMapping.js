import {groupBy} from '../collections.js';
import {findHeading} from './headings.js';

/** A person's name is these fields joined in this order. `name` is the whole name or the first name. */
export const NAME_FIELDS = ['name', 'middleName', 'lastName', 'secondLastName'];
export const ROSTER_FIELDS = [
  'name',
  'lastName',
  'positionTitle',
  'externalId',
  'team',
  'status',
  'kind',
  'middleName',
  'secondLastName',
];

/** Returns, by field, the indexes of the `columns` whose heading has the best rank. */
function findBestColumnIndexes(columns) {
  const knownColumns = columns
    .map(({index, heading}) => ({index, ...findHeading(heading)}))
    .filter(({field}) => field !== undefined);
  const indexesByField = {};
  for (const [field, fieldColumns] of groupBy(knownColumns, column => column.field)) {
    const bestRank = Math.min(...fieldColumns.map(({rank}) => rank));
    indexesByField[field] = fieldColumns.filter(({rank}) => rank === bestRank).map(({index}) => index);
  }
  return indexesByField;
}

function chooseNameColumns({wholeName, name, firstName, middleName, lastName, secondLastName}) {
  if (!wholeName && lastName) {
    return {name: firstName ?? name, middleName, lastName, secondLastName};
  }
  return {name: wholeName ?? name ?? firstName, middleName: [], lastName: [], secondLastName: []};
}

/**
 * Returns `columnMapping`, a column index or null for each of ROSTER_FIELDS, and `ambiguousFields`, for which
 * several columns fit equally well.
 */
export function proposeColumnMapping(columns) {
  const bestIndexes = findBestColumnIndexes(columns);
  const indexesByField =
    columns.length === 1 ? {name: [columns[0].index]} : {...bestIndexes, ...chooseNameColumns(bestIndexes)};
  return {
    columnMapping: Object.fromEntries(
      ROSTER_FIELDS.map(field => [
        field,
        indexesByField[field]?.length === 1 ? indexesByField[field][0] : null,
      ]),
    ),
    ambiguousFields: ROSTER_FIELDS.filter(field => indexesByField[field]?.length > 1),
  };
}
