import {screen} from '@testing-library/react-native';
import {buildStaffRecords} from '../../../testing/buildStaffRecords';
import {listLabels} from '../../../testing/listLabels';
import {renderApp} from '../../../testing/renderApp';
import {openRanking} from '../../../testing/screenPaths';
import {pressButton, pressCheckbox} from '../../../testing/userActions';

async function startComparison(rows) {
  await renderApp(buildStaffRecords(rows));
  await openRanking();
  await pressButton('Compare');
}

it('states the lead and the facet that makes the biggest difference', async () => {
  await startComparison([
    {name: 'Ana', values: [90, 20]},
    {name: 'Ben', values: [60, 100]},
  ]);
  expect(screen.getByText('Ana leads by 8.0')).toBeOnTheScreen();
  expect(
    screen.getByText('Teamwork makes the biggest difference. Ben is ahead on Creativity.'),
  ).toBeOnTheScreen();
});

it('states a tie', async () => {
  await startComparison([
    {name: 'Ana', values: [90, 20]},
    {name: 'Ben', values: [70, 100]},
  ]);
  expect(screen.getByText('Ana and Ben are tied')).toBeOnTheScreen();
});

it('shows ratings and notes of the shared facets only', async () => {
  const teamworkOnly = {
    profileSnapshot: [{facetId: 'teamwork', facetName: 'Teamwork', weight: 5}],
    ratings: [{facetId: 'teamwork', value: 0, note: 'Refused to help.'}],
  };
  await startComparison([
    {name: 'Ana', values: [90, 20]},
    {name: 'Ben', values: [0, 0], evaluation: teamworkOnly},
  ]);
  expect(listLabels(/%$/)).toEqual(['Teamwork, Ana, 90%', 'Teamwork, Ben, 0%']);
  expect(screen.getByText('Ben: Refused to help.')).toBeOnTheScreen();
  expect(screen.getByText(/^1 facet is left out/)).toBeOnTheScreen();
});

it('distinguishes namesakes by number and team', async () => {
  await startComparison([
    {id: 'north', name: 'Ana', team: 'North', values: [90, 90]},
    {id: 'south', name: 'Ana', team: 'South', values: [60, 60]},
  ]);
  expect(screen.getByText('1. Ana leads by 30.0')).toBeOnTheScreen();
  expect(screen.getByText(/North$/)).toBeOnTheScreen();
});

it('compares at most three evaluations', async () => {
  const names = ['Ana', 'Ben', 'Cara', 'Dan'];
  await startComparison(names.map(name => ({name, values: [50, 50]})));
  for (const name of names) {
    await pressCheckbox(new RegExp(name));
  }
  expect(screen.getByText('You can compare up to three evaluations.')).toBeOnTheScreen();
  await pressButton('Compare');
  expect(listLabels(/^Teamwork, /)).toEqual([
    'Teamwork, Ana, 50%',
    'Teamwork, Ben, 50%',
    'Teamwork, Cara, 50%',
  ]);
});
