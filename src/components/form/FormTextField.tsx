import { useContext } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { TextField, type TextFieldProps } from '../TextField';
import { describeFieldError } from './describeFieldError';
import { FormField } from './FormField';
import { FieldRegistryContext } from './useFormScroll';

/** The share of `lengthLimit` from which the character count is shown. */
const COUNTER_THRESHOLD = 0.8;

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  hint?: string;
  /** Unlike `maxLength`, this never truncates pasted text. */
  lengthLimit?: number;
  /** Keyed by error code. */
  errorMessages: Record<string, string | undefined>;
}

/** Subscribes to its own value, so a keystroke renders no other field. */
export function FormTextField({
  name,
  hint,
  lengthLimit = Infinity,
  errorMessages,
  ...props
}: FormTextFieldProps) {
  const { t } = useTranslation();
  const registry = useContext(FieldRegistryContext);
  const { field, fieldState } = useController<Record<string, string | undefined>>({ name });
  const text = field.value ?? '';
  return (
    <FormField name={name} hint={hint} isInvalid={fieldState.invalid}>
      <TextField
        value={text}
        error={describeFieldError(t, fieldState.error, errorMessages)}
        onChangeText={field.onChange}
        onFocus={() => registry?.setFocusedField(name)}
        onBlur={() => registry?.setFocusedField(null)}
        {...props}
      />
      {text.length >= lengthLimit * COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={text.length > lengthLimit ? 'error' : 'textSecondary'}
          style={styles.counter}
        >
          {`${text.length} / ${lengthLimit}`}
        </Text>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({ counter: { alignSelf: 'flex-end' } });
