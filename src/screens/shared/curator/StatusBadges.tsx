import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import type { ContentStatus } from '../../../domain/curator/content';

const STATUS_COLORS = { draft: 'text', published: 'collective', retired: 'textSecondary' } as const;

interface StatusBadgesProps {
  /** Undefined for content that has never been saved. */
  status: ContentStatus | undefined;
  hasUnsavedText: boolean;
}

export function StatusBadges({ status, hasUnsavedText }: StatusBadgesProps) {
  const { t } = useTranslation();
  return (
    <>
      {status && <Badge label={t(`curator.statuses.${status}`)} color={STATUS_COLORS[status]} />}
      {hasUnsavedText && <Badge label={t('curator.unsaved')} color="accent" isFilled />}
    </>
  );
}
