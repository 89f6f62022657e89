import {screen} from '@testing-library/react-native';

/** Returns the accessibility labels that match `pattern`, in screen order. */
export function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({props}) => props['aria-label'] ?? props.accessibilityLabel);
}
