import { useTranslation } from 'react-i18next';

import { SHARE_ICON } from '../../components/Icon';
import type { IconButtonProps } from '../../components/IconButton';
import { showErrorToast } from '../../components/Toast';
import type { Title } from '../../domain/catalog';
import { formatLink, type ContentLink } from '../../domain/links';
import { useLocalizeField } from '../../i18n';
import { useAdapters } from '../../services/PlatformContext';

/** Returns the header action that shares `link`. The message names the title and nothing else. */
export function useShareLinkAction(title: Title, link: ContentLink): IconButtonProps {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { shareSheet } = useAdapters();

  function shareLink() {
    const message = t(link.kind === 'title' ? 'title.shareTitle' : 'title.shareDilemma', {
      name: localizeField(title, 'name').text,
      url: formatLink(link),
    });
    shareSheet.shareText(message).catch(() => showErrorToast(t('errors.share')));
  }

  return { icon: SHARE_ICON, label: t('common.share'), onPress: shareLink };
}
