import { createDependencies } from '../../src/services/createDependencies';
import { createFakeStore } from '../fakes/device';
import { createErrorReply, TIMEOUT_REPLY } from '../fakes/FakeHttpServer';
import { createFakeAdapters } from '../support/adapters';
import { customerUser } from '../support/users';

const UNAUTHENTICATED = createErrorReply(401, 'unauthenticated');
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

async function startWithExpiredToken(refreshReply, overrides = {}) {
  const replies = {
    'GET /me': ({ headers }) =>
      headers.Authorization === 'Bearer access-2' ? customerUser : UNAUTHENTICATED,
    'POST /auth/refresh': refreshReply,
  };
  const dependencies = createDependencies(createFakeAdapters({ replies, ...overrides }));
  await dependencies.session.restoreCredentials();
  return dependencies;
}

it('repeats a rejected request with the refreshed token', async () => {
  const { api } = await startWithExpiredToken(NEW_TOKENS);

  expect(await api.getProfile()).toEqual(customerUser);
});

it('shares one refresh between parallel 401 responses', async () => {
  const { api, server } = await startWithExpiredToken(NEW_TOKENS);

  await Promise.all([api.getProfile(), api.getProfile(), api.getProfile()]);

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('refreshes once when the new token is also rejected', async () => {
  const { api, server } = await startWithExpiredToken({ ...NEW_TOKENS, accessToken: 'access-3' });

  await expect(api.getProfile()).rejects.toMatchObject({ status: 401 });

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['signs out when the refresh token is rejected', UNAUTHENTICATED, null],
  ['stays signed in when the refresh times out', TIMEOUT_REPLY, customerUser.id],
])('%s', async (_title, refreshReply, expectedUserId) => {
  const { api, session } = await startWithExpiredToken(refreshReply);

  await expect(api.getProfile()).rejects.toThrow();

  expect(session.getUserId()).toBe(expectedUserId);
});

it('discards tokens that arrive after a sign-out', async () => {
  const { api, session } = await startWithExpiredToken(async () => {
    await session.clearCredentials('requested');
    return NEW_TOKENS;
  });

  await expect(api.getProfile()).rejects.toThrow();

  expect(session.getAccessToken()).toBeNull();
});

it('discards tokens left by a previous installation', async () => {
  const { session } = await startWithExpiredToken(NEW_TOKENS, { storage: createFakeStore() });

  expect(session.getAccessToken()).toBeNull();
});
