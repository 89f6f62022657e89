import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Caption} from '../text/Caption';
import {Card} from './Card';
import {IconDisc} from './IconDisc';

/** An action or a choice in a TileRow. `indicator` is shown opposite the icon. */
export function ActionTile({icon, accent, title, description, indicator, onPress, ...cardProps}) {
  return (
    <Card
      label={title}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.tile}
      {...cardProps}
    >
      <Row align="flex-start" justify="space-between">
        <IconDisc icon={icon} accent={accent} />
        {indicator}
      </Row>
      <View>
        <AppText variant="heading">{title}</AppText>
        <Caption>{description}</Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, gap: SPACING.sm},
});
