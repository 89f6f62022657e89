import {buildDraft, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {fireEvent, screen} from '@testing-library/react-native';
import {buildPersonRecords} from '../../../testing/buildStaffRecords';
import {renderApp} from '../../../testing/renderApp';
import {
  enterText,
  pressButton,
  pressCheckbox,
  pressSheetButton,
  pressTab,
} from '../../../testing/userActions';

const STAFFED_POSITION = {
  positions: [buildPosition(), buildPosition({id: 'position-2', title: 'Baker'})],
  people: [buildPerson(), buildPerson({id: 'person-2', name: 'Tom Walsh'})],
};

async function chooseMenuItem(positionTitle, itemName) {
  await pressButton(`Actions for ${positionTitle}`);
  await pressSheetButton(itemName);
}

it('filters positions by the search text', async () => {
  await renderApp();
  await enterText('Search positions', 'NURS');
  expect(screen.getByText('Nurse')).toBeOnTheScreen();
  expect(screen.queryByText('Cashier')).not.toBeOnTheScreen();
});

it('clears a search that has no match', async () => {
  await renderApp();
  await enterText('Search positions', 'Astronaut');
  await pressButton('Show all');
  expect(screen.getByText('Cashier')).toBeOnTheScreen();
});

it('opens the profile of an added position', async () => {
  await renderApp();
  await pressButton('Add position');
  await enterText('Title', 'Florist');
  await pressSheetButton('Save');
  expect(await screen.findByRole('heading', {name: 'Florist'})).toBeOnTheScreen();
});

it('refuses a title that differs from another only in case and spaces', async () => {
  await renderApp();
  await pressButton('Add position');
  await enterText('Title', ' sales  associate ');
  await pressButton('Save');
  expect(await screen.findByText('A position with this title already exists.')).toBeOnTheScreen();
});

it('renames a position', async () => {
  await renderApp();
  await chooseMenuItem('Cashier', 'Rename');
  await enterText('Title', 'Checkout Clerk');
  await pressSheetButton('Save');
  expect(screen.getByText('Checkout Clerk')).toBeOnTheScreen();
});

it('duplicates a position with its profile', async () => {
  await renderApp({positions: [buildPosition()]});
  await chooseMenuItem('Barista', 'Duplicate');
  await pressSheetButton('Save');
  await pressButton('Back');
  expect(screen.getByRole('button', {name: 'Barista (copy), 2 facets'})).toBeOnTheScreen();
});

it('deletes a swiped position after confirmation', async () => {
  await renderApp();
  fireEvent.press(screen.getAllByTestId('swipe-delete', {includeHiddenElements: true})[0]);
  expect(await screen.findByText('Delete Accountant?')).toBeOnTheScreen();
  await pressSheetButton('Delete');
  expect(screen.queryByText('Accountant')).not.toBeOnTheScreen();
});

it('deletes a position once its people are reassigned', async () => {
  await renderApp(STAFFED_POSITION);
  await chooseMenuItem('Barista', 'Delete');
  await pressSheetButton('Reassign');
  await pressButton('Reassign 2 people');
  await pressButton('Delete position');
  await pressSheetButton('Delete');
  expect(await screen.findByText('Baker')).toBeOnTheScreen();
  expect(screen.queryByText('Barista')).not.toBeOnTheScreen();
});

it('reassigns only the checked people', async () => {
  await renderApp(STAFFED_POSITION);
  await chooseMenuItem('Barista', 'Delete');
  await pressSheetButton('Reassign');
  await pressCheckbox(/Tom Walsh/);
  await pressButton('Reassign 1 person');
  expect(screen.getByRole('checkbox')).toHaveTextContent(/Tom Walsh/);
});

it('shows the first-score card until the first evaluation is completed', async () => {
  await renderApp(buildPersonRecords([buildDraft()]));
  expect(screen.getByText('Step 3 of 3 to your first score')).toBeOnTheScreen();
  await pressButton('Rate');
  await pressButton('Complete');
  await pressButton('Back');
  await pressTab('Profiler');
  expect(screen.queryByText(/to your first score/)).not.toBeOnTheScreen();
});
