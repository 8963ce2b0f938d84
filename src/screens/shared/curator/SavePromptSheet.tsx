import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import type { SavePrompt } from './useContentEditor';

interface SavePromptSheetProps {
  prompt: SavePrompt;
  isSaving: boolean;
  onLoadLatest: () => void;
  onClose: () => void;
}

/** One sheet serves both prompts, because iOS cannot present a modal while another is closing. */
export function SavePromptSheet({ prompt, isSaving, onLoadLatest, onClose }: SavePromptSheetProps) {
  const { t } = useTranslation();
  const { type, latest, onConfirm } = prompt;
  const isConflict = type === 'conflict';
  const title = isConflict
    ? t('curator.prompts.conflict.title')
    : t('curator.prompts.votes.title', { count: latest.voteCount });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{t(`curator.prompts.${type}.message`)}</Text>
      <View style={styles.actions}>
        <Button
          label={t(`curator.prompts.${type}.confirm`)}
          isLoading={isSaving}
          onPress={onConfirm}
        />
        <Button
          label={t(isConflict ? 'curator.prompts.conflict.loadLatest' : 'common.cancel')}
          variant="secondary"
          isDisabled={isSaving}
          onPress={isConflict ? onLoadLatest : onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
