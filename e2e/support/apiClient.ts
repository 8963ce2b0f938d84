import { create, type AxiosInstance } from 'axios';
import type { Backend } from '../../dev/backend/startBackend';

interface TokenResponse {
  accessToken: string;
}

function createClient(backend: Backend, { accessToken }: TokenResponse): AxiosInstance {
  return create({
    baseURL: backend.url,
    proxy: false,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
}

/** Returns a client of a new anonymous account. */
export async function createAnonymousClient(backend: Backend): Promise<AxiosInstance> {
  const publicClient = create({ baseURL: backend.url, proxy: false });
  const response = await publicClient.post<TokenResponse>('/auth/anonymous', { locale: 'en' });
  return createClient(backend, response.data);
}

/** Signs in with an e-mailed code. The server sends one code per address in 60 s. */
export async function createSignedInClient(
  backend: Backend,
  email: string,
): Promise<AxiosInstance> {
  const client = await createAnonymousClient(backend);
  await client.post('/auth/email/request', { email });
  const code = backend.getEmailCode(email);
  const response = await client.post<TokenResponse>('/auth/email/verify', { email, code });
  return createClient(backend, response.data);
}
