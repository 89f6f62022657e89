import {useContext} from 'react';
import {ThemeContext} from '../providers/ThemeProvider';

/** Returns `{colors, gutter, isDark, isCompact}`. */
export function useTheme() {
  return useContext(ThemeContext);
}
