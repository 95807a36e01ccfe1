import { renderHook } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { ApiError, createClientError } from '../../../src/api/ApiError';
import { DependenciesContext } from '../../../src/contexts/DependenciesContext';
import { useIdempotentRequest } from '../../../src/hooks/common/useIdempotentRequest';

const TIMEOUT = createClientError('timeout');
const RATE_LIMITED = new ApiError('rate_limited', 'Too many attempts', 429);

function Wrapper({ children }) {
  return <DependenciesContext value={{ generateUuid: randomUUID }}>{children}</DependenciesContext>;
}

/** Mounts the hook, sends one request per entry of `errors`, and returns the keys sent. */
async function collectKeys(errors) {
  const { result } = await renderHook(useIdempotentRequest, { wrapper: Wrapper });
  const keys = [];
  for (const error of errors) {
    await result
      .current(async ({ headers }) => {
        keys.push(headers['Idempotency-Key']);
        if (error) throw error;
      })
      .catch(() => {});
  }
  return keys;
}

it('keeps the key after a timeout', async () => {
  expect(new Set(await collectKeys([TIMEOUT, null])).size).toBe(1);
});

it('keeps the key when a retry is rejected', async () => {
  expect(new Set(await collectKeys([TIMEOUT, RATE_LIMITED, null])).size).toBe(1);
});

it('creates a new key after a success', async () => {
  expect(new Set(await collectKeys([null, null])).size).toBe(2);
});

it('creates a new key in a new mount after a timeout', async () => {
  expect(await collectKeys([TIMEOUT])).not.toEqual(await collectKeys([null]));
});
