import { registerRootComponent } from 'expo';
import LinearGradient from 'react-native-linear-gradient';
import appManifest from './app.json';
import { createApp } from './src/App';
import { getApiUrls, nativeAdapters } from './src/services/adapters/native';

const App = createApp({
  adapters: nativeAdapters,
  config: { ...getApiUrls(), appVersion: appManifest.expo.version },
  Gradient: LinearGradient,
});

registerRootComponent(App);
