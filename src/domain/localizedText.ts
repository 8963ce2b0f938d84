import type { Locale } from './locale';

/** A record that holds `Field` in both languages, such as `nameEn` and `nameRu`. */
export type Bilingual<Field extends string> = Record<`${Field}En` | `${Field}Ru`, string>;

export interface LocalizedText {
  text: string;
  /** The language of `text` when the requested translation is blank, otherwise null. */
  fallbackLocale: Locale | null;
}

function clearBlankText(text: string): string {
  return text.trim() === '' ? '' : text;
}

export function localizeField<Field extends string>(
  record: Bilingual<NoInfer<Field>>,
  field: Field,
  locale: Locale,
): LocalizedText {
  const texts: Record<Locale, string> = {
    en: clearBlankText(record[`${field}En`]),
    ru: clearBlankText(record[`${field}Ru`]),
  };
  const otherLocale = locale === 'en' ? 'ru' : 'en';
  return texts[locale] === '' && texts[otherLocale] !== ''
    ? { text: texts[otherLocale], fallbackLocale: otherLocale }
    : { text: texts[locale], fallbackLocale: null };
}
