import {buildFacet, buildPosition} from '@facetwise/domain/testing/builders.js';
import {fireEvent, screen} from '@testing-library/react-native';
import {listLabels} from '../../../testing/listLabels';
import {renderApp} from '../../../testing/renderApp';
import {openProfile} from '../../../testing/screenPaths';
import {enterText, pressButton, pressCheckbox, pressSheetButton} from '../../../testing/userActions';

it('keeps unsaved choices while a custom facet is added', async () => {
  await renderApp();
  await openProfile('Cook');
  await pressCheckbox('Teamwork');
  await pressButton('Add custom facet');
  await enterText('Name', 'Safety');
  await pressButton('Save');
  expect(listLabels(/^weight of/)).toEqual(['weight of Safety', 'weight of Teamwork']);
});

it('asks before discarding an unsaved suggested profile', async () => {
  await renderApp();
  await openProfile('Cook');
  await pressButton('Use suggested');
  await pressButton('Back');
  await pressSheetButton('Discard');
  expect(screen.getByLabelText('Cook, Unprofiled')).toBeOnTheScreen();
});

it('lets a screen reader adjust a weight, and announces its share', async () => {
  await renderApp({positions: [buildPosition()]});
  await openProfile();
  const stepper = screen.getByRole('adjustable', {name: 'weight of Teamwork'});
  fireEvent(stepper, 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});
  // 7 / (7 + 2)
  expect(stepper).toHaveAccessibilityValue({text: '7, 77.8% of score'});
});

it('names the limit when a 51st facet is added', async () => {
  const facets = Array.from({length: 50}, (_, index) =>
    buildFacet({id: `facet-${index}`, name: `Skill ${index}`}),
  );
  const profile = facets.map(({id}) => ({facetId: id, weight: 1}));
  await renderApp({facets, positions: [buildPosition({profile})]});
  await openProfile();
  await pressButton('Add custom facet');
  await enterText('Name', 'Safety');
  await pressButton('Save');
  expect(screen.getByText('A profile can have at most 50 facets.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: 'Safety'})).not.toBeChecked();
});
