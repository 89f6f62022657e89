import {Pressable, StyleSheet} from 'react-native';

/** Base of every pressable control: it has a role, the accessibility `label` and press feedback. */
export function Touchable({label, role = 'button', style, ...pressableProps}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
