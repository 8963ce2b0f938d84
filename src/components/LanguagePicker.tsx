import { useTranslation } from 'react-i18next';

import type { Locale } from '../domain/locale';
import { SegmentedControl } from './SegmentedControl';

/** Each language is named in itself, so that it can be found from the other one. */
const OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'ru', label: 'Русский' },
] as const;

interface LanguagePickerProps {
  value: Locale;
  onChange: (locale: Locale) => void;
}

export function LanguagePicker(props: LanguagePickerProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl label={t('settings.language')} options={OPTIONS} size="regular" {...props} />
  );
}
