import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Adapters } from '../types';
import { deepLinks } from './deepLinks';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { lifecycle } from './lifecycle';
import { network } from './network';
import { photoLibrary } from './photoLibrary';
import { secureStorage } from './secureStorage';
import { shareSheet } from './shareSheet';
import { storage } from './storage';
import { viewCapture } from './viewCapture';

export { getApiUrls } from './apiUrls';

export const nativeAdapters: Adapters = {
  storage,
  secureStorage,
  network,
  lifecycle,
  deepLinks,
  deviceLocale: { getLanguageCodes: () => getLocales().map((locale) => locale.languageCode) },
  appearance: {
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  },
  haptics,
  uuid: { createUuid: randomUUID },
  imagePicker,
  viewCapture,
  shareSheet,
  photoLibrary,
};
