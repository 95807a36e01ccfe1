import type { AxiosInstance, AxiosRequestConfig } from 'axios';

const FILE_REQUEST_TIMEOUT_MS = 60_000;

interface RequestOptions extends AxiosRequestConfig {
  /** Sends this request instead of the default client. */
  client?: AxiosInstance;
}

let defaultClient: AxiosInstance | undefined;

export function setDefaultClient(client: AxiosInstance): void {
  defaultClient = client;
}

/** The orval mutator: every generated function calls it, and resolves with the response body. */
export async function sendRequest<Body>(
  request: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<Body> {
  const { client = defaultClient, ...config } = options ?? {};
  if (!client) throw new Error('sendRequest requires a prior call of setDefaultClient');
  const headers = { ...request.headers, ...config.headers };
  const isFileRequest = request.data instanceof FormData || config.responseType === 'arraybuffer';
  const timeout = isFileRequest ? FILE_REQUEST_TIMEOUT_MS : client.defaults.timeout;
  const response = await client.request<Body>({ timeout, ...request, ...config, headers });
  return response.data;
}
