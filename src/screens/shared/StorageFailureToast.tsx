import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/Toast';
import {
  dismissStorageFailure,
  selectHasStorageFailure,
  useAppDispatch,
  useAppSelector,
} from '../../store';

/** Reports a failed write that no screen was waiting for. */
export function StorageFailureToast() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasStorageFailure = useAppSelector(selectHasStorageFailure);
  useEffect(() => {
    if (hasStorageFailure) {
      showErrorToast(t('errors.storage'));
      dispatch(dismissStorageFailure());
    }
  }, [hasStorageFailure, dispatch, t]);
  return null;
}
