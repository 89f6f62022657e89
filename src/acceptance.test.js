import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {listLabels} from './testing/listLabels';
import {launchApp, renderApp} from './testing/renderApp';
import {openProfile, openRanking, openRating, openResult} from './testing/screenPaths';
import {
  chooseOption,
  dragSlider,
  enterText,
  pressButton,
  pressCheckbox,
  pressSheetButton,
  pressTab,
} from './testing/userActions';
import en from './translations/en';

const POSITION_ID = 'sales-associate';
/** Sales Associate with teamwork at weight 8 and creativity at weight 2, and Ana Ribeiro assigned to it. */
const PROFILED_RECORDS = {
  positions: [buildPosition({id: POSITION_ID, title: 'Sales Associate'})],
  people: [buildPerson({positionId: POSITION_ID})],
};

async function pressButtonRepeatedly(name, pressCount) {
  for (let index = 0; index < pressCount; index += 1) {
    await pressButton(name);
  }
}

async function completeEvaluation(personName, valuesByFacetName) {
  await openRating(personName);
  for (const [facetName, value] of Object.entries(valuesByFacetName)) {
    await dragSlider(facetName, value);
  }
  await pressButton('Complete');
}

it('starts a fresh install with 15 unprofiled positions and no people', async () => {
  await launchApp();
  await pressButton('Skip');
  expect(listLabels(/^Actions for /)).toHaveLength(15);
  expect(screen.getAllByText('Unprofiled')).toHaveLength(15);
  await pressTab('Evaluator');
  expect(screen.getByText('Add a person after profiling a position.')).toBeOnTheScreen();
});

it('saves weights 8 and 2 as "2 facets" with shares of 80% and 20%', async () => {
  await renderApp();
  await openProfile('Sales Associate');
  await pressCheckbox('Teamwork');
  await pressButtonRepeatedly('Increase weight of Teamwork', 3);
  await pressCheckbox('Creativity');
  await pressButtonRepeatedly('Decrease weight of Creativity', 3);
  await pressButton('Save');
  await pressButton('Sales Associate, 2 facets');
  expect(screen.getByRole('checkbox', {name: 'Teamwork'})).toHaveTextContent(/Teamwork80%$/);
  expect(screen.getByRole('checkbox', {name: 'Creativity'})).toHaveTextContent(/Creativity20%$/);
});

it('disables Save with a hint while a profile has no facets', async () => {
  await renderApp();
  await openProfile('Sales Associate');
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  expect(screen.getByText('Choose at least one facet to save this profile.')).toBeOnTheScreen();
});

it('scores ratings 90 and 20 at weights 8 and 2 as 76.0', async () => {
  await renderApp(PROFILED_RECORDS);
  await completeEvaluation('Ana Ribeiro', {Teamwork: 90, Creativity: 20});
  expect(screen.getByLabelText('76.0 out of 100')).toBeOnTheScreen();
});

it('keeps an evaluation with an unrated facet as a draft', async () => {
  await renderApp(PROFILED_RECORDS);
  await openRating();
  await dragSlider('Teamwork', 90);
  expect(screen.getByRole('button', {name: 'Complete'})).toBeDisabled();
  await pressButton('Save draft');
  expect(screen.getByLabelText(/1 of 2 rated · Draft$/)).toBeOnTheScreen();
});

it('keeps a completed score after its weights change', async () => {
  await renderApp({...PROFILED_RECORDS, evaluations: [buildEvaluation({positionId: POSITION_ID})]});
  await openProfile('Sales Associate');
  await pressButtonRepeatedly('Decrease weight of Teamwork', 6);
  await pressButton('Save');
  await openResult();
  expect(screen.getByLabelText('76.0 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Teamwork, weight 8, 90%')).toBeOnTheScreen();
});

it('refuses to delete a custom facet that a profile uses, and offers Hide', async () => {
  await renderApp();
  await openProfile('Sales Associate');
  await pressButton('Add custom facet');
  await enterText('Name', 'Safety');
  await pressButton('Save');
  await pressButton('Save');
  await pressTab('Facets');
  await pressButton('Actions for Safety');
  await pressSheetButton('Delete');
  expect(screen.getByText('Safety can’t be deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Hide'})).toBeOnTheScreen();
});

it('blocks the deletion of a position that has a person', async () => {
  await renderApp(PROFILED_RECORDS);
  await pressButton('Actions for Sales Associate');
  await pressSheetButton('Delete');
  expect(screen.getByText('Reassign 1 person first')).toBeOnTheScreen();
});

it('ranks candidates scored 76.0 and 55.5 in that order', async () => {
  const profile = [
    {facetId: 'teamwork', weight: 9},
    {facetId: 'creativity', weight: 1},
  ];
  const people = ['Daniel', 'Tom'].map(name => buildPerson({id: name, name, kind: 'candidate'}));
  await renderApp({positions: [buildPosition({profile})], people});
  await completeEvaluation('Tom', {Teamwork: 75, Creativity: 85});
  await pressButtonRepeatedly('Back', 2);
  await completeEvaluation('Daniel', {Teamwork: 55, Creativity: 60});
  await pressButtonRepeatedly('Back', 2);
  await openRanking();
  expect(listLabels(/^Rank \d/)).toEqual([
    expect.stringContaining('Rank 1 · Tom · Candidate · 76.0'),
    expect.stringContaining('Rank 2 · Daniel · Candidate · 55.5'),
  ]);
});

it('shows scrollable Help for the Rating screen, with a support mail that has the version', async () => {
  const platform = await renderApp(PROFILED_RECORDS);
  await openRating();
  await pressButton('Help');
  const scrollView = within(screen.getByTestId('modal')).UNSAFE_getByType(ScrollView);
  expect(within(scrollView).getByText(en.help.Rating.intro)).toBeOnTheScreen();
  await pressButton('Contact support');
  expect(decodeURIComponent(platform.links.openedUrls[0])).toMatch(
    /^mailto:support@facetwise\.example\?.*Facetwise 1\.2\.3 \(45\).*Pixel 8, Android 15/s,
  );
});

it('leads from onboarding to a first score in at most 12 taps', async () => {
  await launchApp();
  await pressButton('Skip');
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton('Start');
  await chooseOption('Driver');
  await pressButton('Use suggested');
  await pressButton('Save');
  await pressButton('Add');
  await enterText('Name', 'Ana Ribeiro');
  await pressButton('Save');
  await pressButton('Rate');
  for (const facetName of ['Reliability', 'Judgment', 'Productivity', 'Customer focus']) {
    await dragSlider(facetName, 80);
  }
  await pressButton('Complete');

  expect(screen.getByLabelText('80.0 out of 100')).toBeOnTheScreen();
  expect(pressSpy).toHaveBeenCalled();
  expect(pressSpy.mock.calls.length).toBeLessThanOrEqual(12);
});
