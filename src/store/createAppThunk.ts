import {
  createAsyncThunk,
  type AsyncThunkPayloadCreator,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { toFailure, type Failure } from '../domain/failure';
import type { Services } from '../services/createServices';
import type { RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

interface ThunkConfig {
  state: RootState;
  dispatch: AppDispatch;
  extra: Services;
  serializedErrorType: Failure;
}

/** Creates a thunk whose `unwrap()` rejection, and rejected action's `error`, is a `Failure`. */
export function createAppThunk<Result = void, Argument = void>(
  typePrefix: string,
  payloadCreator: AsyncThunkPayloadCreator<Result, Argument, ThunkConfig>,
) {
  return createAsyncThunk<Result, Argument, ThunkConfig>(typePrefix, payloadCreator, {
    serializeError: toFailure,
  });
}
