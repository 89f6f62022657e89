import {getSearchKey} from '../names.js';
import {getLiveRecords} from '../records.js';
import {matchRecords} from './matchRecords.js';

/** Ignores accents and the form of apostrophes, which differ between HR systems and phone keyboards. */
function getPersonNameKey(name) {
  return getSearchKey(name).replace(/[’`´]/g, "'");
}

function getMatchKeys({id, previousLocalId, name, positionId, kind, isKindStated = true, externalId, team}) {
  const nameKey = getPersonNameKey(name);
  return {
    id,
    previousLocalId,
    positionId,
    kind: isKindStated ? kind : null,
    name: nameKey,
    firstName: nameKey.split(' ')[0],
    externalId: externalId?.toLowerCase() || null,
    team: team?.toLowerCase() ?? null,
    teamOrBlank: team?.toLowerCase() ?? '',
  };
}

/** Returns null, which matches nothing, if one of the keys is null. */
function joinKeys(person, keyNames) {
  const keys = keyNames.map(keyName => person[keyName]);
  return keys.includes(null) ? null : keys.join('\n');
}

function createExternalIdRule(keyNames) {
  return {basis: 'externalId', getKey: person => joinKeys(person, ['externalId', ...keyNames])};
}

/** People with different employee numbers never match by name, so one side of each rule has none. */
function createNameRules(keyNames) {
  function getKey(person) {
    return joinKeys(person, ['name', 'positionId', ...keyNames]);
  }
  function getKeyIfUnnumbered(person) {
    return person.externalId === null ? getKey(person) : null;
  }
  return [
    {basis: 'name', getKey, getLocalKey: getKeyIfUnnumbered},
    {basis: 'name', getKey: getKeyIfUnnumbered, getLocalKey: getKey},
  ];
}

const RULES = [
  {getKey: person => person.id, isCertain: true},
  {getKey: person => person.previousLocalId ?? null, getLocalKey: person => person.id, isCertain: true},
  {...createExternalIdRule(['name']), isCertain: true},
  createExternalIdRule(['firstName']),
  // Among namesakes in one position, the closest are paired first.
  ...createNameRules(['teamOrBlank', 'kind']),
  ...createNameRules(['team']),
  ...createNameRules(['kind']),
  ...createNameRules(['teamOrBlank']),
  ...createNameRules([]),
  // Two lists can give one employee number to different people.
  {...createExternalIdRule([]), isUnlikely: true},
];

/**
 * Matches `filePeople`, whose `positionId` is a local one, with the live people of `peopleById`. Returns
 * `localIds`, a Map from file id to local id, and the `uncertainMatches` that `samePersonChoices` (booleans by file
 * id) can overrule. By default an uncertain match is accepted, unless its rule is unlikely.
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
    const isSamePerson = rule.isCertain || (samePersonChoices[filePerson.id] ?? !rule.isUnlikely);
    if (!rule.isCertain) {
      uncertainMatches.push({filePerson, localPerson, basis: rule.basis, isSamePerson});
    }
    if (isSamePerson) {
      localIds.set(filePerson.id, localId);
    }
  }
  return {localIds, uncertainMatches};
}
