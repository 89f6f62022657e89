import {createSeedRecords} from '@facetwise/domain/catalog/createSeedRecords.js';
import {getSuggestedProfile} from '@facetwise/domain/catalog/seedPositions.js';
import {getCalendarDate, getQuarterLabel} from '@facetwise/domain/dates.js';
import dayjs from 'dayjs';
import {INITIAL_STATE} from '../../src/redux/initialState';
import {reduceRootState} from '../../src/redux/rootReducer';
import {completeEvaluation, saveDraft} from '../../src/redux/slices/evaluationsSlice';
import {addPerson} from '../../src/redux/slices/peopleSlice';
import {saveProfile} from '../../src/redux/slices/positionsSlice';
import {updateSettings} from '../../src/redux/slices/settingsSlice';
import {SAMPLE_PEOPLE} from './samplePeople';

const NOTES = {
  'customer-focus': {
    90: 'Won back two regulars after a late delivery.',
    70: 'Polite and patient with a difficult return.',
  },
  reliability: {60: 'Late for three opening shifts.', 95: 'Has not missed a shift in two years.'},
};

function createEvaluationActions({personId, seedKey, values, quarterOffset}) {
  const id = `${personId}-${quarterOffset}`;
  const date = getCalendarDate(
    dayjs()
      .subtract(3 * quarterOffset, 'month')
      .toDate(),
  );
  const ratings = getSuggestedProfile(seedKey).map(({facetId}, index) => ({
    facetId,
    value: values[index],
    note: NOTES[facetId]?.[values[index]] ?? '',
  }));
  const draftAction = saveDraft({
    id,
    personId,
    ratings,
    comment: '',
    date,
    periodLabel: getQuarterLabel(date),
  });
  return values.includes(null) ? [draftAction] : [draftAction, completeEvaluation({id})];
}

function createPersonActions({name, seedKey, kind = 'employee', team, ratings}, personIndex) {
  const personId = `sample-${personIndex}`;
  return [
    saveProfile({id: seedKey, profile: getSuggestedProfile(seedKey)}),
    addPerson({id: personId, name, kind, team, positionId: seedKey}),
    ...ratings.flatMap((values, quarterOffset) =>
      createEvaluationActions({personId, seedKey, values, quarterOffset}),
    ),
  ];
}

/** Returns the state of a phone that has been in use for a year, built by the app's own reducers. */
export function createSampleState() {
  const seedRecords = createSeedRecords({createId: seedKey => seedKey, timestamp: new Date().toISOString()});
  const actions = [
    updateSettings({hasCompletedOnboarding: true, userName: 'Marta Silva'}),
    ...SAMPLE_PEOPLE.flatMap(createPersonActions),
  ];
  return actions.reduce(reduceRootState, {...INITIAL_STATE, ...seedRecords});
}
