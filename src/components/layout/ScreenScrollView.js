import {ScrollView} from 'react-native';
import {SPACING} from '../../constants/sizes';
import {useScreenScrollProps} from './useScreenScrollProps';

/** `gap` is the key of SPACING that separates the children. */
export function ScreenScrollView({gap = 'md', ...scrollViewProps}) {
  return <ScrollView {...useScreenScrollProps({gap: SPACING[gap]})} {...scrollViewProps} />;
}
