import {isLive} from '../records.js';
import {createImportedRecord, exceedsPersonLimit} from './importedRecords.js';
import {matchPeople} from './matchPeople.js';
import {planFacetImport, planPositionImport} from './planCatalogImport.js';
import {planEvaluationImport, replaceFacetIds} from './planEvaluationImport.js';
import {planProfileImport} from './planProfileImport.js';
import {isUntouchedInstall, planRestore} from './planRestore.js';

function planPersonImport(file, phone, {getPositionId, samePersonChoices = {}}) {
  // An evaluation from an earlier import shows whom its person matched, even if that person was renamed since.
  const previousLocalIds = new Map(
    file.evaluations
      .filter(({id}) => id in phone.evaluations)
      .map(({id, personId}) => [personId, phone.evaluations[id].personId]),
  );
  const filePeople = file.people
    .filter(isLive)
    .map(person => ({...person, positionId: getPositionId(person.positionId)}));
  const {localIds, uncertainMatches} = matchPeople(
    filePeople.map(person => ({...person, previousLocalId: previousLocalIds.get(person.id)})),
    phone.people,
    samePersonChoices,
  );
  return {
    addedRecords: filePeople
      .filter(person => !localIds.has(person.id))
      .map(person => createImportedRecord(person, phone.people[person.id])),
    getLocalId: fileId => localIds.get(fileId) ?? fileId,
    uncertainMatches,
  };
}

function countLiveRecords({facets, positions, people, evaluations}) {
  return {
    evaluations: evaluations.length,
    people: people.filter(isLive).length,
    positions: positions.filter(isLive).length,
    facets: facets.filter(facet => facet.custom && !facet.deleted).length,
  };
}

function planMerge(file, phone, options) {
  const facetPlan = planFacetImport(file.facets, phone);
  const getFacetId = facetPlan.getLocalId;

  const filePositions = file.positions.map(position => ({
    ...position,
    profile: replaceFacetIds(position.profile, getFacetId),
  }));
  const positionPlan = planPositionImport(filePositions, phone);
  const getPositionId = positionPlan.getLocalId;
  const {updatedPositions, profileConflicts} = planProfileImport(
    filePositions.map(position => ({...position, id: getPositionId(position.id)})),
    phone,
    options,
  );

  const personPlan = planPersonImport(file, phone, {...options, getPositionId});
  const {addedEvaluations, skippedCounts} = planEvaluationImport(file, phone.evaluations, {
    isOwnBackup: file.fileType === 'backup' && !options.isFromColleague,
    getFacetId,
    getPositionId,
    getPersonId: personPlan.getLocalId,
  });

  const addedRecords = {
    facets: facetPlan.addedRecords,
    positions: positionPlan.addedRecords,
    people: personPlan.addedRecords,
    evaluations: addedEvaluations,
  };
  return {
    isRestore: false,
    changes: {...addedRecords, positions: [...addedRecords.positions, ...updatedPositions]},
    changeCounts: {...countLiveRecords(addedRecords), profiles: updatedPositions.length},
    skippedCounts,
    profileConflicts,
    uncertainMatches: personPlan.uncertainMatches,
  };
}

function planReplacement(backup, phone) {
  return {
    isRestore: true,
    changes: planRestore(backup, phone),
    changeCounts: countLiveRecords(backup),
    skippedCounts: {},
    profileConflicts: [],
    uncertainMatches: [],
  };
}

/**
 * Returns what importing a validated `file` would do: the records to store, in `changes`, and what the preview
 * shows. `phone` holds the stored collections by id, `language` and `canEditRecord(record)`. `options` holds
 * `timestamp` and the user's choices: `fileProfileChoices`, `samePersonChoices` and, for a backup, `isFromColleague`.
 */
export function planJsonImport(file, phone, options) {
  const isRestore = file.fileType === 'backup' && !options.isFromColleague && isUntouchedInstall(phone);
  const plan = isRestore ? planReplacement(file, phone) : planMerge(file, phone, options);
  return {...plan, exceedsPersonLimit: exceedsPersonLimit(phone.people, plan.changeCounts.people)};
}
