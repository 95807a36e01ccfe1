import { RealtimeClient } from '../../src/services/RealtimeClient';
import { FakeSocketServer } from '../fakes/FakeSocketServer';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.clearAllTimers());

async function subscribeToTicket() {
  const server = new FakeSocketServer();
  const tokenSource = {
    getAccessToken: () => 'access-1',
    refreshAccessToken: jest.fn(async () => {}),
  };
  const client = new RealtimeClient(server.createSocket, tokenSource);
  const subscription = {
    topic: { type: 'ticket', id: 'ticket-1' },
    onState: jest.fn(),
    onReconnect: jest.fn(),
  };
  const unsubscribe = client.addSubscription(subscription);
  await jest.advanceTimersByTimeAsync(0);
  return { server, tokenSource, client, subscription, unsubscribe };
}

it('authenticates before it subscribes', async () => {
  const { server } = await subscribeToTicket();

  expect(server.latestSocket.sentMessages).toEqual([
    { type: 'auth', accessToken: 'access-1' },
    { type: 'watch' },
    { type: 'subscribe', ticketId: 'ticket-1' },
  ]);
});

it('delivers only the states of the subscribed topic', async () => {
  const { server, subscription } = await subscribeToTicket();

  server.sendState('ticket', 'ticket-2', { ahead: 5 });
  server.sendState('ticket', 'ticket-1', { ahead: 2 });

  expect(subscription.onState.mock.calls).toEqual([[{ ahead: 2 }]]);
});

it('backs off from 1 s to 15 s', async () => {
  const { server } = await subscribeToTicket();
  const delaysMs = [];

  for (let attempt = 0; attempt < 6; attempt++) {
    const closedAt = Date.now();
    server.closeConnection();
    await jest.advanceTimersToNextTimerAsync();
    delaysMs.push(Date.now() - closedAt);
  }

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 8_000, 15_000, 15_000]);
});

it('reloads over REST after a reconnect', async () => {
  const { server, subscription } = await subscribeToTicket();

  server.closeConnection();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(subscription.onReconnect).toHaveBeenCalledTimes(1);
});

it('replaces a socket that misses its heartbeat', async () => {
  const { server } = await subscribeToTicket();

  await jest.advanceTimersByTimeAsync(46_000);

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

it('refreshes a token that the server rejects', async () => {
  const { server, tokenSource } = await subscribeToTicket();

  server.closeConnection(4401);

  expect(tokenSource.refreshAccessToken).toHaveBeenCalledWith('access-1');
});

it('reloads over REST on return to the foreground', async () => {
  const { client, subscription } = await subscribeToTicket();

  client.setEnabled(false);
  await jest.advanceTimersByTimeAsync(60_000);
  client.setEnabled(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(subscription.onReconnect).toHaveBeenCalledTimes(1);
});

it('closes the socket after the last subscription ends', async () => {
  const { server, unsubscribe } = await subscribeToTicket();

  unsubscribe();

  expect(server.latestSocket.isClosed).toBe(true);
});
