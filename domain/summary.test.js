import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {summarizeEvaluations} from './summary.js';
import {buildDraft, buildEvaluation} from './testing/builders.js';

const STATUS_COUNTS = {draft: 1, complete: 2, submitted: 3};

function buildSummary(evaluations) {
  return summarizeEvaluations({
    evaluations: evaluations.map(evaluation => ({
      positionTitle: 'Barista',
      positionOrigin: 'local',
      ...evaluation,
    })),
    statusCounts: STATUS_COUNTS,
    periodLabels: ['Q4 2026'],
  });
}

describe('summarizeEvaluations', () => {
  it('returns the Summary record', () => {
    assert.deepEqual(buildSummary([buildEvaluation()]), {
      statusCounts: STATUS_COUNTS,
      periodLabels: ['Q4 2026'],
      positions: [
        {
          title: 'Barista',
          origin: 'local',
          evaluationCount: 1,
          averageScore: 76,
          facets: [
            {facetId: 'teamwork', name: 'Teamwork', ratingCount: 1, averageRating: 90},
            {facetId: 'creativity', name: 'Creativity', ratingCount: 1, averageRating: 20},
          ],
        },
      ],
    });
  });

  it('rounds the average score half up', () => {
    const {positions} = buildSummary([buildEvaluation({score: 70.1}), buildEvaluation({score: 70.8})]);
    assert.equal(positions[0].averageScore, 70.5);
  });

  it('excludes drafts', () => {
    assert.deepEqual(buildSummary([buildDraft()]).positions, []);
  });

  it('averages a facet over the evaluations whose snapshot has it', () => {
    const teamworkOnly = buildEvaluation({
      profileSnapshot: [{facetId: 'teamwork', facetName: 'Trabalho em equipe', weight: 1}],
      ratings: [
        {facetId: 'teamwork', value: 0, note: ''},
        {facetId: 'creativity', value: 100, note: ''},
      ],
      score: 0,
    });
    assert.deepEqual(buildSummary([buildEvaluation(), teamworkOnly]).positions[0].facets, [
      {facetId: 'teamwork', name: 'Teamwork', ratingCount: 2, averageRating: 45},
      {facetId: 'creativity', name: 'Creativity', ratingCount: 1, averageRating: 20},
    ]);
  });

  it('merges local positions whose titles differ only in case', () => {
    const {positions} = buildSummary([
      buildEvaluation(),
      buildEvaluation({positionId: 'position-2', positionTitle: 'BARISTA'}),
    ]);
    assert.deepEqual(
      positions.map(({title, evaluationCount}) => [title, evaluationCount]),
      [['Barista', 2]],
    );
  });

  it('separates a standard position from a local one with the same title', () => {
    const {positions} = buildSummary([
      buildEvaluation(),
      buildEvaluation({positionId: 'position-2', positionOrigin: 'standard'}),
    ]);
    assert.deepEqual(
      positions.map(({origin}) => origin),
      ['local', 'standard'],
    );
  });

  it('sorts positions by average score descending', () => {
    const {positions} = buildSummary([
      buildEvaluation(),
      buildEvaluation({positionTitle: 'Cook', score: 90}),
    ]);
    assert.deepEqual(
      positions.map(({title}) => title),
      ['Cook', 'Barista'],
    );
  });
});
