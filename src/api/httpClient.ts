import axios, { type AxiosInstance, type CreateAxiosDefaults, isAxiosError } from 'axios';

import { convertToApiError, createClientError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    isRetryAfterRefresh?: boolean;
    /** When `timeout` elapses, in epoch milliseconds. */
    timeoutAt?: number;
  }
}

export interface TokenSource {
  getAccessToken(): string | null;
  /** Replaces the access token, unless it has already changed from `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<void>;
}

interface HttpClientOptions {
  baseURL: string;
  adapter: CreateAxiosDefaults['adapter'];
  isOnline: () => boolean;
  tokenSource?: TokenSource;
}

/** Returns an axios instance that rejects only with `ApiError`. */
export function createHttpClient({
  baseURL,
  adapter,
  isOnline,
  tokenSource,
}: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    // The server reads a list as `name=a&name=b`.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.request.use((request) => {
    if (!isOnline()) throw createClientError('offline');
    request.timeoutAt = Date.now() + (request.timeout ?? REQUEST_TIMEOUT_MS);
    return request;
  });
  if (tokenSource) addAuthentication(client, tokenSource);
  client.interceptors.response.use(null, (error) => Promise.reject(convertToApiError(error)));
  return client;
}

function addAuthentication(client: AxiosInstance, tokenSource: TokenSource): void {
  client.interceptors.request.use((request) => {
    const accessToken = tokenSource.getAccessToken();
    if (accessToken) request.headers.Authorization = `Bearer ${accessToken}`;
    return request;
  });

  client.interceptors.response.use(null, async (error: unknown) => {
    const request = isAxiosError(error) && error.response?.status === 401 ? error.config : null;
    if (!request?.headers.Authorization || request.isRetryAfterRefresh) throw error;

    await tokenSource.refreshAccessToken(
      String(request.headers.Authorization).replace('Bearer ', ''),
    );
    return client.request({ ...request, isRetryAfterRefresh: true });
  });
}
