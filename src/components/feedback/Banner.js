import {ActivityIndicator, StyleSheet} from 'react-native';
import {SPACING} from '../../constants/sizes';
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
    <Row gap="sm" aria-live="polite" style={{paddingHorizontal: gutter, backgroundColor: colors[background]}}>
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText variant="control" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && <LinkButton color={foreground} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  message: {flex: 1, paddingVertical: SPACING.sm},
});
