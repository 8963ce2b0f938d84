export const LOCALES = ['en', 'ru'] as const;
export type Locale = (typeof LOCALES)[number];

export const DEFAULT_LOCALE: Locale = 'en';

function isLocale(languageCode: string): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

/** Returns the first supported language in `languageCodes`, which is in order of preference. */
export function resolveLocale(languageCodes: readonly string[]): Locale {
  return languageCodes.find(isLocale) ?? DEFAULT_LOCALE;
}
