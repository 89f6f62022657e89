import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from '../components/feedback/ErrorBoundary';
import {ToastHost} from '../components/feedback/ToastHost';
import {useTheme} from '../hooks/useTheme';
import {ReducedMotionProvider} from './ReducedMotionProvider';
import {ThemeProvider} from './ThemeProvider';
import {TranslationProvider} from './TranslationProvider';

function RootView({children}) {
  const {colors} = useTheme();
  return (
    <SafeAreaProvider style={{backgroundColor: colors.surface}}>
      <ErrorBoundary>{children}</ErrorBoundary>
      <ToastHost />
    </SafeAreaProvider>
  );
}

/** Everything that components need to render, none of which depends on the store. */
export function DisplayProviders({language, appearance, children}) {
  return (
    <TranslationProvider language={language}>
      <ThemeProvider appearance={appearance}>
        <ReducedMotionProvider>
          <RootView>{children}</RootView>
        </ReducedMotionProvider>
      </ThemeProvider>
    </TranslationProvider>
  );
}
