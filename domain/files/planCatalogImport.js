import {translateFacets, translatePositions} from '../catalog/translateRecords.js';
import {indexById} from '../collections.js';
import {LANGUAGES} from '../languages.js';
import {MAX_FACET_NAME_LENGTH, MAX_POSITION_TITLE_LENGTH} from '../limits.js';
import {createUniqueName, getNameKey} from '../names.js';
import {getLiveRecords} from '../records.js';
import {createImportedRecord} from './importedRecords.js';
import {matchRecords} from './matchRecords.js';

const COLLISION_LABELS = {en: 'imported', pt: 'importado', es: 'importado'};

const FACET_CATALOG = {
  translateRecords: translateFacets,
  getName: facet => facet.name,
  renameRecord: (facet, name) => ({...facet, name}),
  maxLength: MAX_FACET_NAME_LENGTH,
};

const POSITION_CATALOG = {
  translateRecords: translatePositions,
  getName: position => position.title,
  renameRecord: (position, title) => ({...position, title, seeded: false}),
  maxLength: MAX_POSITION_TITLE_LENGTH,
};

/** Seeded records have a name in each language, so names are compared in each, the app's `language` first. */
function matchCatalog(fileRecordsById, localRecordsById, language, {translateRecords, getName}) {
  function createKeyGetter(recordsById, nameLanguage) {
    const translatedRecords = translateRecords(recordsById, nameLanguage);
    return record => (record.deleted ? null : getNameKey(getName(translatedRecords[record.id])));
  }
  const nameRules = [...new Set([language, ...LANGUAGES])].map(nameLanguage => ({
    getKey: createKeyGetter(fileRecordsById, nameLanguage),
    getLocalKey: createKeyGetter(localRecordsById, nameLanguage),
  }));
  const rules = [{getKey: record => record.id}, ...nameRules];
  return matchRecords(Object.values(fileRecordsById), getLiveRecords(localRecordsById), rules);
}

function planCatalogImport(fileRecords, localRecordsById, language, catalog) {
  const {translateRecords, getName, renameRecord, maxLength} = catalog;
  const fileRecordsById = indexById(fileRecords);
  const matches = matchCatalog(fileRecordsById, localRecordsById, language, catalog);
  const translatedFileRecords = translateRecords(fileRecordsById, language);
  const usedNameKeys = new Set(
    getLiveRecords(translateRecords(localRecordsById, language)).map(record => getNameKey(getName(record))),
  );

  // The name of an unmatched record is in use if the local record with that name matched another one by id.
  function ensureUniqueName(record) {
    const name = getName(translatedFileRecords[record.id]);
    const uniqueName = usedNameKeys.has(getNameKey(name))
      ? createUniqueName({name, label: COLLISION_LABELS[language], maxLength, usedNameKeys})
      : name;
    usedNameKeys.add(getNameKey(uniqueName));
    return uniqueName === name ? record : renameRecord(record, uniqueName);
  }

  const addedRecords = fileRecords
    .filter(record => !matches.has(record.id) && !(record.deleted && record.id in localRecordsById))
    .map(record => createImportedRecord(record, localRecordsById[record.id]))
    .map(record => (record.deleted ? record : ensureUniqueName(record)));
  return {addedRecords, getLocalId: fileId => matches.get(fileId)?.localId ?? fileId};
}

/** Returns the `addedRecords`, and `getLocalId(fileId)` for the references to facets. */
export function planFacetImport(fileFacets, {facets, language}) {
  return planCatalogImport(fileFacets, facets, language, FACET_CATALOG);
}

/** Returns the `addedRecords`, and `getLocalId(fileId)` for the references to positions. */
export function planPositionImport(filePositions, {positions, language}) {
  return planCatalogImport(filePositions, positions, language, POSITION_CATALOG);
}
