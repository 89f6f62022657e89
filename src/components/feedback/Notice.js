import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../constants/sizes';
import {useTheme} from '../../hooks/useTheme';
import {LinkButton} from '../buttons/LinkButton';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

export const NOTICE_TONES = {
  neutral: {background: 'input', foreground: 'textSecondary', defaultIcon: 'information-outline'},
  info: {background: 'primaryTint', foreground: 'primaryText', defaultIcon: 'information-outline'},
  warning: {background: 'warningTint', foreground: 'warningText', defaultIcon: 'alert-outline'},
  error: {background: 'errorTint', foreground: 'errorText', defaultIcon: 'alert-circle-outline'},
};

/** An explanation among a screen's cards. `action` is `{label, onPress}`. */
export function Notice({tone = 'info', icon, title, message, action}) {
  const {colors} = useTheme();
  const {background, foreground, defaultIcon} = NOTICE_TONES[tone];
  return (
    <Row
      gap="sm"
      align="flex-start"
      aria-live="polite"
      style={[styles.notice, {backgroundColor: colors[background]}]}
    >
      <Icon name={icon ?? defaultIcon} size={18} color={foreground} />
      <View style={styles.texts}>
        {title ? <AppText variant="link">{title}</AppText> : null}
        <AppText variant="caption">{message}</AppText>
        {action && (
          <Row style={styles.action}>
            <LinkButton color={foreground} trailingIcon="chevron-right" {...action} />
          </Row>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {padding: SPACING.md, borderRadius: RADIUS.card},
  texts: {flex: 1},
  action: {marginTop: -SPACING.xs, marginBottom: -SPACING.md},
});
