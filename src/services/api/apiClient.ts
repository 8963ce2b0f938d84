import { FailureError, toFailure } from '../../domain/failure';
import type { TokenStore } from '../auth/tokenStore';
import type { ApiRequest, Transport } from './transport';
import type { Schemas } from './types';

interface ApiClientOptions {
  transport: Transport;
  tokens: TokenStore;
  /** Called when the server rejects the refresh token, before the waiting requests fail. */
  onSessionExpired: () => Promise<void>;
}

export type ApiClient = ReturnType<typeof createApiClient>;

function isUnauthorized(error: unknown) {
  const failure = toFailure(error);
  return failure.kind === 'server' && failure.statusCode === 401;
}

/** Adds the bearer token to requests, and refreshes it once after a 401. */
export function createApiClient({ transport, tokens, onSessionExpired }: ApiClientOptions) {
  let activeRefresh: Promise<string> | null = null;

  async function requestAccessToken() {
    const refreshToken = tokens.getRefreshToken();
    if (refreshToken === null) throw new FailureError({ kind: 'sessionExpired' });
    // The account can be replaced during the request; the result must not affect the new one.
    const isCurrentAccount = () => tokens.getRefreshToken() === refreshToken;
    try {
      const { accessToken } = await transport.sendRequest<Schemas['AccessToken']>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
        isIdempotent: true,
      });
      if (isCurrentAccount()) tokens.setAccessToken(accessToken);
      return accessToken;
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      if (isCurrentAccount()) await onSessionExpired();
      throw new FailureError({ kind: 'sessionExpired' }, error);
    }
  }

  /** Returns an access token other than `rejectedToken`. Concurrent callers share one refresh. */
  async function getAccessToken(rejectedToken?: string) {
    const accessToken = tokens.getAccessToken();
    if (accessToken !== null && accessToken !== rejectedToken) return accessToken;
    activeRefresh ??= requestAccessToken().finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  function sendWithToken<Body>(request: ApiRequest, accessToken: string) {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return transport.sendRequest<Body>({ ...request, headers });
  }

  async function sendRequest<Body>(request: ApiRequest): Promise<Body> {
    const accessToken = await getAccessToken();
    try {
      return await sendWithToken<Body>(request, accessToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      return sendWithToken<Body>(request, await getAccessToken(accessToken));
    }
  }

  return { sendRequest, sendPublicRequest: transport.sendRequest };
}
