import { act, screen, userEvent } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import { CREDENTIALS_KEY, INSTALLATION_KEY } from '../../../src/services/Session';
import { createFakeNetwork, createFakeStore } from '../../fakes/device';
import { TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { paidOrder } from '../../support/orders';
import {
  advanceTime,
  fillField,
  navigateTo,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { customerUser } from '../../support/users';
import { customerSummary, enterPin, walletReplies } from '../../support/wallet';

const OFFLINE_REASON = 'You’re offline. Connect to the internet to do this.';
const otherUser = { ...customerUser, id: 'user-9', email: 'leo@example.com', displayName: 'Léo' };

async function renderLoadedWallet() {
  const app = await renderApp({ route: ['Wallet'], replies: walletReplies });
  await screen.findByText('+€100.00');
  return app;
}

async function signOut() {
  await pressButton('Back');
  await navigateTo('CustomerTabs', { screen: 'Me' });
  await pressButton(/Sign out(?! other)/);
  await confirmSignOut();
}

async function confirmSignOut() {
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
}

function listWrites(server) {
  return server.requests.filter(({ route }) => route.startsWith('POST /wallet'));
}

it('shows the balance, the history and their age after an offline restart', async () => {
  const app = await renderLoadedWallet();
  const loadTime = format(Date.now(), 'HH:mm');
  await act(() => app.network.setOnline(false));
  await advanceTime(10 * 60_000);

  await restartApp(app);
  await navigateTo('CustomerTabs', { screen: 'MemberCenter' });

  expect(await screen.findByTestId('wallet-balance')).toHaveTextContent('€340.00');
  expect(screen.getByText('+€100.00')).toBeVisible();
  expect(screen.getByText(`You’re offline. Last updated ${loadTime}.`)).toBeVisible();
});

it('draws Home from the cache before any request is answered', async () => {
  const app = await renderLoadedWallet();
  app.httpAdapter = () => new Promise(() => {});

  await restartApp(app);

  expect(screen.getByText('Inès Morel')).toBeVisible();
  expect(screen.getByText('€340.00')).toBeVisible();
});

it('keeps the history through an offline run that never shows it', async () => {
  const app = await renderLoadedWallet();
  await act(() => app.network.setOnline(false));

  await restartApp(app);
  await advanceTime(10 * 60_000);
  await restartApp(app);
  await navigateTo('Wallet');

  expect(await screen.findByText('+€100.00')).toBeVisible();
});

it('does not show the previous run’s failure after a restart', async () => {
  const app = await renderLoadedWallet();
  app.server.replies['GET /me/summary'] = TIMEOUT_REPLY;
  await pressButton('Back');
  await screen.findByText(/took too long/);
  app.httpAdapter = () => new Promise(() => {});

  await restartApp(app);

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('blocks a top-up with a reason and does not send it after reconnecting', async () => {
  const { network, server } = await renderLoadedWallet();
  await act(() => network.setOnline(false));

  await pressButton('Top up');
  await pressButton('Top up €100.00');
  expect(screen.getByText(OFFLINE_REASON)).toBeVisible();
  await act(() => network.setOnline(true));
  await advanceTime(30_000);

  expect(listWrites(server)).toEqual([]);
});

it('blocks an open PIN sheet with a reason and sends nothing after reconnecting', async () => {
  const { network, server } = await renderApp({
    route: ['RequestWithdrawal'],
    replies: walletReplies,
  });
  await pressButton('Request €340.00');
  await act(() => network.setOnline(false));

  await enterPin('246810');
  expect(screen.getAllByText(OFFLINE_REASON)).not.toEqual([]);
  await act(() => network.setOnline(true));
  await advanceTime(30_000);

  expect(listWrites(server)).toEqual([]);
});

it('erases the stored balance on sign-out', async () => {
  const { storage } = await renderLoadedWallet();
  const readStoredText = () => [...storage.values.values()].join();
  await advanceTime(2_000);
  expect(readStoredText()).toContain('balanceCents');

  await signOut();
  await advanceTime(2_000);

  expect(readStoredText()).not.toMatch(/balanceCents|topup-1/);
});

it('never stores the balance as signed-out data', async () => {
  const { storage } = await renderLoadedWallet();
  await navigateTo('CustomerTabs', { screen: 'Me' });
  await pressButton(/Sign out(?! other)/);
  await advanceTime(3_000);
  const setItem = jest.spyOn(storage, 'setItem');

  await confirmSignOut();
  await advanceTime(2_000);

  expect(setItem.mock.calls.join()).not.toContain('balanceCents');
});

it('shows the next account nothing from the previous account’s cache', async () => {
  const { server } = await renderLoadedWallet();
  await signOut();
  Object.assign(server.replies, {
    ...Object.fromEntries(Object.keys(walletReplies).map((route) => [route, TIMEOUT_REPLY])),
    'POST /auth/code': null,
    'POST /auth/login': { accessToken: 'access-9', refreshToken: 'refresh-9', user: otherUser },
    'GET /me': otherUser,
  });

  await navigateTo('SignIn');
  await fillField('Email address', otherUser.email);
  await pressButton('Sign in');
  await fillField('Emailed code', '123456');
  await pressButton('Sign in');
  await navigateTo('Wallet');

  expect(await screen.findByText('History')).toBeVisible();
  expect(screen.queryAllByText(/€/)).toEqual([]);
});

it('discards a stored cache that belongs to another account', async () => {
  const app = await renderLoadedWallet();
  await act(() => app.network.setOnline(false));
  const credentials = { accessToken: 'access-9', refreshToken: 'refresh-9', userId: otherUser.id };
  await app.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));

  await restartApp(app);
  await navigateTo('Wallet');

  expect(await screen.findByText('History')).toBeVisible();
  expect(screen.queryAllByText(/€/)).toEqual([]);
});

it('stores an order that changed while Orders was never opened', async () => {
  const app = await renderLoadedWallet();
  app.server.replies['GET /me/orders'] = { items: [paidOrder], nextCursor: null };
  await act(() => app.socketServer.sendChange('orders'));
  await act(() => app.network.setOnline(false));

  await restartApp(app);
  await navigateTo('CustomerTabs', { screen: 'MemberCenter', params: { screen: 'Orders' } });

  expect(await screen.findByText('Atelier Lune')).toBeVisible();
});

it('shows the age of the data while the server is unreachable', async () => {
  const app = await renderLoadedWallet();
  const loadTime = format(Date.now(), 'HH:mm');
  app.server.replies['GET /me/summary'] = TIMEOUT_REPLY;

  await restartApp(app);

  expect(await screen.findByText(new RegExp(`too long.*Last updated ${loadTime}`))).toBeVisible();
});

it('sends an offline sign-out once, on reconnect', async () => {
  const app = await renderLoadedWallet();
  app.server.replies['POST /auth/refresh'] = { accessToken: 'access-2', refreshToken: 'refresh-2' };
  app.server.replies['POST /auth/logout'] = null;
  await act(() => app.network.setOnline(false));
  await signOut();

  await act(() => app.network.setOnline(true));
  await restartApp(app);

  expect(app.server.getRequests('POST /auth/logout')).toMatchObject([
    { headers: { Authorization: 'Bearer access-2' } },
  ]);
  expect(app.secureStore.values.size).toBe(0);
});

it('keeps only the stored values from the storage of version 0.1', async () => {
  const queries = [
    { queryKey: ['summary', 'user-1'], state: { data: customerSummary } },
    { queryKey: ['storedValue', 'city'], state: { data: 'Lyon' } },
  ].map((query) => ({ ...query, queryHash: JSON.stringify(query.queryKey) }));
  const cache = { buster: 'user-1', timestamp: Date.now(), clientState: { queries } };
  const storage = createFakeStore({
    [INSTALLATION_KEY]: 'true',
    'plait.queryCache': JSON.stringify(cache),
    'plait.idempotencyKeys': JSON.stringify({ displayName: 'Odile' }),
  });

  await renderApp({ storage, network: createFakeNetwork({ isOnline: false }) });

  expect(screen.queryByText('€340.00')).toBeNull();
  expect(storage.values.has('plait.idempotencyKeys')).toBe(false);
  expect(JSON.parse(storage.values.get('plait.storedValues')).state).toEqual({ city: 'Lyon' });
});

it('erases the stored values on sign-out', async () => {
  const app = await renderLoadedWallet();
  const storedValues = { state: { city: 'Lyon' }, version: 0 };
  await app.storage.setItem('plait.storedValues', JSON.stringify(storedValues));
  await restartApp(app);
  await navigateTo('Wallet');

  await signOut();

  expect(app.storage.values.get('plait.storedValues')).not.toContain('Lyon');
});
