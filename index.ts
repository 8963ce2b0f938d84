import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import appManifest from './app.json';
import { App } from './src/App';
import { getApiUrls, nativeAdapters } from './src/services/adapters/native';

const appProps = {
  adapters: nativeAdapters,
  config: { ...getApiUrls(), appVersion: appManifest.expo.version },
  Gradient: LinearGradient,
};

registerRootComponent(() => createElement(App, appProps));
