import {useContext} from 'react';
import {ThemeContext} from '../providers/ThemeProvider';

/** Returns `{colors, gutter, isDark, isCompact, isSingleColumn}`. */
export function useTheme() {
  return useContext(ThemeContext);
}
