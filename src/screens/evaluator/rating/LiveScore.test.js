import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {buildPersonRecords} from '../../../testing/buildStaffRecords';
import {renderApp} from '../../../testing/renderApp';
import {openRating} from '../../../testing/screenPaths';

const KEYBOARD_EVENT = {endCoordinates: {screenX: 0, screenY: 500, width: 390, height: 344}};

/** Emits the events of the current platform. `transitionName` is Show or Hide. */
function emitKeyboardEvents(transitionName) {
  return act(async () => {
    if (Platform.OS === 'ios') {
      DeviceEventEmitter.emit(`keyboardWill${transitionName}`, KEYBOARD_EVENT);
    }
    DeviceEventEmitter.emit(`keyboardDid${transitionName}`, KEYBOARD_EVENT);
  });
}

beforeEach(async () => {
  await renderApp(buildPersonRecords());
  await openRating();
  await emitKeyboardEvents('Show');
});

it('is hidden while the keyboard is open', () => {
  expect(screen.queryByText('0 of 2 rated')).not.toBeOnTheScreen();
});

it('is shown again when the keyboard closes', async () => {
  await emitKeyboardEvents('Hide');
  expect(screen.getByText('0 of 2 rated')).toBeOnTheScreen();
});
