import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';

/** Horizontal layout. `gap` is a key of SPACING; `align` and `justify` are flexbox values. */
export function Row({gap = 'md', align = 'center', justify, isWrapping = false, style, ...viewProps}) {
  const layoutStyle = {columnGap: SPACING[gap], alignItems: align, justifyContent: justify};
  return <View {...viewProps} style={[styles.row, isWrapping && styles.wrappingRow, layoutStyle, style]} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrappingRow: {flexWrap: 'wrap', rowGap: SPACING.xs},
});
