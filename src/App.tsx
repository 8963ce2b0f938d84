import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppShell } from './AppShell';
import { GradientContext, type GradientComponent } from './components/Gradient';
import { PlatformContext } from './services/PlatformContext';
import { createServices } from './services/createServices';
import { createStore, startApp } from './store';

type AppProps = Parameters<typeof createServices>[0] & { Gradient: GradientComponent };

/** The composition root. The entry point supplies everything that depends on the platform. */
export function App({ Gradient, ...servicesOptions }: AppProps) {
  const [services] = useState(() => createServices(servicesOptions));
  const [store] = useState(() => createStore(services));
  useEffect(() => {
    void store.dispatch(startApp());
  }, [store]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={services}>
          <GradientContext value={Gradient}>
            <Provider store={store}>
              <AppShell />
            </Provider>
          </GradientContext>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
