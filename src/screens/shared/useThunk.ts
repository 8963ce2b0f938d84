import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/Toast';
import type { Failure } from '../../domain/failure';
import { describeFailure } from '../../i18n';
import type { Services } from '../../services/createServices';
import { useAppDispatch, type RootState } from '../../store';

/** What dispatching an async thunk returns. `Result` is inferred from `unwrap`. */
type ThunkPromise<Result> = Promise<{ payload: NoInfer<Result> } | { error: Failure }> & {
  unwrap: () => Promise<Result>;
};

export type AsyncAction<Result> = ThunkAction<
  ThunkPromise<Result>,
  RootState,
  Services,
  UnknownAction
>;

interface ThunkCallbacks<Result, Arguments extends unknown[]> {
  onSuccess?: (result: Result, args: Arguments) => void;
  /** Receives the translated message. The default shows it in a toast. */
  onError?: (message: string, failure: Failure) => void;
}

/** Returns a function that dispatches the thunk and ignores calls while one is pending. */
export function useThunk<Result, Arguments extends unknown[]>(
  createAction: (...args: Arguments) => AsyncAction<Result>,
  { onSuccess, onError = showErrorToast }: ThunkCallbacks<NoInfer<Result>, NoInfer<Arguments>> = {},
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that disables the control.
  const isPendingRef = useRef(false);

  function dispatchThunk(...args: Arguments) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    void dispatch(createAction(...args)).then((action) => {
      isPendingRef.current = false;
      setIsPending(false);
      if ('error' in action) {
        onError(describeFailure(t, action.error), action.error);
      } else {
        onSuccess?.(action.payload, args);
      }
    });
  }

  return [dispatchThunk, isPending] as const;
}
