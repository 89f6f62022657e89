import {StyleSheet, View} from 'react-native';
import {COMPACT_MAX_FONT_SCALE} from '../../constants/typography';
import {AppText} from './AppText';
import {Caption} from './Caption';

/** A `valueText` over its `label`, taking an equal part of a Row. */
export function Statistic({valueText, label, color}) {
  return (
    <View accessible style={styles.statistic}>
      <AppText variant="subtitle" color={color} align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {valueText}
      </AppText>
      <Caption align="center" numberOfLines={3} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: {flex: 1},
});
