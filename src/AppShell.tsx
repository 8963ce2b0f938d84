import { useDeferredValue, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';

import { PosterBaseUrlContext } from './components/poster/Poster';
import { Screen } from './components/Screen';
import { ToastHost } from './components/Toast';
import { getI18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { StorageFailureToast } from './screens/shared/StorageFailureToast';
import { StartupFailureScreen } from './screens/StartupFailure/StartupFailureScreen';
import { useAdapters } from './services/PlatformContext';
import {
  selectApiBaseUrl,
  selectBootStatus,
  selectLocale,
  selectThemePreference,
  useAppSelector,
} from './store';
import { ThemeProvider } from './theme';

const CONTENT_BY_BOOT_STATUS = {
  idle: <Screen />,
  loading: <Screen />,
  failed: <StartupFailureScreen />,
  ready: <RootNavigator />,
};

/** Passes the language, the theme and the API endpoint from the store to the components. */
export function AppShell() {
  const bootStatus = useAppSelector(selectBootStatus);
  const apiBaseUrl = useAppSelector(selectApiBaseUrl);

  const locale = useAppSelector(selectLocale);
  // A change here renders every screen, hidden ones included, so after the start-up it happens in
  // the background. The selected tab has its own provider, which changes at once.
  const deferredLocale = useDeferredValue(bootStatus === 'ready' ? locale : null) ?? locale;

  const themePreference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const { appearance } = useAdapters();
  useLayoutEffect(() => {
    appearance.setColorScheme(themePreference);
  }, [appearance, themePreference]);

  return (
    <I18nextProvider i18n={getI18n(deferredLocale)}>
      <ThemeProvider scheme={scheme}>
        <PosterBaseUrlContext value={apiBaseUrl}>
          <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
          {CONTENT_BY_BOOT_STATUS[bootStatus]}
          <ToastHost />
          <StorageFailureToast />
        </PosterBaseUrlContext>
      </ThemeProvider>
    </I18nextProvider>
  );
}
