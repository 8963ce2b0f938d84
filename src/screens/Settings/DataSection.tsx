import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { showErrorToast } from '../../components/Toast';
import {
  deleteMyData,
  exportAnswers,
  selectIsAwaitingCatalog,
  selectIsDeletionPending,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { ThunkConfirmSheet } from '../shared/ThunkConfirmSheet';

export function DataSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDeletionPending = useAppSelector(selectIsDeletionPending);
  const isAwaitingCatalog = useAppSelector(selectIsAwaitingCatalog);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function shareExport() {
    if (isAwaitingCatalog) {
      showErrorToast(t('profile.incomplete'));
      return;
    }
    dispatch(exportAnswers(t('settings.exportColumns', { returnObjects: true })))
      .unwrap()
      .catch(() => showErrorToast(t('errors.share')));
  }

  return (
    <Section title={t('settings.data.title')}>
      {isDeletionPending && (
        <Banner icon="delete-clock-outline" message={t('settings.data.deletionPending')} />
      )}
      <ListGroup>
        <ListRow
          icon="file-export-outline"
          label={t('settings.data.export')}
          description={t('settings.data.exportDescription')}
          onPress={shareExport}
        />
        <ListRow
          icon="trash-can-outline"
          label={t('settings.data.delete')}
          isDestructive
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListGroup>
      {isConfirmingDeletion && (
        <ThunkConfirmSheet
          createAction={deleteMyData}
          title={t('settings.data.deleteTitle')}
          message={t(
            isDeletionPending ? 'settings.data.deletionPending' : 'settings.data.deleteMessage',
          )}
          confirmLabel={t('settings.data.deleteConfirm')}
          successMessage={t('settings.data.deleted')}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Section>
  );
}
