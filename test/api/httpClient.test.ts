import { AxiosError } from 'axios';

import { createHttpClient } from '../../src/api/httpClient';

it.each([
  ['network', 9_000],
  ['timeout', 10_000],
])('rejects with %s for a network error after %i ms', async (code, elapsedMs) => {
  jest.useFakeTimers();
  async function failRequest(config) {
    jest.advanceTimersByTime(elapsedMs);
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  }
  const client = createHttpClient({ baseURL: '', adapter: failRequest, isOnline: () => true });

  await expect(client.get('/me')).rejects.toMatchObject({ code });
});
