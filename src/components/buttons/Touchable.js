import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {CloseSheetContext} from '../sheets/BottomSheet';

/** Base of every pressable control: it has a role, the accessibility `label` and press feedback. */
export function Touchable({label, role = 'button', style, onPress, ...pressableProps}) {
  const navigation = useContext(NavigationContext);
  const isInSheet = useContext(CloseSheetContext) !== null;

  // The second tap of a double tap can arrive after the first has navigated, and would save or go back again.
  function handlePress(event) {
    if (isInSheet || !navigation || navigation.isFocused()) {
      onPress(event);
    }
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
