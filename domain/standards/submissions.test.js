import assert from 'node:assert/strict';
import {it} from 'node:test';
import {buildDraft, buildEvaluation, buildPerson, buildPosition} from '../testing/builders.js';
import {adoptSubmission, countProgress, hasSameContent} from './submissions.js';
import {buildRecords} from './testing/buildRecords.js';

const RECORDS = buildRecords({
  positions: [buildPosition()],
  people: [buildPerson()],
  evaluations: [buildEvaluation()],
});

it('the order of ratings is not a difference', () => {
  const submission = buildEvaluation({ratings: buildEvaluation().ratings.reverse()});

  assert.equal(hasSameContent(buildEvaluation(), submission), true);
});

it('a comment is a difference even when the score is equal', () => {
  assert.equal(hasSameContent(buildEvaluation(), buildEvaluation({comment: 'Ready for more'})), false);
});

it('adoption keeps the person and position when the phone lacks those of the submission', () => {
  const {evaluation} = adoptSubmission(
    RECORDS,
    buildEvaluation({personId: 'person-2', positionId: 'position-2'}),
  );

  assert.deepEqual([evaluation.personId, evaluation.positionId], ['person-1', 'position-1']);
});

it('adoption supplies a deleted record for a facet that the phone lacks', () => {
  const submission = buildEvaluation({
    profileSnapshot: [{facetId: 'facet-9', facetName: 'Speed', weight: 1}],
    ratings: [{facetId: 'facet-9', value: 50, note: ''}],
  });

  const {missingFacets} = adoptSubmission(RECORDS, submission);

  assert.deepEqual(
    missingFacets.map(({id, name, deleted}) => [id, name, deleted]),
    [['facet-9', 'Speed', true]],
  );
});

it('progress is counted by period and kind', () => {
  const evaluations = [buildDraft(), buildEvaluation(), buildEvaluation({personKind: 'candidate'})];

  assert.deepEqual(countProgress(evaluations), [
    {periodLabel: 'Q4 2026', kind: 'employee', draftCount: 1, completeCount: 1},
    {periodLabel: 'Q4 2026', kind: 'candidate', draftCount: 0, completeCount: 1},
  ]);
});

it('progress omits submitted and imported evaluations', () => {
  assert.deepEqual(
    countProgress([buildEvaluation({status: 'submitted'}), buildEvaluation({evaluatorName: 'Grace Kim'})]),
    [],
  );
});
