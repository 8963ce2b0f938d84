// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';

import { weakMapMemoize } from '@reduxjs/toolkit';
import { createInstance } from 'i18next';

import { DEFAULT_LOCALE, type Locale } from '../domain/locale';
import { en } from './en';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: Locale) {
  const i18n = createInstance();
  // With inline resources, initialization is synchronous.
  void i18n.init({
    lng: locale,
    fallbackLng: DEFAULT_LOCALE,
    resources: { en: { translation: en }, ru: { translation: ru } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** One instance per language. A screen changes its language when it receives the other one. */
export const getI18n = weakMapMemoize(createI18n);
