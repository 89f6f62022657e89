import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {buildEvaluation, buildPerson, buildPosition} from '../testing/builders.js';
import {createExportFile} from './createJsonFiles.js';
import {buildPhone, TIMESTAMP} from './testing/builders.js';

const phone = buildPhone({
  positions: [buildPosition()],
  people: [
    buildPerson({id: 'ana'}),
    buildPerson({id: 'omar'}),
    buildPerson({id: 'moved', positionId: 'local-cook'}),
  ],
  evaluations: [
    buildEvaluation({id: 'of-ana', personId: 'ana'}),
    buildEvaluation({id: 'of-omar', personId: 'omar'}),
    buildEvaluation({id: 'of-moved', personId: 'moved'}),
  ],
});

function listExportedIds(selection) {
  const file = createExportFile(
    phone,
    {positionIds: ['position-1'], evaluationIds: [], ...selection},
    {authorName: 'Grace Kim', createdAt: TIMESTAMP},
  );
  return [...file.facets, ...file.positions, ...file.people, ...file.evaluations].map(({id}) => id);
}

describe('createExportFile', () => {
  it('holds no person when only profiles are selected', () => {
    assert.deepEqual(listExportedIds({}), ['teamwork', 'creativity', 'position-1']);
  });

  it('holds only the selected evaluations and their people', () => {
    assert.deepEqual(listExportedIds({evaluationIds: ['of-ana']}), [
      'teamwork',
      'creativity',
      'position-1',
      'ana',
      'of-ana',
    ]);
  });

  it('adds the current position of a person who has moved', () => {
    assert.ok(listExportedIds({evaluationIds: ['of-moved']}).includes('local-cook'));
  });

  it('adds the people of the selected positions on request', () => {
    assert.deepEqual(listExportedIds({includesAllPeople: true}), [
      'teamwork',
      'creativity',
      'position-1',
      'ana',
      'omar',
    ]);
  });
});
