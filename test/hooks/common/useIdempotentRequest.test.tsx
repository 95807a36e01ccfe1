import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { ApiError, createClientError } from '../../../src/api/ApiError';
import { DependenciesContext } from '../../../src/contexts/DependenciesContext';
import { useIdempotentRequest } from '../../../src/hooks/common/useIdempotentRequest';

const TIMEOUT = createClientError('timeout');
const RATE_LIMITED = new ApiError('rate_limited', 'Too many attempts', 429);
const KEY_REUSED = new ApiError('idempotency_key_reused', 'Already sent', 409);

/** `submit` answers the write's successive requests with `replies`, and returns its outcome. */
async function mountHook(getIdempotencyKeyStatus = async () => ({ isCommitted: false })) {
  const listeners = {};
  const navigation = { addListener: (name, listener) => void (listeners[name] = listener) };
  const dependencies = { api: { getIdempotencyKeyStatus }, generateUuid: randomUUID };
  const { result } = await renderHook(useIdempotentRequest, {
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </DependenciesContext>
    ),
  });
  const keys = new Set();
  const submit = (...replies) =>
    result
      .current(async ({ headers }) => {
        keys.add(headers['Idempotency-Key']);
        const reply = replies.shift();
        if (reply instanceof Error) throw reply;
        return reply;
      })
      .catch((error) => error);
  return { keys, submit, leaveScreen: () => listeners.blur() };
}

it('keeps the key through a timeout and rejected retries', async () => {
  const { keys, submit } = await mountHook();

  for (const reply of [TIMEOUT, RATE_LIMITED, KEY_REUSED, 'ticket']) await submit(reply);

  expect(keys.size).toBe(1);
});

it('creates a new key after a success', async () => {
  const { keys, submit } = await mountHook();

  await submit('ticket');
  await submit('ticket');

  expect(keys.size).toBe(2);
});

it('reports the committed write of a screen that was left, then creates a new key', async () => {
  const getStatus = jest.fn(async () => ({ isCommitted: true })).mockRejectedValueOnce(TIMEOUT);
  const { keys, submit, leaveScreen } = await mountHook(getStatus);
  await submit(TIMEOUT);

  leaveScreen();

  expect(await submit('ticket')).toMatchObject({ code: 'alreadyCommitted' });
  expect(await submit('ticket')).toBe('ticket');
  expect(keys.size).toBe(2);
});

it('resolves with the result of a committed write whose response was lost', async () => {
  const { keys, submit } = await mountHook(async () => ({ isCommitted: true }));

  expect(await submit(TIMEOUT, 'ticket')).toBe('ticket');
  expect(keys.size).toBe(1);
});

it('does not resend a write that has not committed', async () => {
  const { submit } = await mountHook();

  expect(await submit(TIMEOUT, 'ticket')).toBe(TIMEOUT);
});

it('rejects with unconfirmed when the outcome cannot be read', async () => {
  const { submit } = await mountHook(() => Promise.reject(TIMEOUT));

  expect(await submit(TIMEOUT)).toMatchObject({ code: 'unconfirmed' });
});
