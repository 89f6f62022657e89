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
  {basis: 'id', getKey: person => person.id},
  {basis: 'id', getKey: person => person.previousLocalId ?? null, getLocalKey: person => person.id},
  {
    basis: 'externalId',
    getKey: ({externalIdKey, nameKey}) => externalIdKey && `${externalIdKey}\n${nameKey}`,
  },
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
 * id) can overrule. A match by name is accepted by default. A match by employee number with another first name is
 * not, because two lists can number different people alike.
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
    const {
      localId,
      rule: {basis},
    } = matches.get(filePerson.id);
    const localPerson = peopleById[localId];
    const isCertain =
      basis === 'id' ||
      (basis === 'externalId' && getFirstNameKey(filePerson) === getFirstNameKey(localPerson));
    const isSamePerson = isCertain || (samePersonChoices[filePerson.id] ?? basis === 'name');
    if (!isCertain) {
      uncertainMatches.push({filePerson, localPerson, basis, isSamePerson});
    }
    if (isSamePerson) {
      localIds.set(filePerson.id, localId);
    }
  }
  return {localIds, uncertainMatches};
}
