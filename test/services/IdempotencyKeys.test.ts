import { randomUUID } from 'node:crypto';

import { ApiError, createClientError } from '../../src/api/ApiError';
import { IdempotencyKeys } from '../../src/services/IdempotencyKeys';
import { createFakeStore } from '../fakes/device';

const TIMEOUT = createClientError('timeout');
const RATE_LIMITED = new ApiError('rate_limited', 'Too many attempts', 429);

/** Sends one action once per entry of `errors`, restarting in between, and counts distinct keys. */
async function countKeys(errors) {
  const storage = createFakeStore();
  const sentKeys = new Set();
  for (const error of errors) {
    await new IdempotencyKeys(storage, randomUUID)
      .sendOnce(['topup', 20000], async ({ headers }) => {
        sentKeys.add(headers['Idempotency-Key']);
        if (error) throw error;
      })
      .catch(() => {});
  }
  return sentKeys.size;
}

it('keeps the key across a timeout and a restart', async () => {
  expect(await countKeys([TIMEOUT, null])).toBe(1);
});

it('keeps the key when a retry is rejected', async () => {
  expect(await countKeys([TIMEOUT, RATE_LIMITED, null])).toBe(1);
});

it('creates a new key after a success', async () => {
  expect(await countKeys([null, null])).toBe(2);
});
