import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../constants/sizes';
import {Icon} from '../text/Icon';
import {Touchable} from './Touchable';

export function IconButton({icon, label, color, size, onPress}) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center'},
});
