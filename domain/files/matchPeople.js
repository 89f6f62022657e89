import {getSearchKey} from '../names.js';
import {getLiveRecords} from '../records.js';
import {matchRecords} from './matchRecords.js';

/** Ignores accents and the form of apostrophes, which differ between HR systems and phone keyboards. */
function getPersonNameKey(name) {
  return getSearchKey(name).replace(/[’`´]/g, "'");
}

/** People with different employee numbers never match by name, so one side of each rule has none. */
function createNameRules(fieldNames) {
  function getKey(person) {
    return fieldNames.map(fieldName => person[fieldName]).join('\n');
  }
  function getKeyIfUnnumbered(person) {
    return person.externalIdKey === null ? getKey(person) : null;
  }
  return [
    {basis: 'name', getKey, getLocalKey: getKeyIfUnnumbered},
    {basis: 'name', getKey: getKeyIfUnnumbered, getLocalKey: getKey},
  ];
}

const RULES = [
  {isCertain: true, getKey: person => person.id},
  {isCertain: true, getKey: person => person.previousLocalId ?? null, getLocalKey: person => person.id},
  {isCertain: true, getKey: ({externalIdKey, nameKey}) => externalIdKey && `${externalIdKey}\n${nameKey}`},
  {basis: 'externalId', getKey: person => person.externalIdKey},
  // Among namesakes in one position, the closest are paired first.
  ...createNameRules(['nameKey', 'positionId', 'teamKey', 'kind']),
  ...createNameRules(['nameKey', 'positionId', 'teamKey']),
  ...createNameRules(['nameKey', 'positionId', 'kind']),
  ...createNameRules(['nameKey', 'positionId']),
];

function getMatchKeys({id, previousLocalId, name, positionId, kind, externalId, team}) {
  const externalIdKey = externalId?.toLowerCase() || null;
  return {
    id,
    previousLocalId,
    positionId,
    kind,
    externalIdKey,
    nameKey: getPersonNameKey(name),
    teamKey: team?.toLowerCase(),
  };
}

function getFirstNameKey(person) {
  return getPersonNameKey(person.name).split(' ')[0];
}

/**
 * Matches `filePeople`, whose `positionId` is a local one, with the live people of `peopleById`. Returns
 * `localIds`, a Map from file id to local id, and the `uncertainMatches` that `samePersonChoices` (booleans by file
 * id) can overrule. An uncertain match is accepted by default unless the first names differ, because two lists can
 * give one employee number to different people.
 */
export function matchPeople(filePeople, peopleById, samePersonChoices) {
  const matches = matchRecords(
    filePeople.map(getMatchKeys),
    getLiveRecords(peopleById).map(getMatchKeys),
    RULES,
  );
  const localIds = new Map();
  const uncertainMatches = [];
  for (const filePerson of filePeople.filter(({id}) => matches.has(id))) {
    const {localId, rule} = matches.get(filePerson.id);
    const localPerson = peopleById[localId];
    const isSamePerson =
      rule.isCertain ||
      (samePersonChoices[filePerson.id] ?? getFirstNameKey(filePerson) === getFirstNameKey(localPerson));
    if (!rule.isCertain) {
      uncertainMatches.push({filePerson, localPerson, basis: rule.basis, isSamePerson});
    }
    if (isSamePerson) {
      localIds.set(filePerson.id, localId);
    }
  }
  return {localIds, uncertainMatches};
}
