import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {BAR_MAX_FONT_SCALE} from '../../constants/typography';
import {useTheme} from '../../hooks/useTheme';
import {LinkButton} from '../buttons/LinkButton';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

export const BANNER_TONES = {
  info: {background: 'primaryTint', foreground: 'primaryText'},
  warning: {background: 'yellow', foreground: 'onAccent'},
  error: {background: 'danger', foreground: 'onPrimary'},
};

/** A full-width status bar under the header. `action` is `{label, onPress}`. */
export function Banner({tone, icon, message, isBusy = false, action}) {
  const {colors, gutter} = useTheme();
  const {background, foreground} = BANNER_TONES[tone];
  return (
    <Row
      gap="sm"
      justify="flex-end"
      isWrapping
      aria-live="polite"
      style={[styles.banner, {paddingHorizontal: gutter, backgroundColor: colors[background]}]}
    >
      <Row gap="sm" style={styles.status}>
        {isBusy ? (
          <ActivityIndicator color={colors[foreground]} />
        ) : (
          <Icon name={icon} size={20} color={foreground} />
        )}
        <AppText
          variant="control"
          color={foreground}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
      </Row>
      {action && (
        <View style={styles.action}>
          <LinkButton color={foreground} {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {paddingVertical: SPACING.sm},
  // An action that needs more than the remaining width moves to a second line.
  status: {flexBasis: '65%', flexGrow: 1},
  message: {flex: 1},
  action: {marginVertical: -SPACING.sm},
});
