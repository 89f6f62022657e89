import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {buildDraft, buildEvaluation, buildFacet, buildPerson, buildPosition} from '../testing/builders.js';
import {planJsonImport} from './planJsonImport.js';
import {buildBackupFile, buildExportFile, buildPhone, SETTINGS, TIMESTAMP} from './testing/builders.js';

const RECORDS = {positions: [buildPosition()], people: [buildPerson()], evaluations: [buildEvaluation()]};
const OTHER_PROFILE = [{facetId: 'teamwork', weight: 3}];

function planImport(file, phoneRecords, options) {
  return planJsonImport(file, buildPhone(phoneRecords), {timestamp: TIMESTAMP, ...options});
}

function planExportImport(fileRecords, phoneRecords, options) {
  return planImport(buildExportFile(fileRecords), phoneRecords, options);
}

function listIds(records) {
  return records.map(({id}) => id);
}

describe('positions and facets', () => {
  const seededCashier = buildPosition({
    id: 'file-cashier',
    title: 'Cashier',
    seeded: true,
    seedKey: 'cashier',
  });

  it('matches a renamed position by id', () => {
    const plan = planExportImport(RECORDS, {positions: [buildPosition({title: 'Coffee Maker'})]});
    assert.deepEqual(plan.changes.positions, []);
  });

  it('matches a position by title, ignoring case', () => {
    const plan = planExportImport(RECORDS, {positions: [buildPosition({id: 'mine', title: 'BARISTA'})]});
    assert.equal(plan.changes.evaluations[0].positionId, 'mine');
  });

  it('matches a seeded position on a phone in another language', () => {
    const plan = planExportImport({positions: [seededCashier]}, {language: 'pt'});
    assert.deepEqual(listIds(plan.changes.positions), ['local-cashier']);
  });

  it("matches a typed title with a seeded position's title in another language", () => {
    const plan = planExportImport({positions: [buildPosition({title: 'Motorista'})]}, {language: 'es'});
    assert.deepEqual(listIds(plan.changes.positions), ['local-driver']);
  });

  it('renames a new position whose title belongs to a position that matched by id', () => {
    const positions = [buildPosition({title: 'Host'}), buildPosition({id: 'position-2', title: 'Barista'})];
    const plan = planExportImport({positions}, {positions: [buildPosition()]});
    assert.equal(plan.changes.positions[0].title, 'Barista (imported)');
  });

  it('does not delete a position that is deleted in the file', () => {
    const plan = planExportImport({positions: [buildPosition({deleted: true})]}, RECORDS);
    assert.deepEqual(plan.changes.positions, []);
  });

  it('adds a standard of the file as a local record', () => {
    const plan = planExportImport({
      positions: [buildPosition({origin: 'standard', hasUnpublishedChanges: true})],
    });
    assert.deepEqual(plan.changes.positions, [buildPosition()]);
  });

  it('points ratings at the local facet with the same name', () => {
    const evaluation = buildEvaluation({
      profileSnapshot: [{facetId: 'theirs', facetName: 'Safety', weight: 5}],
      ratings: [{facetId: 'theirs', value: 76, note: ''}],
    });
    const fileRecords = {...RECORDS, facets: [buildFacet({id: 'theirs'})], evaluations: [evaluation]};
    const [{profileSnapshot, ratings}] = planExportImport(fileRecords, {facets: [buildFacet({id: 'mine'})]})
      .changes.evaluations;
    assert.deepEqual([profileSnapshot[0].facetId, ratings[0].facetId], ['mine', 'mine']);
  });
});

describe('profiles', () => {
  const phoneRecords = {positions: [buildPosition({profile: OTHER_PROFILE})]};
  const fileProfileChoices = {'position-1': true};

  it("keeps the phone's profile in a conflict by default", () => {
    const plan = planExportImport(RECORDS, phoneRecords);
    assert.equal(plan.profileConflicts.length, 1);
    assert.deepEqual(plan.changes.positions, []);
  });

  it("takes the file's profile when the user chooses it", () => {
    const plan = planExportImport(RECORDS, phoneRecords, {fileProfileChoices});
    assert.deepEqual(plan.changes.positions, [buildPosition({updatedAt: TIMESTAMP})]);
  });

  it('finds no conflict between profiles that differ only in order', () => {
    const positions = [buildPosition({profile: buildPosition().profile.reverse()})];
    assert.deepEqual(planExportImport(RECORDS, {positions}).profileConflicts, []);
  });

  it("never changes an evaluator's standard", () => {
    const positions = [buildPosition({profile: OTHER_PROFILE, origin: 'standard'})];
    assert.deepEqual(planExportImport(RECORDS, {positions}, {fileProfileChoices}).changes.positions, []);
  });

  it("marks a compiler's changed standard as unpublished", () => {
    const positions = [buildPosition({profile: OTHER_PROFILE, origin: 'standard'})];
    const plan = planExportImport(RECORDS, {positions, canEditRecord: () => true}, {fileProfileChoices});
    assert.equal(plan.changes.positions[0].hasUnpublishedChanges, true);
  });
});

describe('people', () => {
  const phoneRecords = {positions: [buildPosition()], people: [buildPerson({id: 'mine'})]};

  it('attaches evaluations to a person who matches by name and position', () => {
    assert.equal(planExportImport(RECORDS, phoneRecords).changes.evaluations[0].personId, 'mine');
  });

  it('adds a namesake whom the user keeps apart', () => {
    const plan = planExportImport(RECORDS, phoneRecords, {samePersonChoices: {'person-1': false}});
    assert.deepEqual(plan.changes.people, [buildPerson()]);
  });

  it('recognizes a person who was renamed after an earlier import', () => {
    const plan = planExportImport(RECORDS, {
      positions: [buildPosition()],
      people: [buildPerson({id: 'mine', name: 'Ana Costa'})],
      evaluations: [buildEvaluation({personId: 'mine'})],
    });
    assert.deepEqual(plan.changes.people, []);
  });

  it('adds a deleted person again', () => {
    const plan = planExportImport(RECORDS, {people: [{id: 'person-1', deleted: true}]});
    assert.deepEqual(plan.changes.people, [buildPerson()]);
  });
});

describe('evaluations', () => {
  it("attributes an export's evaluations to its author", () => {
    assert.deepEqual(planExportImport(RECORDS).changes.evaluations, [
      buildEvaluation({evaluatorName: 'Grace Kim'}),
    ]);
  });

  it('keeps the evaluator of a forwarded evaluation', () => {
    const evaluations = [buildEvaluation({evaluatorName: 'Omar Haddad'})];
    assert.deepEqual(planExportImport({...RECORDS, evaluations}).changes.evaluations, evaluations);
  });

  it('keeps a stored evaluation whose score differs, and counts it', () => {
    const plan = planExportImport(RECORDS, {...RECORDS, evaluations: [buildDraft()]});
    assert.deepEqual(plan.changes.evaluations, []);
    assert.equal(plan.skippedCounts.differingEvaluations, 1);
  });

  it("skips a colleague's draft, and counts it", () => {
    const plan = planExportImport({...RECORDS, evaluations: [buildDraft()]});
    assert.deepEqual(plan.changes.evaluations, []);
    assert.equal(plan.skippedCounts.drafts, 1);
  });
});

describe('backups', () => {
  const backup = buildBackupFile(RECORDS);
  const usedPhoneRecords = {facets: [buildFacet()]};

  it('replaces the seeded positions of an untouched install', () => {
    assert.deepEqual(planImport(backup).changes.removedPositionIds, Object.keys(buildPhone().positions));
  });

  it('restores the settings on an untouched install', () => {
    assert.deepEqual(planImport(backup).changes.settings, {...SETTINGS, lastBackupAt: TIMESTAMP});
  });

  it('only adds records on any other install', () => {
    assert.deepEqual(planImport(backup, usedPhoneRecords).changes, {facets: [], ...RECORDS});
  });

  it('does not delete a person who is deleted in the backup', () => {
    const plan = planImport(buildBackupFile({people: [{id: 'person-1', deleted: true}]}), RECORDS);
    assert.deepEqual(plan.changes.people, []);
  });

  it("attributes the evaluations of a colleague's backup to its author", () => {
    const plan = planImport(backup, usedPhoneRecords, {isFromColleague: true});
    assert.equal(plan.changes.evaluations[0].evaluatorName, 'Grace Kim');
  });
});
