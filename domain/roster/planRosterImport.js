import {translatePositions} from '../catalog/translateRecords.js';
import {createUpdatedRecord, exceedsPersonLimit} from '../files/importedRecords.js';
import {matchPeople} from '../files/matchPeople.js';
import {LANGUAGES} from '../languages.js';
import {getNameKey} from '../names.js';
import {createPerson, createPosition, getLiveRecords, isLive} from '../records.js';

/** A seeded position is found by its title in any language. A title in the app's `language` takes precedence. */
function indexPositionIdsByTitle({positions, language}) {
  return new Map(
    [...LANGUAGES, language]
      .flatMap(titleLanguage => getLiveRecords(translatePositions(positions, titleLanguage)))
      .map(({id, title}) => [getNameKey(title), id]),
  );
}

/** Gives each of `rosterPeople` an `id` and a `positionId`, and creates a position for each unknown title. */
function assignIds(rosterPeople, phone, {importId, timestamp, defaultPositionId}) {
  const positionIds = indexPositionIdsByTitle(phone);
  const newPositions = [];
  // A pull can delete the chosen position while the preview is open.
  const liveDefaultId = isLive(phone.positions[defaultPositionId]) ? defaultPositionId : null;

  function resolvePositionId({positionTitle, rowNumber}) {
    const titleKey = getNameKey(positionTitle);
    if (!positionIds.has(titleKey)) {
      const id = `${importId}-position-${rowNumber}`;
      newPositions.push(createPosition({id, title: positionTitle, updatedAt: timestamp}));
      positionIds.set(titleKey, id);
    }
    return positionIds.get(titleKey);
  }

  const filePeople = rosterPeople.map(person => ({
    ...person,
    id: `${importId}-person-${person.rowNumber}`,
    positionId: person.positionTitle === null ? liveDefaultId : resolvePositionId(person),
  }));
  return {filePeople, newPositions};
}

function isDifferentText(fileText, localText) {
  return fileText !== null && fileText.toLowerCase() !== localText?.toLowerCase();
}

/** Only what the row states changes a person: neither a blank cell nor a default does. */
function findChanges({name, positionTitle, positionId, kind, isKindStated, externalId, team}, localPerson) {
  return {
    ...(externalId !== null && isDifferentText(name, localPerson.name) && {name}),
    ...(positionTitle !== null && positionId !== localPerson.positionId && {positionId}),
    ...(isKindStated && kind !== localPerson.kind && {kind}),
    ...(isDifferentText(externalId, localPerson.externalId) && {externalId}),
    ...(isDifferentText(team, localPerson.team) && {team}),
  };
}

function planNewPerson({id, name, kind, positionId, externalId, team}, {skipsUnassigned}) {
  if (positionId === null) {
    return {outcome: skipsUnassigned ? 'skipped' : 'unassigned', reason: 'noPosition'};
  }
  return {outcome: 'added', person: createPerson({id, name, kind, positionId, externalId, team})};
}

function planKnownPerson(filePerson, localPerson, phone) {
  const changes = findChanges(filePerson, localPerson);
  if (Object.keys(changes).length === 0) {
    return {outcome: 'unchanged', person: localPerson};
  }
  return phone.canEditRecord(localPerson)
    ? {outcome: 'updated', person: createUpdatedRecord(localPerson, changes), previousPerson: localPerson}
    : {outcome: 'skipped', reason: 'standard'};
}

/**
 * Returns what importing a parsed `roster` would do: the records to store, in `changes`, and `rows`, each with the
 * `outcome` added, updated, unchanged, skipped or unassigned (it has no position yet). `phone` is as for
 * planJsonImport. `options` holds `importId`, which prefixes new ids, `timestamp`, and the user's
 * `defaultPositionId`, `skipsUnassigned` and `samePersonChoices`.
 */
export function planRosterImport(roster, phone, options) {
  const {filePeople, newPositions} = assignIds(roster.people, phone, options);
  const {localIds, uncertainMatches} = matchPeople(filePeople, phone.people, options.samePersonChoices ?? {});
  const personRows = filePeople.map(filePerson => {
    const {id, rowNumber, name} = filePerson;
    const result = localIds.has(id)
      ? planKnownPerson(filePerson, phone.people[localIds.get(id)], phone)
      : planNewPerson(filePerson, options);
    return {rowNumber, name, ...result};
  });

  const people = personRows
    .filter(({outcome}) => ['added', 'updated'].includes(outcome))
    .map(row => row.person);
  const usedPositionIds = new Set(people.map(person => person.positionId));
  const positions = newPositions.filter(position => usedPositionIds.has(position.id));
  return {
    changes: {facets: [], positions, people, evaluations: []},
    rows: [...personRows, ...roster.skippedRows.map(row => ({...row, outcome: 'skipped'}))].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
    uncertainMatches,
    exceedsPersonLimit: exceedsPersonLimit(
      phone.people,
      personRows.filter(row => row.outcome === 'added').length,
    ),
  };
}
