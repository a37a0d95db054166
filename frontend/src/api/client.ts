import type { AxiosError } from 'axios';
import { getErrorCode } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 20_000;

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  onTokenRejected: () => void;
}

export function configureApiClient({ baseUrl, getToken, onTokenRejected }: ApiClientOptions): void {
  client.setConfig({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  const { request, response } = client.instance.interceptors;
  request.clear();
  request.use((config) => {
    const token = getToken();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  });
  response.clear();
  response.use(undefined, (error: AxiosError) => {
    // A late response to a request of an earlier session must not end the current session.
    const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (getErrorCode(error) === 'unauthenticated' && hasCurrentToken) onTokenRejected();
    throw error;
  });
}
