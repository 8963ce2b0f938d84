import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import type { ContentStatus } from '../../../domain/curator/content';
import type { SaveIntent } from './useContentEditor';

const SAVE_INTENT: SaveIntent = { isPublishing: false };

export interface PrimaryAction {
  label: string;
  onPress: () => void;
}

interface SaveButtonsProps {
  status: ContentStatus;
  activeIntent: SaveIntent | null;
  /** Replaces Publish. */
  primaryAction?: PrimaryAction;
  onSubmit: (intent: SaveIntent) => void;
}

export function SaveButtons({ status, activeIntent, primaryAction, onSubmit }: SaveButtonsProps) {
  const { t } = useTranslation();
  const publishAction = status !== 'published' && {
    label: t(status === 'draft' ? 'curator.publish' : 'curator.publishAgain'),
    onPress: () => onSubmit({ isPublishing: true }),
  };
  const action = primaryAction ?? publishAction;
  const isActionPending = action && activeIntent !== null && activeIntent !== SAVE_INTENT;
  return (
    <ButtonRow>
      <Button
        label={t(status === 'draft' ? 'curator.saveDraft' : 'common.save')}
        variant={action ? 'secondary' : 'primary'}
        isLoading={activeIntent !== null && !isActionPending}
        onPress={() => onSubmit(SAVE_INTENT)}
      />
      {action && <Button {...action} isLoading={isActionPending} />}
    </ButtonRow>
  );
}
