import {screen} from '@testing-library/react-native';
import {buildPersonRecords} from '../../../testing/buildStaffRecords';
import {renderApp} from '../../../testing/renderApp';
import {enterText, pressButton, pressTab} from '../../../testing/userActions';

beforeEach(async () => {
  await renderApp(buildPersonRecords());
  await pressTab('Evaluator');
});

it('hides the progress counts during a search', async () => {
  await enterText('Search people', 'Ana');
  expect(screen.queryByLabelText('Not started: 1')).not.toBeOnTheScreen();
});

it('keeps an active progress filter visible during a search', async () => {
  await pressButton('Not started: 1');
  await enterText('Search people', 'Ana');
  expect(screen.getByLabelText('Not started: 1')).toBeSelected();
});
