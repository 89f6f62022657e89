import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  canDeleteEvaluation,
  canEditEvaluation,
  countRatedFacets,
  findUnscoredRatings,
  getEvaluationStatus,
  getScoredFacets,
  upsertRating,
} from './evaluations.js';
import {buildDraft, buildEvaluation, buildPosition} from './testing/builders.js';

const {profile} = buildPosition();
const QUEUE = {'evaluation-1': {id: 'evaluation-1'}};

function buildRating(facetId, value, note = '') {
  return {facetId, value, note};
}

function getPermissions(evaluation, syncQueue = {}) {
  return {
    canEdit: canEditEvaluation(evaluation, syncQueue),
    canDelete: canDeleteEvaluation(evaluation, syncQueue),
  };
}

describe('getEvaluationStatus', () => {
  it('is pending only while a complete evaluation is queued', () => {
    assert.equal(getEvaluationStatus(buildEvaluation(), QUEUE), 'pending');
    assert.equal(getEvaluationStatus(buildEvaluation(), {}), 'complete');
  });
});

describe('canEditEvaluation and canDeleteEvaluation', () => {
  it('allow both for a draft and for a complete evaluation', () => {
    assert.deepEqual(getPermissions(buildDraft()), {canEdit: true, canDelete: true});
    assert.deepEqual(getPermissions(buildEvaluation()), {canEdit: true, canDelete: true});
  });

  it('allow neither for a pending evaluation', () => {
    assert.deepEqual(getPermissions(buildEvaluation(), QUEUE), {canEdit: false, canDelete: false});
  });

  it('allow neither for a submitted evaluation', () => {
    assert.deepEqual(getPermissions(buildEvaluation({status: 'submitted'})), {
      canEdit: false,
      canDelete: false,
    });
  });

  it('allow only deletion for an imported evaluation, even if its evaluatorName is empty', () => {
    assert.deepEqual(getPermissions(buildEvaluation({evaluatorName: ''})), {canEdit: false, canDelete: true});
  });
});

describe('getScoredFacets', () => {
  it('joins the profileSnapshot with the ratings, and translates common facets', () => {
    assert.deepEqual(getScoredFacets(buildEvaluation(), 'es')[1], {
      facetId: 'creativity',
      facetName: 'Creatividad',
      weight: 2,
      value: 20,
      note: '',
    });
  });
});

describe('countRatedFacets', () => {
  it('counts 0 and not null', () => {
    assert.equal(countRatedFacets(profile, [buildRating('teamwork', 0), buildRating('creativity', null)]), 1);
  });

  it('ignores facets outside the profile', () => {
    assert.equal(countRatedFacets(profile, [buildRating('judgment', 50)]), 0);
  });
});

describe('findUnscoredRatings', () => {
  it('returns the ratings outside the profile that have a value or a note', () => {
    const expectedRatings = [buildRating('judgment', 0), buildRating('initiative', null, 'Volunteers.')];
    const otherRatings = [buildRating('teamwork', 90), buildRating('leadership', null)];
    assert.deepEqual(findUnscoredRatings(profile, [...expectedRatings, ...otherRatings]), expectedRatings);
  });
});

describe('upsertRating', () => {
  it('leaves a facet unrated when only a note is added', () => {
    assert.deepEqual(upsertRating([], 'teamwork', {note: 'Helps.'}), [
      buildRating('teamwork', null, 'Helps.'),
    ]);
  });

  it('keeps the note when the value changes', () => {
    const ratings = [buildRating('teamwork', 90, 'Helps.')];
    assert.deepEqual(upsertRating(ratings, 'teamwork', {value: 0}), [buildRating('teamwork', 0, 'Helps.')]);
  });
});
