import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_TEXT_LENGTHS, type TextFieldName } from '../../domain/curator/fieldRules';
import { LOCALES } from '../../domain/locale';
import { spacing, typography } from '../../theme';
import { FormTextField } from './FormTextField';

const SUFFIXES = { en: 'En', ru: 'Ru' } as const;

interface BilingualFieldProps {
  field: TextFieldName;
  /** The path of the enclosing object, such as `options.0.`. */
  pathPrefix?: string;
  /** Replaces the visible label with this accessibility label and a placeholder. */
  hiddenLabel?: string;
  hint?: string;
  /** Makes the inputs multiline. They grow beyond this count with their text. */
  minLineCount?: number;
}

function isRequiredField(field: TextFieldName) {
  return field === 'name' || field === 'synopsis' || field === 'setup' || field === 'text';
}

/** One text in English and in Russian, adjacent so that each can be translated from the other. */
export function BilingualField({
  field,
  pathPrefix = '',
  hiddenLabel,
  hint,
  minLineCount,
}: BilingualFieldProps) {
  const { t } = useTranslation();
  const lengthLimit = MAX_TEXT_LENGTHS[field];
  const isLabelHidden = hiddenLabel !== undefined;
  const multilineProps = minLineCount !== undefined && {
    multiline: true,
    style: { minHeight: minLineCount * typography.body.lineHeight + 2 * spacing.md + 2 },
  };
  return (
    <View style={styles.pair}>
      {LOCALES.map((locale) => (
        <FormTextField
          key={locale}
          name={pathPrefix + field + SUFFIXES[locale]}
          label={t(`curator.labelIn.${locale}`, {
            label: hiddenLabel ?? t(`curator.fields.${field}`),
          })}
          isLabelHidden={isLabelHidden}
          placeholder={isLabelHidden ? t(`curator.placeholders.${locale}`) : undefined}
          hint={locale === LOCALES.at(-1) ? hint : undefined}
          lengthLimit={lengthLimit}
          errorMessages={{
            required: isRequiredField(field)
              ? t(`curator.required.${field}${SUFFIXES[locale]}`)
              : undefined,
            tooLong: t('curator.tooLong', { max: lengthLimit }),
          }}
          {...multilineProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { gap: spacing.md } });
