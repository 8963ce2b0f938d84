import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import { browserAdapters } from './browser/adapters';
import { CssGradient } from './browser/CssGradient';
import { loadFonts } from './browser/fonts';
import { getPreviewConfig } from './browser/previewOptions';
import { simulateSafeAreaInsets } from './browser/safeArea';

const appProps = { adapters: browserAdapters, config: getPreviewConfig(), Gradient: CssGradient };

simulateSafeAreaInsets();
void loadFonts().then(() => registerRootComponent(() => createElement(App, appProps)));
