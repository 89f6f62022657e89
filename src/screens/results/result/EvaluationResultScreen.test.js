import {buildEvaluation, buildScoredFields} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {buildPersonRecords, buildStaffRecords} from '../../../testing/buildStaffRecords';
import {renderApp} from '../../../testing/renderApp';
import {openResult} from '../../../testing/screenPaths';
import {chooseHeaderMenuItem, pressButton, pressSheetButton} from '../../../testing/userActions';

const EARLIER_FIELDS = {id: 'earlier', periodLabel: 'Q3 2026', date: '2026-09-21'};
const STAFF = buildStaffRecords([
  {name: 'Ana', values: [90, 20]},
  {name: 'Ben', values: [60, 60]},
  {name: 'Cara', values: [30, 100]},
  {name: 'Dan', values: [100, 100], kind: 'candidate'},
]);

async function renderResult(records = buildPersonRecords([buildEvaluation()])) {
  const platform = await renderApp({...records, settings: {userName: 'Marcus Reed'}});
  await openResult('Ana');
  return platform;
}

it('ranks the score among employees and candidates', async () => {
  await renderResult(STAFF);
  expect(screen.getByText('#2 of 4')).toBeOnTheScreen();
});

it('shows the employee average overall and in the text alternative of each bar', async () => {
  await renderResult(STAFF);
  // (76 + 60 + 44) / 3
  expect(screen.getByText('60.0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Teamwork, weight 8, 90%, employee average 60.0')).toBeOnTheScreen();
});

it('shows the change since the previous score, and that its weights differed', async () => {
  const earlierEvaluation = buildEvaluation({...EARLIER_FIELDS, ...buildScoredFields([80, 80], [5, 5])});
  await renderResult(buildPersonRecords([earlierEvaluation, buildEvaluation()]));
  expect(screen.getByText('−4.0')).toBeOnTheScreen();
  expect(screen.getByText('since Q3 2026')).toBeOnTheScreen();
  expect(screen.getByText(/used different weights/)).toBeOnTheScreen();
});

it('returns to the history after deleting the evaluation', async () => {
  await renderResult();
  await chooseHeaderMenuItem('Delete');
  await pressSheetButton('Delete');
  expect(await screen.findByText('No evaluations yet')).toBeOnTheScreen();
});

it.each([
  [{status: 'submitted'}, /^Submitted evaluations can’t be changed/],
  [{evaluatorName: 'Marta Silva'}, /^A colleague wrote this evaluation/],
])('explains why an evaluation with %j cannot be corrected', async (overrides, expectedReason) => {
  await renderResult(buildPersonRecords([buildEvaluation(overrides)]));
  await pressButton('More actions');
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Correct'})).not.toBeOnTheScreen();
});

describe('Share PDF', () => {
  it('names the colleague, not the user, as the evaluator of an imported evaluation', async () => {
    const {sharing} = await renderResult(
      buildPersonRecords([buildEvaluation({evaluatorName: 'Marta Silva'})]),
    );
    await pressButton('Share PDF');
    expect(sharing.sharedPdfs[0].html).toContain('Marta Silva');
    expect(sharing.sharedPdfs[0].html).not.toContain('Marcus Reed');
  });

  it('reports a failure', async () => {
    const {sharing} = await renderResult();
    sharing.sharePdf.mockRejectedValueOnce(new Error('simulated full disk'));
    await pressButton('Share PDF');
    expect(screen.getByText(/^The PDF could not be made/)).toBeOnTheScreen();
  });
});
