import {View} from 'react-native';
import {SPACING} from '../../constants/sizes';

/** Vertical layout. `gap` is a key of SPACING; `align` is a flexbox value. */
export function Column({gap = 'md', align, style, ...viewProps}) {
  return <View {...viewProps} style={[{gap: SPACING[gap], alignItems: align}, style]} />;
}
