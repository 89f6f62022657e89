import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';
import {Icon} from '../text/Icon';
import {Touchable} from './Touchable';

/** The − or + button of a stepper or slider. */
export function StepButton({icon, label, isDisabled, onPress}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.square, isDisabled && styles.disabledSquare]}>
        <Icon name={icon} size={20} color={isDisabled ? 'track' : 'primaryText'} />
      </View>
    </Touchable>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    target: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: SPACING.xs},
    square: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.primaryTint,
    },
    disabledSquare: {backgroundColor: colors.input},
  });
}
