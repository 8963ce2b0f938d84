import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/App';
import { browserAdapters } from './browser/adapters';
import { CssGradient } from './browser/CssGradient';
import { loadFonts } from './browser/fonts';
import { getPreviewConfig } from './browser/previewOptions';
import { simulateSafeAreaInsets } from './browser/safeArea';

const App = createApp({
  adapters: browserAdapters,
  config: getPreviewConfig(),
  Gradient: CssGradient,
});

simulateSafeAreaInsets();
void loadFonts().then(() => registerRootComponent(App));
