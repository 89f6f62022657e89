import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../../constants/typography';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

export const CHIP_TONES = {
  neutral: {background: 'input', foreground: 'textSecondary'},
  primary: {background: 'primary', foreground: 'onPrimary'},
  tint: {background: 'primaryTint', foreground: 'primaryText'},
  purple: {background: 'purpleTint', foreground: 'purpleText'},
  yellow: {background: 'yellow', foreground: 'onAccent'},
  green: {background: 'green', foreground: 'onAccent'},
  orange: {background: 'orange', foreground: 'onAccent'},
  error: {background: 'errorTint', foreground: 'errorText'},
};

export function Chip({label, tone = 'neutral', icon}) {
  const {colors} = useTheme();
  const {background, foreground} = CHIP_TONES[tone];
  return (
    <View style={[styles.chip, {backgroundColor: colors[background]}]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="chip" color={foreground} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.chip,
  },
});
