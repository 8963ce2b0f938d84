import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { ErrorMessage } from './ErrorMessage';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Shown inside the sheet, because a modal covers toasts. */
  error?: string;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isLoading,
  error,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      {error !== undefined && <ErrorMessage message={error} />}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
