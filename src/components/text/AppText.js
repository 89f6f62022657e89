import {Text} from 'react-native';
import {TEXT_VARIANTS} from '../../constants/typography';
import {useTheme} from '../../hooks/useTheme';

/** `variant` is a key of TEXT_VARIANTS, and `color` a key of the theme's colors. */
export function AppText({variant = 'body', color = 'textPrimary', align, style, ...textProps}) {
  const {colors} = useTheme();
  return (
    <Text {...textProps} style={[TEXT_VARIANTS[variant], {color: colors[color], textAlign: align}, style]} />
  );
}
