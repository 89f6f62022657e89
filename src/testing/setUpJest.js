import {configure} from '@testing-library/react-native';
import {AppState, View} from 'react-native';

const MEASURED_FRAME = {x: 0, y: 0, width: 320, height: 48};
// The default of 1 second for findBy and waitFor is too short on a machine under load.
const ASYNC_QUERY_TIMEOUT_MS = 15_000;

configure({asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS});

// React's development build captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 8;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes has no Intl.PluralRules, so on a phone i18next selects only the `_one` and `_other` forms.
delete Intl.PluralRules;

// The preset defines currentState as a mock function, where a phone has a string.
AppState.currentState = 'active';

// A dropdown opens only after measureInWindow calls back, which the preset's mock never does.
View.prototype.measureInWindow = callback => {
  callback(MEASURED_FRAME.x, MEASURED_FRAME.y, MEASURED_FRAME.width, MEASURED_FRAME.height);
};
