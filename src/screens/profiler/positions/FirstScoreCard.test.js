import {buildDraft} from '@facetwise/domain/testing/builders.js';
import {screen} from '@testing-library/react-native';
import {buildPersonRecords} from '../../../testing/buildStaffRecords';
import {renderApp} from '../../../testing/renderApp';
import {pressButton, pressTab} from '../../../testing/userActions';

it('is shown until the first evaluation is completed', async () => {
  await renderApp(buildPersonRecords([buildDraft()]));
  expect(screen.getByText('Step 3 of 3 to your first score')).toBeOnTheScreen();
  await pressButton('Rate');
  await pressButton('Complete');
  await pressButton('Back');
  await pressTab('Profiler');
  expect(screen.queryByText(/to your first score/)).not.toBeOnTheScreen();
});
