import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {buildEvaluation, buildFacet, buildPerson, buildPosition} from '../testing/builders.js';
import {hasReportableChanges, mergeStandards} from './mergeStandards.js';
import {createItem, mapCollections} from './standardItems.js';
import {buildRecords, CHANGED_STANDARD, STANDARD} from './testing/buildRecords.js';

const SAFETY_PROFILE = [{facetId: 'facet-1', weight: 5}];

/** Both arguments hold arrays of phone records, by collection name. */
function mergeRecords(phoneRecords, pulledRecords, language = 'en') {
  const records = buildRecords(phoneRecords);
  const standards = mapCollections(name =>
    (pulledRecords[name] ?? []).map(record => createItem(name, record)),
  );
  const {collections, changes} = mergeStandards({
    records,
    standards,
    language,
    timestamp: '2026-12-15T09:00:00.000Z',
  });
  return {...collections, changes, records};
}

describe('arrival', () => {
  it('a new item becomes a standard and is counted', () => {
    const {positions, changes} = mergeRecords({}, {positions: [buildPosition()]});

    assert.equal(positions['position-1'].origin, 'standard');
    assert.equal(changes.positions.addedCount, 1);
  });

  it('a local record with the same id becomes the standard', () => {
    const {positions} = mergeRecords(
      {positions: [buildPosition({title: 'Baker'})]},
      {positions: [buildPosition()]},
    );

    assert.deepEqual(
      Object.values(positions).map(({title, origin}) => [title, origin]),
      [['Barista', 'standard']],
    );
  });

  it('a deleted person with the same id becomes the standard', () => {
    const {people} = mergeRecords(
      {people: [{id: 'person-1', deleted: true}]},
      {positions: [buildPosition()], people: [buildPerson()]},
    );

    assert.deepEqual(people['person-1'], buildPerson(STANDARD));
  });

  it('an updated facet stays hidden', () => {
    const {facets} = mergeRecords(
      {facets: [buildFacet({...STANDARD, hidden: true})]},
      {facets: [buildFacet({name: 'Hygiene'})]},
    );

    assert.deepEqual(facets['facet-1'], buildFacet({...STANDARD, name: 'Hygiene', hidden: true}));
  });

  it('an unchanged item changes no collection and reports nothing', () => {
    const {positions, changes, records} = mergeRecords(
      {positions: [buildPosition(STANDARD)]},
      {positions: [buildPosition()]},
    );

    assert.equal(positions, records.positions);
    assert.equal(hasReportableChanges(changes), false);
  });
});

describe('name collisions', () => {
  function getRenamedTitle(localPositions, standardTitle, language) {
    const {positions} = mergeRecords(
      {positions: localPositions},
      {positions: [buildPosition({id: 'standard-1', title: standardTitle})]},
      language,
    );
    return positions['position-1'].title;
  }

  it('a local position gets the suffix "(local)", ignoring case', () => {
    assert.equal(getRenamedTitle([buildPosition()], 'BARISTA'), 'Barista (local)');
  });

  it('the suffix is numbered when it is in use', () => {
    const localPositions = [buildPosition(), buildPosition({id: 'position-2', title: 'Barista (local)'})];

    assert.equal(getRenamedTitle(localPositions, 'Barista'), 'Barista (local 2)');
  });

  it('a long title is shortened to fit the suffix', () => {
    const title = 'x'.repeat(60);

    assert.equal(getRenamedTitle([buildPosition({title})], title), `${'x'.repeat(52)} (local)`);
  });

  it('a seeded position collides under its translated title', () => {
    const driver = buildPosition({title: 'Driver', seeded: true, seedKey: 'driver'});

    assert.equal(getRenamedTitle([driver], 'Motorista', 'pt'), 'Motorista (local)');
  });

  it("a compiler's unpublished title yields to a published one", () => {
    assert.equal(getRenamedTitle([buildPosition(CHANGED_STANDARD)], 'Barista'), 'Barista (local)');
  });

  it('a local custom facet is renamed and reported', () => {
    const {facets, changes} = mergeRecords(
      {facets: [buildFacet()]},
      {facets: [buildFacet({id: 'standard-1'})]},
    );

    assert.equal(facets['facet-1'].name, 'Safety (local)');
    assert.deepEqual(changes.facets.renamedIds, ['facet-1']);
  });

  it('a person is never renamed', () => {
    const {people} = mergeRecords(
      {positions: [buildPosition(STANDARD)], people: [buildPerson()]},
      {people: [buildPerson({id: 'standard-1'})]},
    );

    assert.deepEqual(people['person-1'], buildPerson());
  });
});

describe('withdrawal', () => {
  const standards = {
    facets: [buildFacet(STANDARD)],
    positions: [buildPosition({...STANDARD, profile: SAFETY_PROFILE})],
    people: [buildPerson(STANDARD)],
  };
  const withdrawals = mapCollections(name => standards[name].map(record => ({...record, deleted: true})));

  it("unused standards are deleted, and a person's name is erased", () => {
    const {facets, positions, people} = mergeRecords(standards, withdrawals);

    assert.deepEqual([facets['facet-1'].deleted, positions['position-1'].deleted], [true, true]);
    assert.deepEqual(people['person-1'], {id: 'person-1', deleted: true});
  });

  it('an evaluation keeps its person, position and facet as local records', () => {
    const {facets, positions, people} = mergeRecords(
      {...standards, evaluations: [buildEvaluation()]},
      withdrawals,
    );

    assert.deepEqual(
      [facets['facet-1'], positions['position-1'], people['person-1']],
      [buildFacet(), buildPosition({profile: SAFETY_PROFILE}), buildPerson()],
    );
  });

  it('a record that is already local is left alone', () => {
    const {positions} = mergeRecords({positions: [buildPosition()]}, withdrawals);

    assert.deepEqual(positions['position-1'], buildPosition());
  });
});

describe('unpublished changes', () => {
  it('a change is kept, and reported if the item also changed in the workspace', () => {
    const changedPosition = buildPosition({...CHANGED_STANDARD, title: 'Baker'});

    const {positions, changes} = mergeRecords({positions: [changedPosition]}, {positions: [buildPosition()]});

    assert.deepEqual(positions['position-1'], changedPosition);
    assert.deepEqual(changes.positions.conflictIds, ['position-1']);
  });

  it('a change that the server already has loses its flag', () => {
    const {positions} = mergeRecords(
      {positions: [buildPosition(CHANGED_STANDARD)]},
      {positions: [buildPosition()]},
    );

    assert.deepEqual(positions['position-1'], buildPosition(STANDARD));
  });

  it('a restored position takes its title back from a local one', () => {
    const {positions} = mergeRecords(
      {positions: [buildPosition({id: 'position-2'}), buildPosition({...CHANGED_STANDARD, deleted: true})]},
      {people: [buildPerson()]},
    );

    assert.deepEqual(
      Object.values(positions).map(({title}) => title),
      ['Barista (local)', 'Barista'],
    );
  });

  it('a deleted position is restored when a pulled person is assigned to it', () => {
    const {positions, changes} = mergeRecords(
      {positions: [buildPosition({...CHANGED_STANDARD, deleted: true})]},
      {people: [buildPerson()]},
    );

    assert.equal(positions['position-1'].deleted, false);
    assert.deepEqual(changes.positions.conflictIds, ['position-1']);
  });
});
