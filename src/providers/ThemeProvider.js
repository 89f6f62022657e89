import {createContext, useEffect, useMemo} from 'react';
import {StatusBar, useColorScheme, useWindowDimensions} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS} from '../constants/colors';
import {SPACING} from '../constants/sizes';
import {usePlatform} from '../hooks/usePlatform';

const GUTTER_WIDTH_RATIO = 0.04;
/** Window width, in points per unit of font scale, below which side-by-side layouts are stacked. */
const COMPACT_WIDTH = 350;

/** Width, in the same unit, below which a name no longer fits beside a score. */
const SINGLE_COLUMN_WIDTH = 250;

export const ThemeContext = createContext(null);

/** `appearance` is system, light or dark. */
export function ThemeProvider({appearance, children}) {
  const platform = usePlatform();
  const systemScheme = useColorScheme();
  const {width, fontScale} = useWindowDimensions();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const gutter = Math.min(SPACING.xl, Math.max(SPACING.md, Math.round(width * GUTTER_WIDTH_RATIO)));
  const isCompact = width / fontScale < COMPACT_WIDTH;
  const isSingleColumn = width / fontScale < SINGLE_COLUMN_WIDTH;
  const theme = useMemo(
    () => ({isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS, gutter, isCompact, isSingleColumn}),
    [isDark, gutter, isCompact, isSingleColumn],
  );

  // Applies the override to native views too: the keyboard, the share sheet and the system bars.
  useEffect(() => {
    platform.appearance.setOverride(appearance);
  }, [appearance, platform]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
