import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../../hooks/useTheme';

/** Decorative: the enclosing control or the adjacent text carries the accessibility label. */
export function Icon({name, size = 24, color = 'textSecondary'}) {
  const {colors} = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
