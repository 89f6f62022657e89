import {screen} from '@testing-library/react-native';
import {launchApp} from '../../testing/renderApp';
import {pressButton} from '../../testing/userActions';

it('leads through three pages to the Profiler', async () => {
  await launchApp();
  expect(screen.getByText('Decide what matters')).toBeOnTheScreen();
  await pressButton('Next');
  expect(screen.getByText('Rate what you see')).toBeOnTheScreen();
  await pressButton('Next');
  expect(screen.getByText('Compare fairly')).toBeOnTheScreen();
  await pressButton('Get started');
  expect(screen.getByRole('heading', {name: 'Profiler'})).toBeOnTheScreen();
});
