import {splitIntoChunks} from '@facetwise/domain/collections.js';
import {parseJsonFile} from '@facetwise/domain/files/parseJsonFile.js';
import {readRosterTables} from '@facetwise/domain/roster/rosterTables.js';
import {buildPosition} from '@facetwise/domain/testing/builders.js';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {ROUTES} from './navigation/routeNames';
import {STACK_SCREENS} from './navigation/stackScreens';
import {TabNavigator} from './navigation/TabNavigator';
import {buildStaffRecords} from './testing/buildStaffRecords';
import {findUnlabeledControls} from './testing/findUnlabeledControls';
import {launchApp, renderApp} from './testing/renderApp';
import {submitScore} from './testing/reportSteps';
import {pressButton} from './testing/userActions';
import {createPhonePlatform} from './testing/workspace/createPhonePlatform';
import {setUpTestApi} from './testing/workspace/setUpTestApi';

const api = setUpTestApi();

const ROUTES_PER_LAUNCH = 16;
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

async function findUnlabeledControlsOnceLoaded() {
  await screen.findByRole('button', {name: 'Help'});
  await waitFor(() => expect(screen.queryAllByText('Loading…').length).toBe(0));
  return findUnlabeledControls();
}

/** Checks the current screen, and then the content of each tab that it shows. */
async function listViolations(routeName) {
  const controls = await findUnlabeledControlsOnceLoaded();
  for (const tab of screen.queryAllByRole('tab', {selected: false})) {
    await act(async () => fireEvent.press(tab));
    controls.push(...(await findUnlabeledControlsOnceLoaded()));
  }
  return controls.map(control => ({routeName, ...control}));
}

async function launchPhoneWithRecords() {
  await submitScore(api, {personName: 'Ana', score: 90});
  const positions = [...STAFF.positions, buildPosition({id: 'position-2', title: 'Baker'})];
  const {platform} = await createPhonePlatform(api, {...STAFF, positions, role: 'compiler'});
  await launchApp(platform);
}

describe('every control has a role and a label', () => {
  it('in onboarding', async () => {
    await launchApp();
    expect(await listViolations(ROUTES.ONBOARDING)).toEqual([]);
  });

  it('in the tabs', async () => {
    await launchPhoneWithRecords();
    expect(await listViolations(ROUTES.TABS)).toEqual([]);
  });

  it.each([
    ['a sheet', 'Help'],
    ['a dropdown', 'Kind: Employee'],
  ])('in %s', async (_description, buttonName) => {
    await renderApp({positions: [buildPosition()]});
    await pressButton('Add');
    await pressButton(buttonName);
    await screen.findByTestId('modal');
    expect(findUnlabeledControls()).toEqual([]);
  });

  const routeNameChunks = splitIntoChunks(Object.keys(STACK_SCREENS), ROUTES_PER_LAUNCH);

  it.each(routeNameChunks.map(routeNames => [routeNames]))('in the routes %j', async routeNames => {
    const paramsByRouteName = await buildParamsByRouteName();
    await launchPhoneWithRecords();
    const {navigation} = screen.UNSAFE_getByType(TabNavigator).props;
    const violations = [];
    for (const routeName of routeNames) {
      await act(async () => navigation.navigate(routeName, paramsByRouteName[routeName]));
      violations.push(...(await listViolations(routeName)));
      await act(async () => navigation.popToTop());
    }
    expect(violations).toEqual([]);
  });
});
