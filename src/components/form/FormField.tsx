import { useContext, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ErrorMessage } from '../ErrorMessage';
import { Text } from '../Text';
import { FieldRegistryContext } from './useFormScroll';

interface FormFieldProps extends PropsWithChildren {
  /** The path of the value, which is also the `field` of a server error. */
  name: string;
  /** Visual only: the control inside supplies its own accessibility label. */
  label?: string;
  hint?: string;
  error?: string;
  /** For a control that shows its error itself. */
  isInvalid?: boolean;
}

/** The frame of a control: its label, hint and error, and the view that the form scrolls to. */
export function FormField({
  name,
  label,
  hint,
  error,
  isInvalid = error !== undefined,
  children,
}: FormFieldProps) {
  const registry = useContext(FieldRegistryContext);
  return (
    <View
      ref={(view) => registry?.registerField(name, view, isInvalid)}
      collapsable={false}
      style={styles.field}
    >
      {label !== undefined && (
        <Text variant="labelStrong" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && <ErrorMessage message={error} />}
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
