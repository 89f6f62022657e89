import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {AppText} from '../text/AppText';
import {Caption} from '../text/Caption';
import {Card} from './Card';
import {IconDisc} from './IconDisc';

/** An action in a TileRow. */
export function ActionTile({icon, accent, title, description, onPress}) {
  return (
    <Card label={title} accessibilityHint={description} onPress={() => onPress()} style={styles.tile}>
      <IconDisc icon={icon} accent={accent} />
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
