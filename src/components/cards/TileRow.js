import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';

export function TileRow({children}) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
});
