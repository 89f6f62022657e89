import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Rendered instead of a screen whose record was deleted or locked, by the user or by a pull. It closes that screen. */
export function AutomaticBack() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation]);

  return null;
}
