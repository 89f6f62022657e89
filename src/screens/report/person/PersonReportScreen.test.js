import {buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {listLabels} from '../../../testing/listLabels';
import {readStoredRecords} from '../../../testing/renderApp';
import {openReport, submitScore} from '../../../testing/reportSteps';
import {
  chooseHeaderMenuItem,
  enterText,
  pressButton,
  pressSheetButton,
  pressTab,
} from '../../../testing/userActions';
import {openShareTab} from '../../../testing/workspace/openShareTab';
import {setUpTestApi} from '../../../testing/workspace/setUpTestApi';

const api = setUpTestApi();

async function openPersonReport() {
  await submitScore(api, {personName: 'Ana', score: 90});
  await submitScore(api, {personName: 'Ana', score: 60, loginName: 'compiler'});
  await openReport(api, 'People');
  await pressButton(/Ana · 75\.0 · 2 evaluators · 60\.0–90\.0/);
}

it('shows evaluators side by side and marks facets where they differ by 30', async () => {
  await openPersonReport();
  expect(await screen.findAllByText('Differ by 30')).toHaveLength(2);
  expect(listLabels(/^Teamwork/).sort()).toEqual(['Teamwork, Helen Park, 60%', 'Teamwork, Marcus Reed, 90%']);
});

it('removes a voided evaluation from the average and records who voided it', async () => {
  await openPersonReport();
  await pressButton('Void: Marcus Reed');
  await enterText('Reason', 'Wrong person');
  await pressSheetButton('Void');
  expect(await screen.findByLabelText('60.0 out of 100')).toBeOnTheScreen();
  expect(screen.getByText(/^Voided by Helen Park/)).toBeOnTheScreen();
});

it('hires a candidate from their panel result', async () => {
  await submitScore(api, {personName: 'Ana', score: 90, personKind: 'candidate'});
  const people = [buildPerson({id: 'Ana', name: 'Ana', kind: 'candidate'})];
  const {platform} = await openShareTab(api, {role: 'compiler', positions: [buildPosition()], people});
  await pressButton('Summary report, All periods');
  await pressTab('People');
  await pressButton(/Ana · 90\.0/);
  await chooseHeaderMenuItem('Hire');
  await pressSheetButton('Hire');
  expect(await readStoredRecords(platform, 'people')).toMatchObject([{kind: 'employee'}]);
});

it('erases a person after stating what stays on phones', async () => {
  await openPersonReport();
  await chooseHeaderMenuItem('Erase from workspace');
  expect(screen.getByText(/phones keep the evaluations that they wrote/)).toBeOnTheScreen();
  await pressSheetButton('Erase');
  expect(await screen.findByText('Evaluated · 0')).toBeOnTheScreen();
});
