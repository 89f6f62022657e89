import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../constants/sizes';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {useStyles} from '../../hooks/useStyles';
import {ButtonRow} from '../buttons/ButtonRow';
import {Caption} from '../text/Caption';

/** Holds a screen's main buttons. `hint` gives the reason when one is disabled. */
export function Footer({hint, children}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // The keyboard covers the home indicator, so a footer above it needs no inset.
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.footer, {paddingBottom: bottomInset + SPACING.md}]}>
      {hint ? (
        <Caption align="center" aria-live="polite">
          {hint}
        </Caption>
      ) : null}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

function createStyles({colors, gutter}) {
  return StyleSheet.create({
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: gutter,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
}
