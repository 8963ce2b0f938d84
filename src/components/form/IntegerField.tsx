import { useTranslation } from 'react-i18next';

import { INTEGER_RANGES, type IntegerFieldName } from '../../domain/curator/fieldRules';
import { FormTextField } from './FormTextField';

export function IntegerField({ name, hint }: { name: IntegerFieldName; hint?: string }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name={name}
      label={t(`curator.fields.${name}`)}
      hint={hint}
      inputMode="numeric"
      enterKeyHint="done"
      errorMessages={{
        required: name === 'year' ? t('curator.required.year') : undefined,
        outOfRange: t('curator.outOfRange', INTEGER_RANGES[name]),
      }}
    />
  );
}
