import { useContext } from 'react';
import { I18nContext } from 'react-i18next';

import { resolveLocale, type Locale } from '../domain/locale';
import { localizeField, type Bilingual } from '../domain/localizedText';

export function useLocale(): Locale {
  return resolveLocale([useContext(I18nContext).i18n.language]);
}

/** Returns `localizeField`, bound to the interface language. */
export function useLocalizeField() {
  const locale = useLocale();
  return <Field extends string>(record: Bilingual<NoInfer<Field>>, field: Field) =>
    localizeField(record, field, locale);
}
