import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { SerializedError } from '@reduxjs/toolkit';
import { toFailure, type Failure } from '../../domain/failure';
import type { ApiRequest } from '../../services/api/transport';
import type { Services } from '../../services/createServices';

interface EndpointOptions {
  /** Uploads the outbox first, so that the response includes the user's latest votes. */
  waitsForOutbox?: boolean;
}

const sendQuery: BaseQueryFn<ApiRequest, unknown, Failure, EndpointOptions | undefined> = async (
  request,
  { extra },
  options,
) => {
  // RTK Query declares the thunk extra argument as `unknown`; `createStore` passes the services.
  const { apiClient, outbox } = extra as Services;
  try {
    if (options?.waitsForOutbox) await outbox.uploadPendingItems();
    return { data: await apiClient.sendRequest(request) };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

/** Features add their endpoints with `injectEndpoints`. The cache is reset with the account. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  // `FailedQuery` is invalidated by an upload, a reconnect and a return to the foreground.
  tagTypes: ['VoteDependent', 'FailedQuery'],
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

/** Narrows the `error` of a query or mutation result, which can also be a thrown exception. */
export function getQueryFailure(error: Failure | SerializedError | undefined): Failure | null {
  if (!error) return null;
  return 'kind' in error ? error : { kind: 'unexpected', message: error.message ?? '' };
}
