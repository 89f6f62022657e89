import {useRef} from 'react';
import {Pressable, StyleSheet} from 'react-native';

/** Base of every pressable control: it has a role, the accessibility `label` and press feedback. */
export function Touchable({label, role = 'button', style, onPress, ...pressableProps}) {
  const isPressHandled = useRef(false);

  // A busy JavaScript thread receives both taps of a double tap in one task, before React can render the first.
  function handlePress(event) {
    if (isPressHandled.current) {
      return;
    }
    isPressHandled.current = true;
    Promise.resolve().then(() => {
      isPressHandled.current = false;
    });
    onPress(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
