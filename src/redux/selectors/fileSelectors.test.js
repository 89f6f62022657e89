import {buildDraft, buildEvaluation} from '@facetwise/domain/testing/builders.js';
import {applyActions, buildStateWithPerson} from '../../testing/reducerTesting';
import {completeEvaluation, correctEvaluation, saveDraft} from '../slices/evaluationsSlice';
import {selectPhoneOnlyEvaluationCount} from './fileSelectors';

const BEFORE_BACKUP = '2020-01-01T00:00:00.000Z';
const LAST_BACKUP_AT = '2020-02-01T00:00:00.000Z';

describe('selectPhoneOnlyEvaluationCount', () => {
  const draft = buildDraft({createdAt: BEFORE_BACKUP});
  const evaluation = buildEvaluation({createdAt: BEFORE_BACKUP});

  it.each([
    ['edited', draft, saveDraft({...draft, comment: 'Edited'})],
    ['completed', draft, completeEvaluation({id: draft.id})],
    ['corrected', evaluation, correctEvaluation({...evaluation, comment: 'Corrected'})],
  ])('counts an evaluation that was %s after the last backup', (_change, storedEvaluation, action) => {
    const state = buildStateWithPerson({
      evaluations: [storedEvaluation],
      settings: {lastBackupAt: LAST_BACKUP_AT},
    });
    expect(selectPhoneOnlyEvaluationCount(applyActions(state, action))).toBe(1);
  });
});
