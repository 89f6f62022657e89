import {createContext} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../../constants/sizes';

const MIN_BUTTON_WIDTH = 128;

export const ButtonLayoutContext = createContext(null);

/** Lays out buttons side by side at equal widths, or stacked if the font scale leaves too little room. */
export function ButtonRow({children}) {
  const {fontScale} = useWindowDimensions();
  return (
    <ButtonLayoutContext value={[styles.button, {flexBasis: MIN_BUTTON_WIDTH * fontScale}]}>
      <View style={styles.row}>{children}</View>
    </ButtonLayoutContext>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs},
});
