import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ADD_BUTTON_SIZE, SPACING} from '../../constants/sizes';
import {useTheme} from '../../hooks/useTheme';

/** Returns the props that a screen's ScrollView or list needs for gutters, insets and the keyboard. */
export function useScreenScrollProps({hasAddButton = false, gap}) {
  const {gutter} = useTheme();
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      gap,
      paddingHorizontal: gutter,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.lg + (hasAddButton ? ADD_BUTTON_SIZE + SPACING.lg : insets.bottom),
    },
  };
}
