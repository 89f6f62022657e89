import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';

/** One line of FilterChips. It scrolls sideways through the gutters of its screen or card. */
export function ChipRow({children}) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

function createStyles({gutter}) {
  return StyleSheet.create({
    row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter},
    chips: {gap: SPACING.sm, paddingHorizontal: gutter},
  });
}
