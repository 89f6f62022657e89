import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

const MAX_WIDTH = 280;

export function FilterChip({
  label,
  accessibilityLabel = label,
  icon,
  trailingIcon,
  isSelected = false,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    target: {minHeight: MIN_TOUCH_SIZE, maxWidth: MAX_WIDTH, flexShrink: 1, justifyContent: 'center'},
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.control,
      backgroundColor: colors.surface,
    },
    selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
    label: {flexShrink: 1},
  });
}
