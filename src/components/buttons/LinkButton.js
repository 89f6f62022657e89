import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, SPACING} from '../../constants/sizes';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';
import {Touchable} from './Touchable';

export function LinkButton({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  color = 'primaryText',
  onPress,
}) {
  return (
    <Touchable label={accessibilityLabel} onPress={() => onPress()} style={styles.link}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="link" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  label: {flexShrink: 1},
});
