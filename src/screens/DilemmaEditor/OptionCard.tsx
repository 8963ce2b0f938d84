import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { BilingualField } from '../../components/form/BilingualField';
import { WeightsField } from '../../components/form/WeightsField';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { DilemmaFormValues } from '../../domain/curator/dilemmaForm';
import { getOptionLetter, useLocale } from '../../i18n';
import { spacing } from '../../theme';

const BUTTON_STYLE = { size: 20, color: 'textSecondary' } as const;

interface OptionCardProps {
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
  /** Undefined when the option cannot be removed. */
  onRemove?: () => void;
}

export function OptionCard({ index, isLast, onMove, onRemove }: OptionCardProps) {
  const { t } = useTranslation();
  const { getValues } = useFormContext<DilemmaFormValues>();
  const [isConfirming, setIsConfirming] = useState(false);
  const letter = getOptionLetter(index, useLocale());
  const label = t('curator.options.label', { letter });

  function requestRemoval() {
    const { textEn, textRu } = getValues(`options.${index}`);
    if (textEn === '' && textRu === '') {
      onRemove?.();
    } else {
      setIsConfirming(true);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.label}>
          {label}
        </Text>
        <View style={styles.buttons}>
          <IconButton
            {...BUTTON_STYLE}
            icon="arrow-up"
            label={t('curator.options.moveUp', { letter })}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            {...BUTTON_STYLE}
            icon="arrow-down"
            label={t('curator.options.moveDown', { letter })}
            isDisabled={isLast}
            onPress={() => onMove(index + 1)}
          />
          {onRemove && (
            <IconButton
              {...BUTTON_STYLE}
              icon="trash-can-outline"
              label={t('curator.options.remove', { letter })}
              onPress={requestRemoval}
            />
          )}
        </View>
      </View>
      <BilingualField
        field="text"
        pathPrefix={`options.${index}.`}
        hiddenLabel={label}
        minLineCount={2}
      />
      <WeightsField name={`options.${index}.weights`} optionLabel={label} />
      {isConfirming && onRemove && (
        <ConfirmSheet
          title={t('curator.options.removeTitle', { letter })}
          message={t('curator.options.removeMessage')}
          confirmLabel={t('curator.options.removeConfirm')}
          isDestructive
          onConfirm={onRemove}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  label: { flexGrow: 1 },
  buttons: { flexDirection: 'row' },
});
