import {buildEvaluation, buildScoredFields} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {buildPersonRecords} from '../../../testing/buildStaffRecords';
import {listLabels} from '../../../testing/listLabels';
import {buildConnection, buildSyncQueue} from '../../../testing/reducerTesting';
import {readStoredRecords, renderApp} from '../../../testing/renderApp';
import {openHistory} from '../../../testing/screenPaths';
import {chooseHeaderMenuItem, pressSheetButton} from '../../../testing/userActions';

const EVALUATIONS = [
  buildEvaluation({
    id: 'earlier',
    periodLabel: 'Q3 2026',
    date: '2026-09-21',
    ...buildScoredFields([60, 100]),
  }),
  buildEvaluation(),
];

async function renderHistory(evaluations, personOverrides) {
  const platform = await renderApp(buildPersonRecords(evaluations, personOverrides));
  await openHistory();
  return platform;
}

it('lists period, date, status and score, newest first', async () => {
  await renderHistory(EVALUATIONS);
  expect(listLabels(/^Q\d 2026/)).toEqual([
    'Q4 2026 · Dec 14, 2026 · Complete · 76.0',
    'Q3 2026 · Sep 21, 2026 · Complete · 68.0',
  ]);
});

it('gives the trend line a text alternative', async () => {
  await renderHistory(EVALUATIONS);
  expect(screen.getByRole('img')).toHaveAccessibleName('Score trend. Q3 2026: 68.0; Q4 2026: 76.0');
});

it('keeps the interview of a hired person labelled Candidate', async () => {
  await renderHistory([buildEvaluation({personKind: 'candidate'})], {kind: 'candidate'});
  await chooseHeaderMenuItem('Hire');
  await pressSheetButton('Hire');
  expect(screen.getByText('Employee · Barista')).toBeOnTheScreen();
  expect(screen.getByText('Dec 14, 2026 · Candidate')).toBeOnTheScreen();
});

it('erases the name and evaluations of a deleted person after naming their count', async () => {
  const platform = await renderHistory(EVALUATIONS);
  await chooseHeaderMenuItem('Delete');
  expect(screen.getByText(/^Their name and 2 evaluations are erased/)).toBeOnTheScreen();
  await pressSheetButton('Delete');
  expect(await screen.findByText('No people yet')).toBeOnTheScreen();
  expect(await readStoredRecords(platform, 'people')).toEqual([{id: 'person-1', deleted: true}]);
  expect(await readStoredRecords(platform, 'evaluations')).toEqual([]);
});

it('refuses to delete a person who has a pending evaluation', async () => {
  await renderApp({
    ...buildPersonRecords([buildEvaluation()]),
    connection: buildConnection('evaluator'),
    syncQueue: buildSyncQueue('evaluation-1'),
  });
  await openHistory();
  await chooseHeaderMenuItem('Delete');
  expect(screen.getByText('An evaluation is still pending')).toBeOnTheScreen();
});
