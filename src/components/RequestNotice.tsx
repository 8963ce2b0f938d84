import { useTranslation } from 'react-i18next';

import type { Failure } from '../domain/failure';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

interface RequestNoticeProps {
  failure: Failure;
  /** Shown when the server answered with an error. */
  errorMessage: string;
  onRetry: () => void;
}

/** The placeholder for server data that could not be loaded. */
export function RequestNotice({ failure, errorMessage, onRetry }: RequestNoticeProps) {
  const { t } = useTranslation();
  const isUnreachable = ['offline', 'timeout', 'network'].includes(failure.kind);
  const message = isUnreachable ? t('common.availableWhenOnline') : errorMessage;
  useAnnouncement(message);
  return (
    <Notice
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={message}
      // The request is repeated automatically on reconnect.
      action={
        failure.kind === 'offline' ? undefined : { label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
