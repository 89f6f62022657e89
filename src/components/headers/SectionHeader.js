import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {InlineDetail} from '../text/InlineDetail';

/** `detail` follows the title in small type. `action` is an element, usually a LinkButton. */
export function SectionHeader({title, detail, action}) {
  return (
    <Row style={action && styles.rowWithAction}>
      <AppText role="heading" variant="heading" style={[styles.title, action && styles.titleWithAction]}>
        {title}
        <InlineDetail text={detail} />
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The action's touch target extends into the surrounding gaps instead of adding height.
  rowWithAction: {marginVertical: -SPACING.md},
  titleWithAction: {paddingVertical: SPACING.md},
  title: {flex: 1},
  action: {maxWidth: '55%'},
});
