import { MutationObserver, QueryObserver } from '@tanstack/react-query';

import { createClientError } from '../../src/api/ApiError';
import { createDependencies } from '../../src/services/createDependencies';
import { startInvalidation } from '../../src/services/invalidation';
import { createFakeAdapters } from '../support/adapters';

const QUERY_NAMES = ['cities', 'hairProfile', 'myOrders', 'publicSettings', 'summary', 'wallet'];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Mounts one query of each name on a live socket. `listReloads` returns those loaded again. */
async function startLiveApp() {
  const { queryClient, realtime, session, socketServer } = createDependencies(createFakeAdapters());
  await session.restoreCredentials();
  startInvalidation(queryClient, realtime);
  const topic = { type: 'summary', id: 'user-1' };
  realtime.addSubscription({ topic, onState: () => {}, onReconnect: () => {} });
  const loadedNames = [];
  const mountQuery = (name) =>
    new QueryObserver(queryClient, {
      queryKey: [name],
      queryFn: () => loadedNames.push(name),
    }).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
  socketServer.sendState('summary', 'user-1', {});
  QUERY_NAMES.forEach(mountQuery);
  await jest.advanceTimersByTimeAsync(0);
  loadedNames.length = 0;

  return {
    socketServer,
    mountQuery,
    async sendWrite(mutationFn = async () => {}, meta) {
      await new MutationObserver(queryClient, { mutationFn, meta }).mutate().catch(() => {});
      await jest.advanceTimersByTimeAsync(10);
    },
    async listReloads(durationMs = 2_500) {
      await jest.advanceTimersByTimeAsync(durationMs);
      return loadedNames.sort();
    },
  };
}

it('reloads only the queries of a changed resource', async () => {
  const { socketServer, listReloads } = await startLiveApp();

  socketServer.sendChange('orders');

  expect(await listReloads()).toEqual(['myOrders']);
});

it('restarts a first load that is in flight during a change', async () => {
  const { socketServer, mountQuery, listReloads } = await startLiveApp();
  mountQuery('myServiceCards');

  socketServer.sendChange('service_cards');

  expect(await listReloads()).toEqual(['myServiceCards', 'myServiceCards']);
});

it('leaves the socket’s queries to the socket after a write', async () => {
  const { socketServer, sendWrite, listReloads } = await startLiveApp();

  await sendWrite();
  socketServer.sendChange('wallet');

  expect(await listReloads()).toEqual(['hairProfile', 'wallet']);
});

it('reloads the socket’s queries when it sends no event after a write', async () => {
  const { sendWrite, listReloads } = await startLiveApp();

  await sendWrite();

  expect(await listReloads()).toEqual(['hairProfile', 'myOrders', 'summary', 'wallet']);
});

it('reloads the socket’s queries at once when a write’s outcome is unknown', async () => {
  const { sendWrite, listReloads } = await startLiveApp();

  await sendWrite(() => Promise.reject(createClientError('timeout')));

  expect(await listReloads(0)).toEqual(['hairProfile', 'myOrders', 'summary', 'wallet']);
});

it.each([
  ['nothing after the success', async () => {}, []],
  [
    'the screen after the failure',
    () => Promise.reject(createClientError('timeout')),
    ['hairProfile', 'myOrders', 'summary', 'wallet'],
  ],
])('reloads %s of a write that closes its screen', async (_outcome, mutationFn, expected) => {
  const { sendWrite, listReloads } = await startLiveApp();

  await sendWrite(mutationFn, { closesScreen: true });

  expect(await listReloads(0)).toEqual(expected);
});

it('sends no request when another screen mounts a query that the socket updates', async () => {
  const { mountQuery, listReloads } = await startLiveApp();

  ['summary', 'myOrders', 'hairProfile'].forEach(mountQuery);

  expect(await listReloads()).toEqual(['hairProfile']);
});

it('reloads every resource after a reconnect', async () => {
  const { socketServer, listReloads } = await startLiveApp();

  socketServer.closeConnection();

  expect(await listReloads()).toEqual(['myOrders', 'wallet']);
});
