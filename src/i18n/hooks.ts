import { useTranslation } from 'react-i18next';

import { resolveLocale, type Locale } from '../domain/locale';
import { localizeField, type Bilingual } from '../domain/localizedText';

export function useLocale(): Locale {
  return resolveLocale([useTranslation().i18n.language]);
}

/** Returns `localizeField`, bound to the interface language. */
export function useLocalizeField() {
  const locale = useLocale();
  return <Field extends string>(record: Bilingual<NoInfer<Field>>, field: Field) =>
    localizeField(record, field, locale);
}
