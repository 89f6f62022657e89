import {StyleSheet} from 'react-native';
import {ADD_BUTTON_SIZE, RADIUS, SPACING} from '../../constants/sizes';
import {useStyles} from '../../hooks/useStyles';
import {Icon} from '../text/Icon';
import {Touchable} from './Touchable';

export function AddButton({label, onPress}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

function createStyles({colors, gutter}) {
  return StyleSheet.create({
    button: {
      position: 'absolute',
      right: gutter,
      bottom: SPACING.lg,
      width: ADD_BUTTON_SIZE,
      height: ADD_BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: colors.primary,
      boxShadow: `0 4px 10px ${colors.shadow}`,
    },
  });
}
