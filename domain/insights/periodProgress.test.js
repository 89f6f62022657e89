import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {buildDraft, buildEvaluation} from '../testing/builders.js';
import {getPeriodProgress} from './periodProgress.js';

describe('getPeriodProgress', () => {
  it('is done with a score in the period, even beside a draft', () => {
    assert.equal(getPeriodProgress([buildDraft(), buildEvaluation()], 'Q4 2026'), 'done');
  });

  it('is draft with only a draft in the period', () => {
    assert.equal(getPeriodProgress([buildDraft()], 'Q4 2026'), 'draft');
  });

  it('ignores the scores and drafts of other periods', () => {
    assert.equal(getPeriodProgress([buildDraft(), buildEvaluation()], 'Q3 2026'), 'notStarted');
  });
});
