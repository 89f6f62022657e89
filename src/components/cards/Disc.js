import {StyleSheet, View} from 'react-native';
import {DISC_SIZE, RADIUS} from '../../constants/sizes';
import {useTheme} from '../../hooks/useTheme';

export function Disc({color, size = DISC_SIZE, children}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.disc, {width: size, height: size, backgroundColor: colors[color]}]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round},
});
