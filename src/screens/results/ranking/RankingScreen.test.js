import {parseCalendarDate} from '@facetwise/domain/dates.js';
import {buildDraft} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {buildPersonRecords, buildStaffRecords} from '../../../testing/buildStaffRecords';
import {listLabels} from '../../../testing/listLabels';
import {renderApp} from '../../../testing/renderApp';
import {openRanking} from '../../../testing/screenPaths';
import {chooseHeaderMenuItem, pickDate, pressButton, pressTab} from '../../../testing/userActions';

const STAFF = buildStaffRecords([
  {name: 'Ana', values: [90, 90], evaluation: {date: '2026-03-31'}},
  {name: 'Ben', values: [70, 70], evaluation: {date: '2026-04-01'}},
  {name: 'Cara', values: [70, 70], evaluation: {date: '2026-06-30'}, kind: 'candidate'},
  {name: 'Dan', values: [0, 0], evaluation: {date: '2026-07-01'}, kind: 'candidate'},
]);

async function renderRanking(records = STAFF) {
  await renderApp(records);
  await openRanking();
}

async function chooseDateRange(startDate, endDate) {
  await pressButton(/^Date range/);
  await pickDate(parseCalendarDate(startDate));
  await pressTab(/^To /);
  await pickDate(parseCalendarDate(endDate));
}

function listRows() {
  return listLabels(/^Rank \d/).map(label => {
    const [rank, name, , score] = label.split(' · ');
    return `${rank}: ${name} ${score}`;
  });
}

it('gives tied scores one rank, with the more recent first', async () => {
  await renderRanking();
  expect(listRows()).toEqual([
    'Rank 1: Ana 90.0',
    'Rank 2: Cara 70.0',
    'Rank 2: Ben 70.0',
    'Rank 4: Dan 0.0',
  ]);
});

it('ranks again after filtering by kind', async () => {
  await renderRanking();
  await pressTab('Candidates');
  expect(listRows()).toEqual(['Rank 1: Cara 70.0', 'Rank 2: Dan 0.0']);
});

it('includes both ends of a date range', async () => {
  await renderRanking();
  await chooseDateRange('2026-04-01', '2026-06-30');
  expect(listRows()).toEqual(['Rank 1: Cara 70.0', 'Rank 1: Ben 70.0']);
});

it('reports a range that ends before it starts', async () => {
  await renderRanking();
  await chooseDateRange('2026-06-30', '2026-04-01');
  expect(screen.getByText('The end date is before the start date.')).toBeOnTheScreen();
});

it('is empty while there are only drafts', async () => {
  await renderRanking(buildPersonRecords([buildDraft()]));
  expect(screen.getByText('No completed evaluations yet.')).toBeOnTheScreen();
});

it('is not opened a second time from one of its results', async () => {
  await renderRanking();
  await pressButton(/^Rank 1/);
  await chooseHeaderMenuItem('View ranking');
  await pressButton('Back');
  expect(screen.getByRole('heading', {name: 'Evaluator'})).toBeOnTheScreen();
});
