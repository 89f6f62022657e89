import {screen, within} from '@testing-library/react-native';
import {buildPersonRecords, buildStaffRecords} from '../../../testing/buildStaffRecords';
import {listLabels} from '../../../testing/listLabels';
import {relaunchApp, renderApp} from '../../../testing/renderApp';
import {openRating} from '../../../testing/screenPaths';
import {chooseOption, enterText, pressButton, pressTab} from '../../../testing/userActions';

const STAFF = buildStaffRecords([
  {name: 'Ana', team: 'North', values: [0, 0], evaluation: {periodLabel: 'Spring'}},
  {
    name: 'Ben',
    team: 'North',
    values: [90, null],
    evaluation: {periodLabel: 'Spring', status: 'draft', score: null, profileSnapshot: []},
  },
  {
    id: 'lucia',
    name: 'Lúcia',
    team: 'South',
    kind: 'candidate',
    values: [90, 20],
    evaluation: {periodLabel: 'Winter'},
  },
]);

async function openPeopleList() {
  const platform = await renderApp(STAFF);
  await pressTab('Evaluator');
  return platform;
}

async function choosePeriod(periodLabel) {
  await pressButton(/^Period: /);
  await chooseOption(periodLabel);
}

function listNames() {
  return listLabels(/ · (Employee|Candidate) · /).map(label => label.split(' · ')[0]);
}

it('shows a latest score of 0 as 0.0', async () => {
  await openPeopleList();
  expect(within(screen.getByLabelText(/^Ana/)).getByText('0.0')).toBeOnTheScreen();
});

it('searches names regardless of case and accents', async () => {
  await openPeopleList();
  await enterText('Search people', 'LUCIA');
  expect(listNames()).toEqual(['Lúcia']);
});

it('filters by kind', async () => {
  await openPeopleList();
  await pressTab('Employees');
  expect(listNames()).toEqual(['Ana', 'Ben']);
});

it('offers to add the first candidate on an empty Candidates tab', async () => {
  await renderApp(buildPersonRecords());
  await pressTab('Evaluator');
  await pressTab('Candidates');
  expect(screen.getByText('No candidates yet')).toBeOnTheScreen();
  await pressButton('Add person');
  expect(screen.getByLabelText('Kind: Candidate')).toBeOnTheScreen();
});

it('filters by each progress count of the chosen period', async () => {
  await openPeopleList();
  await choosePeriod('Spring');
  await pressButton('Done: 1');
  expect(listNames()).toEqual(['Ana']);
  await pressButton('Drafts: 1');
  expect(listNames()).toEqual(['Ben']);
  await pressButton('Not started: 1');
  expect(listNames()).toEqual(['Lúcia']);
});

it('starts a new evaluation in the chosen period', async () => {
  await openPeopleList();
  await choosePeriod('Winter');
  await openRating('Ana');
  expect(screen.getByLabelText(/^Period and date: Winter/)).toBeOnTheScreen();
});

it('remembers the team filter after a relaunch', async () => {
  const platform = await openPeopleList();
  await pressButton('Team: All teams');
  await chooseOption('South');
  await relaunchApp(platform);
  await pressTab('Evaluator');
  expect(listNames()).toEqual(['Lúcia']);
});
