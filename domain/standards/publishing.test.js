import assert from 'node:assert/strict';
import {it} from 'node:test';
import {buildFacet, buildPerson, buildPosition} from '../testing/builders.js';
import {createPublishItems, createWithdrawalItems, markItemsPublished} from './publishing.js';
import {mapCollections} from './standardItems.js';
import {buildRecords, CHANGED_STANDARD, STANDARD} from './testing/buildRecords.js';

const PERSON_SELECTION = {positionIds: [], personIds: ['person-1']};

function getItemIds(items) {
  return mapCollections(name => items[name].map(({id}) => id));
}

it('a person brings their position, and the position its custom facets', () => {
  const profile = [
    {facetId: 'teamwork', weight: 8},
    {facetId: 'facet-1', weight: 2},
  ];
  const records = buildRecords({
    facets: [buildFacet(), buildFacet({id: 'facet-2'})],
    positions: [buildPosition({profile}), buildPosition({id: 'position-2'})],
    people: [buildPerson(), buildPerson({id: 'person-2'})],
  });

  assert.deepEqual(getItemIds(createPublishItems(records, PERSON_SELECTION)), {
    positions: ['position-1'],
    facets: ['facet-1'],
    people: ['person-1'],
  });
});

it('changed standards are sent without being chosen, and unchanged ones are not sent', () => {
  const records = buildRecords({
    positions: [buildPosition(STANDARD), buildPosition({...CHANGED_STANDARD, id: 'position-2'})],
  });

  const items = createPublishItems(records, {positionIds: ['position-1'], personIds: []});

  assert.deepEqual(getItemIds(items).positions, ['position-2']);
});

it('a deleted standard person is sent as a tombstone', () => {
  const records = buildRecords({people: [{id: 'person-1', deleted: true, hasUnpublishedChanges: true}]});

  assert.deepEqual(createPublishItems(records, PERSON_SELECTION).people, [{id: 'person-1', deleted: true}]);
});

it('a position is withdrawn with its standard people only', () => {
  const records = buildRecords({
    positions: [buildPosition(STANDARD)],
    people: [buildPerson(STANDARD), buildPerson({id: 'person-2'})],
  });

  assert.deepEqual(createWithdrawalItems(records, 'positions', 'position-1').people, [
    {id: 'person-1', deleted: true},
  ]);
});

const PUBLISHED_ITEMS = createPublishItems(
  buildRecords({positions: [buildPosition()], people: [buildPerson()]}),
  PERSON_SELECTION,
);

it('a record that was edited during the request is flagged', () => {
  const records = buildRecords({positions: [buildPosition({title: 'Baker'})], people: [buildPerson()]});

  const {positions, people} = markItemsPublished(records, PUBLISHED_ITEMS);

  assert.deepEqual(positions['position-1'], buildPosition({...CHANGED_STANDARD, title: 'Baker'}));
  assert.deepEqual(people['person-1'], buildPerson(STANDARD));
});

it('a person who was deleted during the request becomes an unpublished withdrawal', () => {
  const records = buildRecords({positions: [buildPosition()], people: [{id: 'person-1', deleted: true}]});

  const {people} = markItemsPublished(records, PUBLISHED_ITEMS);

  assert.deepEqual(people['person-1'], {id: 'person-1', deleted: true, hasUnpublishedChanges: true});
});

it('a seeded position takes the title under which it was published', () => {
  const records = buildRecords({
    positions: [buildPosition({title: 'Cook', seeded: true})],
    people: [buildPerson()],
  });

  assert.deepEqual(
    markItemsPublished(records, PUBLISHED_ITEMS).positions['position-1'],
    buildPosition(STANDARD),
  );
});
