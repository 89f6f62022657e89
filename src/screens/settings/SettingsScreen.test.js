import {screen} from '@testing-library/react-native';
import {DARK_COLORS} from '../../constants/colors';
import {relaunchApp, renderApp} from '../../testing/renderApp';
import {chooseOption, enterText, pressButton, pressSheetButton, pressTab} from '../../testing/userActions';

async function openSettings() {
  const platform = await renderApp();
  await pressButton('Settings');
  return platform;
}

it('translates the screens and the common facets into the chosen language', async () => {
  await openSettings();
  await pressButton(/^Language/);
  await chooseOption('Português (Brasil)');
  await pressButton('Voltar');
  await pressTab('Competências');
  expect(screen.getByText('Criatividade')).toBeOnTheScreen();
});

it('applies the dark appearance to the app and to native views', async () => {
  const platform = await openSettings();
  await pressButton(/^Appearance/);
  await chooseOption('Dark');
  expect(screen.getByRole('heading', {name: 'Settings'})).toHaveStyle({color: DARK_COLORS.textPrimary});
  expect(platform.appearance.setOverride).toHaveBeenLastCalledWith('dark');
});

it('keeps the user name after a relaunch', async () => {
  const platform = await openSettings();
  await pressButton(/^Your name/);
  await enterText('Name', ' Marta  Silva ');
  await pressSheetButton('Save');
  await relaunchApp(platform);
  await pressButton('Settings');
  expect(screen.getByLabelText('Your name, Marta Silva')).toBeOnTheScreen();
});
