import { useState } from 'react';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { showSuccessToast } from '../../components/Toast';
import { useThunk, type AsyncAction } from './useThunk';

interface ThunkConfirmSheetProps {
  createAction: () => AsyncAction<unknown>;
  title: string;
  message: string;
  confirmLabel: string;
  successMessage?: string;
  /** Called on cancel and after the thunk succeeds. */
  onClose: () => void;
}

/** Confirms a destructive thunk, and stays open with the error if it fails. */
export function ThunkConfirmSheet({
  createAction,
  successMessage,
  onClose,
  ...texts
}: ThunkConfirmSheetProps) {
  const [error, setError] = useState<string>();
  const [dispatchThunk, isPending] = useThunk(createAction, {
    onSuccess() {
      if (successMessage !== undefined) showSuccessToast(successMessage);
      onClose();
    },
    onError: (message) => setError(message),
  });

  /** A pending thunk cannot be cancelled, and only this sheet can show its error. */
  function cancelAction() {
    if (!isPending) onClose();
  }

  return (
    <ConfirmSheet
      {...texts}
      isDestructive
      isLoading={isPending}
      error={isPending ? undefined : error}
      onConfirm={() => dispatchThunk()}
      onCancel={cancelAction}
    />
  );
}
