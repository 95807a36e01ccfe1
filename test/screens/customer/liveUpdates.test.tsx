import { act, fireEvent, screen } from '@testing-library/react-native';

import { TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { createFakePush } from '../../fakes/push';
import { buildNearbyPage } from '../../support/discovery';
import { openOrder, paidOrder } from '../../support/orders';
import { waitingTicket } from '../../support/queue';
import { advanceTime, navigateTo, pressButton, renderApp } from '../../support/renderApp';
import { customerSummary, succeededTopup, walletReplies } from '../../support/wallet';

const DEADLINE = '2027-01-11T11:00:20Z';

/** Delivers `summary` over the socket, which also turns off polling. */
function sendSummary({ socketServer }, summary) {
  return act(() => socketServer.sendState('summary', 'user-1', { ...customerSummary, ...summary }));
}

it('shows an arriving order on Member code', async () => {
  const app = await renderApp({ route: ['MemberCode'], replies: walletReplies });

  await sendSummary(app, { openOrders: [openOrder] });

  expect(await screen.findByRole('button', { name: /to pay/ })).toBeVisible();
});

it('reloads a top-up when its code expires, before the next poll', async () => {
  const expiresAt = '2027-01-11T11:00:04Z';
  const pendingTopup = { ...succeededTopup, status: 'pending', expiresAt };
  const app = await renderApp({
    route: ['TopupStatus', { topupId: 'topup-1' }],
    replies: { ...walletReplies, 'GET /wallet/topups/topup-1': pendingTopup },
  });
  await sendSummary(app, { pendingTopup });
  await advanceTime(1_000);

  await advanceTime(7_000);

  expect(app.server.getRequests('GET /wallet/topups/topup-1')).toHaveLength(2);
});

it('reloads the summary when the PIN lock ends', async () => {
  const app = await renderApp({ replies: walletReplies });
  await sendSummary(app, { pinLockedUntil: DEADLINE });
  await advanceTime(1_000);
  app.server.requests.length = 0;

  await advanceTime(25_000);

  expect(app.server.getRequests('GET /me/summary')).toHaveLength(1);
});

it('reloads Nearby while it stays open', async () => {
  const { server } = await renderApp({
    user: null,
    route: ['CustomerTabs', { screen: 'Nearby' }],
    replies: { 'GET /cities': [], 'GET /salons/nearby': buildNearbyPage(['Alpha']) },
  });
  await screen.findByText(/Alpha/);
  server.replies['GET /salons/nearby'] = buildNearbyPage(['Beta']);

  await advanceTime(30_000);

  expect(await screen.findByText(/Beta/)).toBeVisible();
});

it('requests a failed next page again only on Retry', async () => {
  const { server } = await renderApp({
    replies: {
      ...walletReplies,
      'GET /me/orders': ({ params }) =>
        params.cursor ? TIMEOUT_REPLY : { items: [paidOrder], nextCursor: 'page-2' },
    },
  });
  const countPageRequests = () => server.requests.filter(({ params }) => params?.cursor).length;
  await navigateTo('CustomerTabs', { screen: 'MemberCenter', params: { screen: 'Orders' } });
  const row = await screen.findByText('Atelier Lune');

  await fireEvent(row, 'endReached');
  await screen.findByText(/took too long/);
  await fireEvent(row, 'endReached');
  expect(countPageRequests()).toBe(1);

  await pressButton('Retry');
  expect(countPageRequests()).toBe(2);
});

it('warns on the ticket when the permission is granted but there is no push token', async () => {
  await renderApp({
    route: ['Ticket', { ticketId: 'ticket-1' }],
    push: createFakePush({ token: null }),
    replies: { ...walletReplies, 'GET /tickets/ticket-1': waitingTicket },
  });

  expect(await screen.findByText(/keep this screen open/)).toBeVisible();
});
