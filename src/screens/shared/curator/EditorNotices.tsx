import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Text } from '../../../components/Text';
import type { ContentStatus } from '../../../domain/curator/content';
import { selectIsOnline, useAppSelector } from '../../../store';
import { spacing, useIsNarrowLayout } from '../../../theme';
import { StatusBadges } from './StatusBadges';

interface EditorNoticesProps {
  titleName: string;
  status: ContentStatus;
  isRestored: boolean;
  onDiscard: () => void;
}

/** The state of the form, above its first field. */
export function EditorNotices({ titleName, status, isRestored, onDiscard }: EditorNoticesProps) {
  const { t } = useTranslation();
  const { isDirty } = useFormState();
  const isOnline = useAppSelector(selectIsOnline);
  // With the name on its own line, the first keystroke adds a badge without moving the fields.
  const isNarrow = useIsNarrowLayout();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard() {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <View style={styles.status}>
        <Text
          color="textSecondary"
          numberOfLines={1}
          style={isNarrow ? styles.fullWidth : styles.fill}
        >
          {titleName || t('curator.untitled')}
        </Text>
        <StatusBadges status={status} hasUnsavedText={isDirty} />
      </View>
      {!isOnline && <Banner icon="cloud-off-outline" message={t('curator.offline.form')} />}
      {isRestored && (
        <Banner
          icon="history"
          message={t('curator.restored')}
          action={{ label: t('curator.discard.action'), onPress: () => setIsConfirming(true) }}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('curator.discard.title')}
          message={t('curator.discard.message')}
          confirmLabel={t('curator.discard.confirm')}
          isDestructive
          onConfirm={confirmDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
});
