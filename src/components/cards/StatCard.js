import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../../constants/typography';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../text/AppText';
import {Caption} from '../text/Caption';
import {Card} from './Card';
import {IconDisc} from './IconDisc';

const MAX_FULL_SIZE_COUNT = 999;

/** A count in a TileRow. With `onPress` it is a filter, which is on while `isSelected`. */
export function StatCard({icon, accent, label, count, isSelected, onPress}) {
  const {formatCount} = useFormatters();
  const description = `${label}: ${formatCount(count)}`;
  const cardProps = onPress
    ? {label: description, 'aria-selected': isSelected, isSelected, onPress}
    : {accessible: true, 'aria-label': description};
  return (
    <Card {...cardProps} style={styles.card}>
      <IconDisc icon={icon} accent={accent} />
      <View style={styles.texts}>
        <Caption maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>{label}</Caption>
        <AppText variant={count > MAX_FULL_SIZE_COUNT ? 'title' : 'number'} maxFontSizeMultiplier={1}>
          {formatCount(count)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, gap: SPACING.sm, padding: SPACING.md, paddingRight: SPACING.xs, paddingBottom: SPACING.sm},
  texts: {flexGrow: 1, justifyContent: 'space-between'},
});
