import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { FakeRequest, FakeResponse } from './router';

type RequestHandler = (baseUrl: string, request: FakeRequest) => Promise<FakeResponse | null>;

function toFakeRequest(config: InternalAxiosRequestConfig<unknown>): FakeRequest {
  const { method = 'get', url = '', data, headers } = config;
  return {
    route: `${method.toUpperCase()} ${url}`,
    query: (config.params ?? {}) as FakeRequest['query'],
    body: typeof data === 'string' ? JSON.parse(data) : data,
    accessToken: headers.get('Authorization', /^Bearer (.+)$/)?.[1],
  };
}

/** Bodies cross as JSON text, as on a real connection, so client and server share no object. */
export function createHttpAdapter(handleRequest: RequestHandler): AxiosAdapter {
  return async (config) => {
    const fakeResponse = await new Promise<FakeResponse | null>((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      handleRequest(config.baseURL ?? '', toFakeRequest(config)).then(resolve, reject);
    });
    if (!fakeResponse) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, body = '' } = fakeResponse;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', headers: {}, config, data };
    if (config.validateStatus?.(status) ?? true) return response;
    const message = `Request failed with status code ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
