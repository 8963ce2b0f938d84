import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppShell } from './AppShell';
import { GradientContext, type GradientComponent } from './components/Gradient';
import { PlatformContext } from './services/PlatformContext';
import { createServices } from './services/createServices';
import { createStore, startApp } from './store';

type AppOptions = Parameters<typeof createServices>[0] & { Gradient: GradientComponent };

/**
 * The composition root. The entry point supplies everything that depends on the platform.
 *
 * The services are created outside the component, because Android remounts it in the same process
 * after a change of text size or language. A second set would overwrite the first one's votes.
 */
export function createApp({ Gradient, ...servicesOptions }: AppOptions) {
  const services = createServices(servicesOptions);
  const store = createStore(services);
  // Storage is read while the first screen mounts.
  void store.dispatch(startApp());

  return function App() {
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
  };
}
