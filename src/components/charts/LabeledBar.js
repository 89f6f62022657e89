import {StyleSheet} from 'react-native';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {InlineDetail} from '../text/InlineDetail';
import {ProgressBar} from './ProgressBar';

/** One row of a bar chart. `markerDescription` is the text alternative of the bar's marker. */
export function LabeledBar({label, detail, valueText, markerDescription, ...barProps}) {
  const description = [label, detail, valueText, markerDescription].filter(Boolean).join(', ');
  return (
    <Column gap="xs" accessible aria-label={description}>
      <Row align="flex-end">
        <AppText variant="label" style={styles.label}>
          {label}
          <InlineDetail text={detail} />
        </AppText>
        <AppText variant="heading">{valueText}</AppText>
      </Row>
      <ProgressBar {...barProps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
});
