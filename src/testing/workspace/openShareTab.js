import {act, screen} from '@testing-library/react-native';
import {launchApp} from '../renderApp';
import {pressTab} from '../userActions';
import {createPhonePlatform} from './createPhonePlatform';

let renderedPhoneNetwork;

/** Renders the app on the Share tab. `options` are those of createPhonePlatform. */
export async function openShareTab(api, options) {
  const {platform, network} = await createPhonePlatform(api, options);
  renderedPhoneNetwork = network;
  await launchApp(platform);
  await act(network.waitUntilIdle);
  await pressTab('Share');
  return {platform, network};
}

/** Asserts `text` once the phone of openShareTab has no request in flight. */
export async function expectText(text) {
  await act(renderedPhoneNetwork.waitUntilIdle);
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
