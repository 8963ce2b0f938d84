import type { Adapters, Unsubscribe } from '../../src/services/adapters/types';
import { imagePicker } from './imagePicker';
import { getPreviewOption } from './previewOptions';
import { photoLibrary, shareSheet } from './sharing';
import { secureStorage, storage } from './storage';
import { viewCapture } from './viewCapture';

function subscribeToEvents(types: string[], listener: (event: Event) => void): Unsubscribe {
  types.forEach((type) => window.addEventListener(type, listener));
  return () => types.forEach((type) => window.removeEventListener(type, listener));
}

export const browserAdapters: Adapters = {
  storage,
  secureStorage,
  imagePicker,
  viewCapture,
  shareSheet,
  photoLibrary,
  network: {
    subscribe(listener) {
      listener(navigator.onLine);
      return subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine));
    },
  },
  lifecycle: {
    subscribeToForeground: (listener) =>
      subscribeToEvents(['visibilitychange'], () => {
        if (!document.hidden) listener();
      }),
  },
  deepLinks: {
    getInitialUrl: () => Promise.resolve(getPreviewOption('link')),
    // Usage: dispatchEvent(new CustomEvent('deeplink', { detail: 'understudy://…' }))
    subscribe: (listener) =>
      subscribeToEvents(['deeplink'], (event) => {
        if (event instanceof CustomEvent) listener(String(event.detail));
      }),
  },
  deviceLocale: {
    getLanguageCodes: () => navigator.languages.map((tag) => tag.replace(/-.*/, '').toLowerCase()),
  },
  appearance: {
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
    },
  },
  haptics: { playSelection: () => undefined, playConfirmation: () => undefined },
  uuid: { createUuid: () => crypto.randomUUID() },
};
