import {screen} from '@testing-library/react-native';
import {buildPersonRecords} from '../../../testing/buildStaffRecords';
import {listLabels} from '../../../testing/listLabels';
import {renderApp} from '../../../testing/renderApp';
import {openHistory} from '../../../testing/screenPaths';
import {
  chooseOption,
  enterText,
  pressButton,
  pressButtonTwice,
  pressSheetButton,
  pressTab,
} from '../../../testing/userActions';

async function openNewPersonForm() {
  const platform = await renderApp(buildPersonRecords());
  await pressTab('Evaluator');
  await pressButton('Add person');
  return platform;
}

it('adds a person with a kind, employee number and team', async () => {
  await openNewPersonForm();
  await enterText('Name', ' Tom  Walsh ');
  await pressButton('Kind: Employee');
  await chooseOption('Candidate');
  await enterText('Employee number', 'E-17');
  await enterText('Team', 'North');
  await pressButton('Save');
  expect(screen.getByLabelText('Tom Walsh · Candidate · Not evaluated yet · North · E-17')).toBeOnTheScreen();
});

it('refuses a blank name', async () => {
  await openNewPersonForm();
  await enterText('Name', '   ');
  await pressButton('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('offers only profiled positions', async () => {
  await openNewPersonForm();
  await pressButton(/^Position: /);
  expect(screen.getByRole('radio')).toHaveAccessibleName('Barista');
});

it('adds a namesake as a second person after confirmation', async () => {
  await openNewPersonForm();
  await enterText('Name', 'ana ribeiro');
  await pressButton('Save');
  await pressSheetButton('Yes, save');
  expect(listLabels(/^Ana Ribeiro/i)).toHaveLength(2);
});

it('adds one person on a double tap', async () => {
  await openNewPersonForm();
  await enterText('Name', 'Tom Walsh');
  await pressButtonTwice('Save, add another');
  expect(screen.queryByText('Is this a different person?')).not.toBeOnTheScreen();
  await pressButton('Back');
  expect(listLabels(/^Tom Walsh/)).toHaveLength(1);
});

it('closes without an error when nothing was changed', async () => {
  await renderApp(buildPersonRecords());
  await openHistory();
  await pressButton('Edit person');
  await enterText('Name', 'Ana Ribeiro ');
  await pressButton('Save');
  expect(screen.getByRole('heading', {name: 'Evaluation history'})).toBeOnTheScreen();
});
