import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {buildPhone, encodeText, TIMESTAMP} from '../files/testing/builders.js';
import {MAX_PERSON_COUNT} from '../limits.js';
import {buildPerson, buildPosition} from '../testing/builders.js';
import {parseRoster} from './parseRoster.js';
import {planRosterImport} from './planRosterImport.js';

const ANA = buildPerson({positionId: 'local-cashier', externalId: '7', team: 'North', kind: 'candidate'});
const MOVE_ANA = 'ID,Name,Position\n7,Ana Ribeiro,Driver';

function planImport(text, phoneRecords, options) {
  return planRosterImport(parseRoster(encodeText(text)), buildPhone(phoneRecords), {
    importId: 'import',
    timestamp: TIMESTAMP,
    ...options,
  });
}

describe('planRosterImport', () => {
  it('stores only the mapped columns', () => {
    const {changes} = planImport('Name,Salary,Position\nAna Ribeiro,2500,Cashier');
    assert.deepEqual(changes.people, [buildPerson({id: 'import-person-2', positionId: 'local-cashier'})]);
  });

  it('creates one unprofiled position for a new title in any letter case', () => {
    const {changes} = planImport('Name,Position\nAna,Barista\nOmar,BARISTA');
    assert.deepEqual(changes.positions, [
      buildPosition({id: 'import-position-2', profile: [], updatedAt: TIMESTAMP}),
    ]);
  });

  it('finds a seeded position by its title in another language', () => {
    assert.equal(planImport('Nome,Cargo\nAna,Motorista').changes.people[0].positionId, 'local-driver');
  });

  it('does not assign a deleted position', () => {
    const plan = planImport('Name,Position\nAna,Barista', {positions: [buildPosition({deleted: true})]});
    assert.equal(plan.changes.people[0].positionId, 'import-position-2');
  });

  it('leaves a new person with no position unassigned', () => {
    assert.equal(planImport('Name\nAna').rows[0].outcome, 'unassigned');
  });

  it('skips a new person with no position on request', () => {
    assert.deepEqual(planImport('Name\nAna', {}, {skipsUnassigned: true}).rows, [
      {rowNumber: 2, name: 'Ana', outcome: 'skipped', reason: 'noPosition'},
    ]);
  });

  it('assigns defaultPositionId to a new person with no position', () => {
    const plan = planImport('Name\nAna', {}, {defaultPositionId: 'local-cook'});
    assert.equal(plan.changes.people[0].positionId, 'local-cook');
  });

  it('does not assign a defaultPositionId that has been deleted', () => {
    const plan = planImport(
      'Name\nAna',
      {positions: [buildPosition({deleted: true})]},
      {defaultPositionId: 'position-1'},
    );
    assert.equal(plan.rows[0].outcome, 'unassigned');
  });

  it('moves a person whose employee number has another job title', () => {
    assert.deepEqual(planImport(MOVE_ANA, {people: [ANA]}).changes.people, [
      {...ANA, positionId: 'local-driver'},
    ]);
  });

  it('changes nothing that the row leaves blank', () => {
    const plan = planImport(
      'ID,Name,Position,Team\n7,ANA RIBEIRO,,',
      {people: [ANA]},
      {defaultPositionId: 'local-cook'},
    );
    assert.equal(plan.rows[0].outcome, 'unchanged');
  });

  it('gives an employee number to a person who was entered by hand', () => {
    const plan = planImport('ID,Name,Position\n7,Ana Ribeiro,Cashier', {
      people: [{...ANA, externalId: null}],
    });
    assert.deepEqual(plan.changes.people, [ANA]);
  });

  it("skips a row that would change an evaluator's standard", () => {
    const plan = planImport(MOVE_ANA, {people: [{...ANA, origin: 'standard'}]});
    assert.deepEqual(plan.changes.people, []);
    assert.equal(plan.rows[0].reason, 'standard');
  });

  it("marks a compiler's changed standard as unpublished", () => {
    const plan = planImport(MOVE_ANA, {people: [{...ANA, origin: 'standard'}], canEditRecord: () => true});
    assert.equal(plan.changes.people[0].hasUnpublishedChanges, true);
  });

  it('counts the people on the phone toward the limit', () => {
    const people = Array.from({length: MAX_PERSON_COUNT}, (_, index) => buildPerson({id: `person-${index}`}));
    assert.equal(planImport('Name,Position\nOmar,Cook', {people}).exceedsPersonLimit, true);
  });
});
