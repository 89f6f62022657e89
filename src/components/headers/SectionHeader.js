import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../../constants/sizes';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {InlineDetail} from '../text/InlineDetail';

/** `detail` follows the title in small type. `action` is an element, which moves below a title that needs the width. */
export function SectionHeader({title, detail, action}) {
  return (
    <Row justify="space-between" isWrapping style={action && styles.rowWithAction}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
        <InlineDetail text={detail} />
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The action's touch target extends into the surrounding gaps instead of adding height.
  rowWithAction: {marginVertical: -SPACING.md, paddingVertical: SPACING.md},
  action: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.md,
  },
  title: {maxWidth: '100%'},
});
