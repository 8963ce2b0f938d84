import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { showSuccessToast } from '../../../components/Toast';
import type { ContentKind, CuratorContent } from '../../../domain/curator/content';
import { describeFailure } from '../../../i18n';
import { getQueryFailure } from '../../../store';
import {
  useDeleteContentMutation,
  useRetireContentMutation,
} from '../../../store/curator/curatorApi';

type Removal = 'retire' | 'delete';

interface RemovalActionsProps {
  kind: ContentKind;
  content: CuratorContent;
  onDeleted: () => void;
}

interface RemovalSheetProps extends RemovalActionsProps {
  removal: Removal;
  onClose: () => void;
}

function RemovalSheet({ kind, content, removal, onDeleted, onClose }: RemovalSheetProps) {
  const { t } = useTranslation();
  const mutations = { retire: useRetireContentMutation(), delete: useDeleteContentMutation() };
  const [sendRequest, { error, isLoading }] = mutations[removal];
  const failure = getQueryFailure(error);

  async function confirmRemoval() {
    const result = await sendRequest({ kind, id: content.id });
    if (result.error) return;
    onClose();
    showSuccessToast(t(`curator.${kind}.${removal}.done`));
    if (removal === 'delete') onDeleted();
  }

  return (
    <ConfirmSheet
      title={t(`curator.${kind}.${removal}.title`)}
      message={t(`curator.${kind}.${removal}.message`)}
      confirmLabel={t(`curator.${removal}`)}
      isDestructive={removal === 'delete'}
      isLoading={isLoading}
      error={failure ? describeFailure(t, failure) : undefined}
      onConfirm={() => void confirmRemoval()}
      onCancel={onClose}
    />
  );
}

/** Retire and Delete, each where the status and the votes of `content` allow it. */
export function RemovalActions(props: RemovalActionsProps) {
  const { kind, content } = props;
  const { t } = useTranslation();
  const [removal, setRemoval] = useState<Removal | null>(null);
  return (
    <>
      <ListGroup>
        {content.status === 'published' && (
          <ListRow
            icon="archive-outline"
            label={t(`curator.${kind}.retire.action`)}
            onPress={() => setRemoval('retire')}
          />
        )}
        {content.voteCount === 0 ? (
          <ListRow
            icon="trash-can-outline"
            label={t(`curator.${kind}.delete.action`)}
            isDestructive
            onPress={() => setRemoval('delete')}
          />
        ) : (
          <ListRow
            icon="lock-outline"
            label={t('curator.voteCount', { count: content.voteCount })}
            description={t('curator.cannotDelete')}
          />
        )}
      </ListGroup>
      {removal && <RemovalSheet {...props} removal={removal} onClose={() => setRemoval(null)} />}
    </>
  );
}
