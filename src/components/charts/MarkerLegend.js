import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {Row} from '../layout/Row';
import {Caption} from '../text/Caption';

/** Explains the marker of the ProgressBars around it. */
export function MarkerLegend({label}) {
  const styles = useStyles(createStyles);
  return (
    <Row gap="xs" justify="flex-end">
      <View style={styles.marker} />
      <Caption style={styles.label}>{label}</Caption>
    </Row>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    marker: {width: 2, height: 12, backgroundColor: colors.textPrimary},
    label: {flexShrink: 1},
  });
}
