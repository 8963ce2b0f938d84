import { create, isAxiosError, isCancel, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import { FailureError, toFailure, type Failure } from '../../domain/failure';
import type { AppConfig } from '../config';
import type { ReadonlyObservable } from '../createObservable';
import { createFailover } from './failover';

const DEFAULT_TIMEOUT_MS = 5_000;
const MAX_IDEMPOTENT_ATTEMPTS = 3;

export interface ApiRequest extends Pick<AxiosRequestConfig, 'onUploadProgress'> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  params?: Record<string, string | undefined>;
  data?: unknown;
  headers?: Record<string, string>;
  /** The timeout of each attempt. Defaults to 5 s. */
  timeoutMs?: number;
  /** Whether a failed attempt is repeated. Defaults to true for every method except POST. */
  isIdempotent?: boolean;
}

interface TransportOptions {
  config: AppConfig;
  isOnline: ReadonlyObservable<boolean>;
  httpAdapter?: AxiosAdapter;
}

export type Transport = ReturnType<typeof createTransport>;

const errorBodySchema = v.object({
  statusCode: v.number(),
  code: v.string(),
  fieldErrors: v.optional(v.array(v.object({ field: v.string(), code: v.string() })), []),
});

function classifyError(error: unknown): Failure {
  if (isCancel(error)) return { kind: 'timeout' };
  if (!isAxiosError(error)) return toFailure(error);
  // A proxy's 401 or 404 lacks the API's error body, and must not end a session or fail a vote.
  const errorBody = v.safeParse(errorBodySchema, error.response?.data);
  return errorBody.success ? { kind: 'server', ...errorBody.output } : { kind: 'network' };
}

function isEndpointFailure(failure: Failure) {
  if (failure.kind === 'server') return failure.statusCode >= 500;
  return failure.kind === 'timeout' || failure.kind === 'network';
}

/** Sends requests without credentials, with the timeout, immediate retries and failover. */
export function createTransport({ config, isOnline, httpAdapter }: TransportOptions) {
  const httpClient = create({
    adapter: httpAdapter,
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  const failover = createFailover(config, () =>
    sendAttempt(config.primaryApiUrl, { method: 'GET', url: '/health' }),
  );

  async function sendAttempt<Body>(baseURL: string, request: ApiRequest) {
    const { method, url, params, data, headers, onUploadProgress } = request;
    // axios's `timeout` option does not fire on Android when the host never responds.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    try {
      const response = await httpClient.request<Body>({
        baseURL,
        method,
        url,
        params,
        data,
        headers,
        onUploadProgress,
        signal: controller.signal,
      });
      return response.data;
    } finally {
      clearTimeout(timer);
    }
  }

  function assertOnline() {
    if (!isOnline.getValue()) throw new FailureError({ kind: 'offline' });
  }

  async function sendRequest<Body>(request: ApiRequest, attemptCount = 1): Promise<Body> {
    assertOnline();
    const baseUrl = failover.baseUrl.getValue();
    try {
      const body = await sendAttempt<Body>(baseUrl, request);
      failover.recordSuccess(baseUrl);
      return body;
    } catch (error) {
      const failure = classifyError(error);
      if (!isEndpointFailure(failure)) {
        failover.recordSuccess(baseUrl);
        throw new FailureError(failure, error);
      }
      // A connection lost during the attempt is not a failure of the endpoint.
      assertOnline();
      failover.recordFailure(baseUrl);
      const isIdempotent = request.isIdempotent ?? request.method !== 'POST';
      if (isIdempotent && attemptCount < MAX_IDEMPOTENT_ATTEMPTS) {
        return sendRequest(request, attemptCount + 1);
      }
      throw new FailureError(failure, error);
    }
  }

  return { baseUrl: failover.baseUrl, assertOnline, sendRequest };
}
