import {resolveLanguage} from '@facetwise/domain/languages.js';
import {useEffect} from 'react';
import {Provider as StoreProvider, useDispatch, useSelector} from 'react-redux';
import {useLoadedStore} from './hooks/useLoadedStore';
import {RootNavigator} from './navigation/RootNavigator';
import {DisplayProviders} from './providers/DisplayProviders';
import {PlatformProvider} from './providers/PlatformProvider';
import {selectLanguage} from './redux/selectors/settingsSelectors';
import {startSync} from './redux/thunks/startSync';
import {StartupScreen} from './screens/startup/StartupScreen';

function LoadedApp() {
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const appearance = useSelector(state => state.settings.appearance);

  useEffect(() => {
    const stopSync = dispatch(startSync());
    return stopSync;
  }, [dispatch]);

  return (
    <DisplayProviders language={language} appearance={appearance}>
      <RootNavigator />
    </DisplayProviders>
  );
}

/** `platform` gives access to the device. See platform/createNativePlatform.js. */
export function App({platform}) {
  const {store, error, retryLoad} = useLoadedStore(platform);

  // Exports hold names and scores. They outlive the share sheet, because the receiving app reads them later.
  useEffect(() => {
    platform.sharing.deleteOldFiles();
  }, [platform]);

  return (
    <PlatformProvider platform={platform}>
      {store ? (
        <StoreProvider store={store}>
          <LoadedApp />
        </StoreProvider>
      ) : (
        <DisplayProviders language={resolveLanguage(platform.locale.getLanguageTags())} appearance="system">
          <StartupScreen error={error} onRetry={retryLoad} />
        </DisplayProviders>
      )}
    </PlatformProvider>
  );
}
