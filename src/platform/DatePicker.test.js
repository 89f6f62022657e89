import {render, screen} from '@testing-library/react-native';
import {DatePicker} from './DatePicker';

// Renders the library's own JavaScript with no native module, so these tests also cover its patch.
function renderNativeProps(props) {
  render(<DatePicker date={new Date(2026, 2, 31)} language="en" accessibilityLabel="Date" {...props} />);
  return screen.getByLabelText('Date').props;
}

it('shows a date without a time', () => {
  expect(renderNativeProps().mode).toBe('date');
});

it("follows the app's language", () => {
  expect(renderNativeProps({language: 'pt'}).locale).toBe('pt');
});

it("follows the app's dark theme on a phone in light mode", () => {
  expect(renderNativeProps({isDark: true}).theme).toBe('dark');
});
