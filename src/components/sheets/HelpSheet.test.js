import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {launchApp} from '../../testing/renderApp';
import {pressButton} from '../../testing/userActions';

it('opens the website', async () => {
  const platform = await launchApp();
  await pressButton('Help');
  await pressButton('Website');
  expect(platform.links.openedUrls).toEqual(['https://facetwise.example']);
});

it('shows the support address if no mail app opens it', async () => {
  const platform = await launchApp();
  platform.links.openUrl.mockRejectedValueOnce(new Error('no handler for mailto'));
  await pressButton('Help');
  await pressButton('Contact support');
  expect(screen.getByText(/copy the address: support@facetwise\.example/)).toBeOnTheScreen();
});

it('closes on the Android Back button', async () => {
  await launchApp();
  await pressButton('Help');
  fireEvent(screen.getByTestId('modal'), 'requestClose');
  await waitFor(() => expect(screen.queryAllByTestId('modal').length).toBe(0));
});
