import {useContext} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {CONTROL_HEIGHT, RADIUS, SPACING} from '../../constants/sizes';
import {useTheme} from '../../hooks/useTheme';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';
import {ButtonLayoutContext} from './ButtonRow';
import {Touchable} from './Touchable';

export const BUTTON_VARIANTS = {
  filled: {background: 'primary', border: 'primary', foreground: 'onPrimary'},
  outlined: {background: 'surface', border: 'primaryText', foreground: 'primaryText'},
  destructive: {background: 'danger', border: 'danger', foreground: 'onPrimary'},
  disabled: {background: 'border', border: 'border', foreground: 'textSecondary'},
};

export function Button({label, icon, variant = 'filled', isDisabled = false, isLoading = false, onPress}) {
  const {colors} = useTheme();
  const layoutStyle = useContext(ButtonLayoutContext);
  const {background, border, foreground} = BUTTON_VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[styles.button, layoutStyle, {backgroundColor: colors[background], borderColor: colors[border]}]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="heading" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  label: {flexShrink: 1},
});
