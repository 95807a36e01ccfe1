import { createHttpClient } from '../../src/api/httpClient';
import { sendRequest } from '../../src/api/sendRequest';

it.each([
  ['a JSON request', 10_000, {}, {}],
  ['an upload', 60_000, new FormData(), {}],
  ['a download', 60_000, undefined, { responseType: 'arraybuffer' }],
  ['an upload with a timeout option', 120_000, new FormData(), { timeout: 120_000 }],
])('gives %s a timeout of %i ms', async (_name, expectedTimeoutMs, data, options) => {
  const adapter = jest.fn(async (config) => ({ status: 200, data: null, headers: {}, config }));
  const client = createHttpClient({ baseURL: '', adapter, isOnline: () => true });

  await sendRequest({ url: '/files', method: 'POST', data }, { ...options, client });

  expect(adapter.mock.calls[0][0].timeout).toBe(expectedTimeoutMs);
});
