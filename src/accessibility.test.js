import {parseJsonFile} from '@facetwise/domain/files/parseJsonFile.js';
import {readRosterTables} from '@facetwise/domain/roster/rosterTables.js';
import {buildPosition} from '@facetwise/domain/testing/builders.js';
import {act, screen, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {ROUTES} from './navigation/routeNames';
import {STACK_SCREENS} from './navigation/stackScreens';
import {TabNavigator} from './navigation/TabNavigator';
import {buildStaffRecords} from './testing/buildStaffRecords';
import {findUnlabeledControls} from './testing/findUnlabeledControls';
import {launchApp} from './testing/renderApp';
import {submitScore} from './testing/reportSteps';
import {pressTab} from './testing/userActions';
import {createPhonePlatform} from './testing/workspace/createPhonePlatform';
import {setUpTestApi} from './testing/workspace/setUpTestApi';

const api = setUpTestApi();

const STAFF = buildStaffRecords([
  {name: 'Ana', team: 'North', values: [90, 20]},
  {name: 'Ben', kind: 'candidate', values: [60, 100]},
]);

async function buildParamsByRouteName() {
  const backupBytes = readFileSync(require.resolve('@facetwise/domain/files/fixtures/backup-format-1.json'));
  return {
    [ROUTES.POSITION_PROFILE]: {positionId: 'position-1'},
    [ROUTES.REASSIGN_PEOPLE]: {positionId: 'position-1'},
    [ROUTES.RANKING]: {positionId: 'position-1'},
    [ROUTES.RATING]: {personId: 'Ben'},
    [ROUTES.EVALUATION_HISTORY]: {personId: 'Ana'},
    [ROUTES.EVALUATION_RESULT]: {evaluationId: 'evaluation-Ana'},
    [ROUTES.COMPARE]: {evaluationIds: ['evaluation-Ana', 'evaluation-Ben']},
    [ROUTES.ROSTER_IMPORT]: {
      fileName: 'staff.csv',
      tables: readRosterTables(Buffer.from('Name,Position\nTom Walsh,Cook')),
    },
    [ROUTES.JSON_IMPORT]: {fileName: 'backup.json', file: await parseJsonFile(backupBytes)},
    [ROUTES.CODE_ENTRY]: {email: 'ana@northside.example'},
    [ROUTES.PERSON_REPORT]: {personId: 'Ana', personName: 'Ana', filters: {}},
  };
}

async function listViolations(routeName) {
  await screen.findByRole('button', {name: 'Help'});
  await waitFor(() => expect(screen.queryAllByText('Loading…').length).toBe(0));
  return findUnlabeledControls().map(control => ({routeName, ...control}));
}

it('gives every control of onboarding a role and a label', async () => {
  await launchApp();
  expect(await listViolations(ROUTES.ONBOARDING)).toEqual([]);
});

it('gives every control of every tab and stack route a role and a label', async () => {
  const paramsByRouteName = await buildParamsByRouteName();
  await submitScore(api, {personName: 'Ana', score: 90});
  const positions = [...STAFF.positions, buildPosition({id: 'position-2', title: 'Baker'})];
  const {platform, network} = await createPhonePlatform(api, {...STAFF, positions, role: 'compiler'});
  await launchApp(platform);
  const {navigation} = screen.UNSAFE_getByType(TabNavigator).props;
  const violations = [];

  for (const routeName of [ROUTES.PROFILER, ROUTES.EVALUATOR, ROUTES.SHARE]) {
    await pressTab(routeName);
    violations.push(...(await listViolations(routeName)));
  }
  for (const routeName of Object.keys(STACK_SCREENS)) {
    await act(async () => navigation.navigate(routeName, paramsByRouteName[routeName]));
    await act(network.waitUntilIdle);
    violations.push(...(await listViolations(routeName)));
    await act(async () => navigation.popToTop());
  }

  expect(violations).toEqual([]);
});
