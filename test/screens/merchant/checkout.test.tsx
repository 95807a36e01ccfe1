import { act, screen } from '@testing-library/react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { openOrder, paidOrder } from '../../support/orders';
import { buildQueue, buildQueueEntry } from '../../support/queue';
import { fillField, pressButton, renderApp } from '../../support/renderApp';
import { ownerUser, stylistUser } from '../../support/users';

const MEMBER_ROUTE = 'GET /salons/salon-1/members/user-1';
const UNBILLED_TICKETS_ROUTE = 'GET /branches/branch-1/unbilled-tickets';

const branch = {
  id: 'branch-1',
  name: 'Marais',
  timeZone: 'Europe/Paris',
  active: true,
  photos: [],
};
const cashierUser = { ...stylistUser, employment: { ...stylistUser.employment, isCashier: true } };
const cut = {
  ...openOrder.lines[0],
  id: 'service-1',
  name: 'Cut',
  durationMin: 45,
  staffPrices: [],
  active: true,
};
const visit = { userId: 'user-1', serviceId: cut.id, staffId: 'staff-2' };
const unbilledTicket = { ...visit, id: 'ticket-1', number: 1, customerName: 'Inès Morel' };
const newOrderReplies = {
  'GET /salons/salon-1/branches': [branch],
  'GET /salons/salon-1/services': [cut],
  'GET /salons/salon-1/staff': [{ id: 'staff-2', displayName: 'Maya', active: true }],
  [MEMBER_ROUTE]: { displayName: 'Inès Morel', serviceCards: [] },
  'POST /order-quotes': { totalCents: 6000, standardTotalCents: 8000, options: [] },
  [UNBILLED_TICKETS_ROUTE]: [unbilledTicket],
  'GET /orders/order-1': openOrder,
};

function renderPrefilledOrder(createOrderReply, params = { ...visit, ticketId: 'ticket-1' }) {
  return renderApp({
    user: stylistUser,
    route: ['NewOrder', params],
    replies: { ...newOrderReplies, 'POST /orders': createOrderReply },
  });
}

function renderOrder(user, order, replies = {}) {
  return renderApp({
    user,
    route: ['OrderDetail', { orderId: 'order-1' }],
    replies: { 'GET /salons/salon-1/branches': [branch], 'GET /orders/order-1': order, ...replies },
  });
}

it('sends a bill that the queue prefilled with one tap', async () => {
  const { server } = await renderPrefilledOrder(openOrder);

  await pressButton('Send bill');

  expect(await screen.findByText('Sent to their phone')).toBeVisible();
  expect(server.getRequests('POST /orders')[0].body).toEqual({
    branchId: 'branch-1',
    userId: 'user-1',
    staffId: 'staff-2',
    ticketId: 'ticket-1',
    lines: [{ serviceId: 'service-1', staffId: 'staff-2' }],
  });
});

it('repeats a timed-out bill unchanged after its ticket has left the unbilled list', async () => {
  const { server } = await renderPrefilledOrder(TIMEOUT_REPLY, { userId: 'user-1' });
  await screen.findByText('With Plait card');
  server.replies[UNBILLED_TICKETS_ROUTE] = [];
  await pressButton('Send bill');
  await screen.findByText(/took too long/);

  await pressButton('Send bill');

  const [first, second] = server.getRequests('POST /orders');
  expect(first.body.ticketId).toBe('ticket-1');
  expect(second).toEqual(first);
});

it('lists a completed ticket on Checkout as soon as the queue changes', async () => {
  const { server, socketServer } = await renderApp({
    user: stylistUser,
    route: ['MerchantTabs', { screen: 'Checkout' }],
    replies: {
      'GET /salons/salon-1/branches': [branch],
      'GET /branches/branch-1/queue': buildQueue([buildQueueEntry(1)]),
      'GET /salons/salon-1/orders': { items: [openOrder], nextCursor: null },
      [UNBILLED_TICKETS_ROUTE]: [],
    },
  });
  await screen.findByText('Unpaid bills');
  server.replies[UNBILLED_TICKETS_ROUTE] = [unbilledTicket];

  await act(() => socketServer.sendState('queue', 'branch-1', buildQueue([])));

  expect(await screen.findByText('Ready to bill · 1')).toBeVisible();
});

it('links to the bill that a colleague already sent for the ticket', async () => {
  const details = { orderId: 'order-1' };
  await renderPrefilledOrder(createErrorReply(409, 'ticket_already_billed', 'Billed', { details }));

  await pressButton('Send bill');
  await pressButton('Open that bill');

  expect(await screen.findByText('Sent to their phone')).toBeVisible();
});

it('shows a guest no member price', async () => {
  await renderApp({
    user: stylistUser,
    route: ['NewOrder', { userId: 'user-1' }],
    replies: {
      ...newOrderReplies,
      [MEMBER_ROUTE]: { displayName: 'Odile', isGuest: true, serviceCards: [] },
    },
  });

  await screen.findByText('Cut');

  expect(screen.queryByText('€60.00')).toBeNull();
});

it('searches a long list of services', async () => {
  const colours = Array.from({ length: 10 }, (_, index) => ({
    ...cut,
    id: `colour-${index}`,
    name: `Colour ${index}`,
  }));
  await renderApp({
    user: stylistUser,
    route: ['NewOrder', { userId: 'user-1' }],
    replies: { ...newOrderReplies, 'GET /salons/salon-1/services': [cut, ...colours] },
  });
  await pressButton('Add a service');

  await fillField('Search services', 'our 7');

  expect(screen.getByText(/^Colour/)).toHaveTextContent('Colour 7');
});

it('asks before discarding edited lines', async () => {
  await renderPrefilledOrder(openOrder);

  await pressButton('Remove Cut');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it('blocks sending a bill while offline', async () => {
  const { network } = await renderPrefilledOrder(openOrder);
  await screen.findByText('With Plait card');

  await act(() => network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Send bill' })).toBeDisabled();
});

// 03:59 in Paris, one minute before the current branch day began.
const earlierOrder = { ...paidOrder, paidAt: '2027-01-11T02:59:00Z' };

it.each([
  ['hides Refund from a stylist', stylistUser, paidOrder, 0],
  ['shows Refund to a cashier', cashierUser, paidOrder, 1],
  ['hides Refund on a cashier’s own bill', cashierUser, { ...paidOrder, userId: 'user-2' }, 0],
  ['hides Refund from a cashier on an earlier branch day', cashierUser, earlierOrder, 0],
  ['shows Refund to the owner on an earlier branch day', ownerUser, earlierOrder, 1],
])('%s', async (_title, user, order, expectedCount) => {
  await renderOrder(user, order);

  await screen.findByText('Paid');

  expect(screen.queryAllByRole('button', { name: 'Refund' })).toHaveLength(expectedCount);
});

it('keeps the reason when a refund is refused', async () => {
  await renderOrder(ownerUser, paidOrder, {
    'POST /orders/order-1/refund': createErrorReply(409, 'refund_requires_operator', 'Ask Plait.'),
  });

  await pressButton('Refund');
  await fillField('Reason', 'Uneven fringe');
  await pressButton('Refund €60.00');

  expect(await screen.findByText('Ask Plait.')).toBeVisible();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Uneven fringe');
});
