import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';

// The platform gives these a role.
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch'];

function isControl({type, props}) {
  // Pressability sets `onClick` on the host view of every Pressable and Touchable.
  const hasHandler = Boolean(props.onClick ?? props.onPress ?? props.onAccessibilityAction);
  return (
    typeof type === 'string' &&
    props.accessible !== false &&
    (hasHandler || NATIVE_CONTROL_TYPES.includes(type))
  );
}

function describeControl({type, props}) {
  return {
    role: NATIVE_CONTROL_TYPES.includes(type) ? type : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
  };
}

/** Returns `{role, label}` for each control that a screen reader can reach and that lacks one of the two. */
export function findUnlabeledControls() {
  return screen.UNSAFE_root.findAll(isControl)
    .filter(control => !isHiddenFromAccessibility(control))
    .map(describeControl)
    .filter(({role, label}) => !role || !label);
}
