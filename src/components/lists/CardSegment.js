import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';

/** One row's part of a card. Consecutive segments of a virtualized list look like a single card. */
export function CardSegment({isFirst, isLast, children}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

function createStyles({colors, gutter}) {
  return StyleSheet.create({
    segment: {
      paddingHorizontal: gutter,
      overflow: 'hidden',
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstSegment: {borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
    lastSegment: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    divider: {height: 1, backgroundColor: colors.border},
  });
}
