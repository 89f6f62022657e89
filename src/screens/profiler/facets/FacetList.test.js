import {buildFacet, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {readStoredRecords, renderApp} from '../../../testing/renderApp';
import {openProfile, openRating} from '../../../testing/screenPaths';
import {dragSlider, enterText, pressButton, pressSheetButton, pressTab} from '../../../testing/userActions';

async function chooseFacetMenuItem(facetName, itemName) {
  await pressTab('Facets');
  await pressButton(`Actions for ${facetName}`);
  await pressSheetButton(itemName);
}

async function enterNewFacetName(name) {
  await pressTab('Facets');
  await pressButton('Add custom facet');
  await enterText('Name', name);
}

it('keeps a hidden facet in its profiles and does not offer it for others', async () => {
  await renderApp({positions: [buildPosition()]});
  await chooseFacetMenuItem('Teamwork', 'Hide');
  await pressTab('Positions');
  await openProfile('Barista');
  expect(screen.getByRole('checkbox', {name: 'Teamwork'})).toBeChecked();
  await pressButton('Back');
  await openProfile('Cook');
  expect(screen.queryByText('Teamwork')).not.toBeOnTheScreen();
});

it('explains why a common facet has no Delete', async () => {
  await renderApp();
  await pressTab('Facets');
  await pressButton('Actions for Teamwork');
  expect(screen.getByText(/You can hide them, but not edit or delete them/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Delete'})).not.toBeOnTheScreen();
});

it('deletes an unused custom facet after confirmation', async () => {
  await renderApp({facets: [buildFacet()]});
  await chooseFacetMenuItem('Safety', 'Delete');
  await pressSheetButton('Delete');
  expect(screen.queryByText('Safety')).not.toBeOnTheScreen();
});

it('refuses a name that differs from another only in case', async () => {
  await renderApp();
  await enterNewFacetName('TEAMWORK');
  await pressButton('Save');
  expect(screen.getByText('A facet with this name already exists.')).toBeOnTheScreen();
});

it('offers to unhide the hidden facet that has the entered name', async () => {
  const platform = await renderApp({facets: [buildFacet({hidden: true})]});
  await enterNewFacetName('safety');
  await pressButton('Unhide');
  expect(await readStoredRecords(platform, 'facets')).toContainEqual(buildFacet({hidden: false}));
});

it('shows the guide and question of a custom facet when a candidate is rated', async () => {
  await renderApp({
    facets: [buildFacet()],
    positions: [buildPosition({profile: [{facetId: 'facet-1', weight: 5}]})],
    people: [buildPerson({kind: 'candidate'})],
  });
  await pressTab('Facets');
  await pressButton('Safety');
  await pressButton('Add a rating guide');
  await enterText('Strong', 'Reports hazards.');
  await enterText('Interview question', 'When did you last stop unsafe work?');
  await pressButton('Save');
  await openRating();
  await dragSlider('Safety', 70);
  expect(screen.getByText('Strong. Reports hazards.')).toBeOnTheScreen();
  expect(screen.getByText('When did you last stop unsafe work?')).toBeOnTheScreen();
});
