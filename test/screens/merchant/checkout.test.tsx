import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { openOrder, paidOrder } from '../../support/orders';
import { buildQueue, buildQueueEntry } from '../../support/queue';
import {
  fillField,
  getCurrentRoute,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';
import { ownerUser, stylistUser } from '../../support/users';

const DRAFT_ROUTE = 'GET /branches/branch-1/order-draft';
const QUOTE_ROUTE = 'POST /order-quotes';
const REFUND_ROUTE = 'POST /orders/order-1/refund';
const UNBILLED_TICKETS_ROUTE = 'GET /branches/branch-1/unbilled-tickets';
const SEND_LABEL = 'Send bill · €60.00';

const branch = {
  id: 'branch-1',
  name: 'Marais',
  timeZone: 'Europe/Paris',
  active: true,
  photos: [],
};
const cut = {
  ...openOrder.lines[0],
  id: 'service-1',
  name: 'Cut',
  durationMin: 45,
  staffPrices: [],
  active: true,
};
const ticket = { id: 'ticket-1', number: 1, userId: 'user-1', customerName: 'Inès Morel' };
const cutLineRequest = {
  serviceId: cut.id,
  staffId: 'staff-2',
  ticketId: ticket.id,
  priceCents: null,
  priceReason: null,
};
const draft = {
  existingOrderId: null,
  userId: 'user-1',
  customerName: 'Inès Morel',
  isGuest: false,
  canChangePrices: true,
  canTakePayment: true,
  tickets: [ticket],
  lines: [{ ...cutLineRequest, name: 'Cut', category: cut.category, staffName: 'Maya' }],
};
const quote = {
  lines: [{ listedPriceCents: 8000, priceCents: 8000, memberPriceCents: 6000 }],
  totalCents: 6000,
  standardTotalCents: 8000,
  options: [],
};
const staff = { branchIds: [branch.id], categories: [cut.category], active: true };
const checkoutReplies = {
  'GET /salons/salon-1/branches': [branch],
  'GET /salons/salon-1/services': [cut],
  'GET /salons/salon-1/staff': [
    { ...staff, id: 'staff-2', displayName: 'Maya' },
    { ...staff, id: 'staff-3', displayName: 'Noé', categories: [] },
  ],
  'GET /salons/salon-1/products': [{ name: 'Repair shampoo', priceCents: 2400 }],
  [DRAFT_ROUTE]: draft,
  [QUOTE_ROUTE]: quote,
  'POST /orders': openOrder,
  'GET /orders/order-1': openOrder,
};

function renderNewOrder(replies = {}) {
  return renderApp({
    user: stylistUser,
    route: ['NewOrder', { userId: 'user-1' }],
    replies: { ...checkoutReplies, ...replies },
  });
}

function renderOrder(order, permissions, replies = {}) {
  return renderApp({
    user: stylistUser,
    route: ['OrderDetail', { orderId: 'order-1' }],
    replies: {
      ...checkoutReplies,
      'GET /orders/order-1': order,
      'GET /orders/order-1/permissions': permissions,
      ...replies,
    },
  });
}

async function typeCheckoutCode(topupReply) {
  await renderApp({
    user: ownerUser,
    route: ['ScanMember', { destination: 'NewOrder' }],
    replies: {
      ...checkoutReplies,
      'POST /salons/salon-1/members': createErrorReply(409, 'invalid_member_code'),
      'POST /branches/branch-1/topups/preview': topupReply,
    },
  });
  await fillField('Member or top-up code', 'ABCD2345');
  await pressButton('Continue');
}

it('sends the draft with one tap, and the total that staff saw', async () => {
  const { server } = await renderNewOrder();

  await pressButton(SEND_LABEL);

  expect(await screen.findByText('Sent to their phone')).toBeVisible();
  expect(server.getRequests('POST /orders')[0].body).toEqual({
    branchId: 'branch-1',
    userId: 'user-1',
    staffId: 'staff-2',
    ticketIds: ['ticket-1'],
    lines: [cutLineRequest],
    expectedAmountCents: 6000,
  });
});

it('creates and pays a counter order with its tip in one request', async () => {
  const { server } = await renderNewOrder();
  await screen.findByText(SEND_LABEL);

  await pressButton('Bank card');
  await pressElement('radio', '€8.00');
  await pressButton('Record €88.00 as paid');

  expect(server.getRequests('POST /orders')[0].body).toMatchObject({
    counterPayment: { method: 'bank_card', tipCents: 800, tipStaffId: 'staff-2' },
    expectedAmountCents: 8800,
  });
});

it('shows no total and takes no payment while changed lines are being priced', async () => {
  const { server } = await renderNewOrder();
  await screen.findByText(SEND_LABEL);
  server.replies[QUOTE_ROUTE] = () => new Promise(() => {});

  await pressButton('Add a product');
  await pressElement('radio', 'Repair shampoo · €24.00');
  await pressButton('Add to the bill');

  expect(await screen.findByRole('button', { name: 'Send bill' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Cash' })).toBeDisabled();
  expect(screen.queryByText(/€/)).toBeNull();
});

it('shows the new total after amount_changed', async () => {
  const { server } = await renderNewOrder({
    'POST /orders': createErrorReply(409, 'amount_changed'),
  });
  await screen.findByText(SEND_LABEL);
  server.replies[QUOTE_ROUTE] = { ...quote, totalCents: 7000 };

  await pressButton(SEND_LABEL);

  expect(await screen.findByRole('button', { name: 'Send bill · €70.00' })).toBeEnabled();
});

it('repeats a timed-out order unchanged, with the same idempotency key', async () => {
  const { server } = await renderNewOrder({ 'POST /orders': TIMEOUT_REPLY });
  await pressButton(SEND_LABEL);
  await screen.findByRole('alert');

  await pressButton(SEND_LABEL);

  const [first, second] = server.getRequests('POST /orders');
  expect(second).toEqual(first);
});

it('requires a reason for a changed price', async () => {
  await renderNewOrder();
  await pressButton(/Cut/);
  await screen.findByText('Listed at €80.00');

  await fillField('Standard price', '70');
  await pressButton('Save');

  expect(screen.getByText('Choose a reason, or type your own.')).toBeVisible();
});

it('offers only the stylists who do the service’s category', async () => {
  await renderNewOrder();

  await pressButton(/Cut/);

  expect(await screen.findByRole('radio', { name: /Maya/ })).toBeChecked();
  expect(screen.queryByText('Noé')).toBeNull();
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
  server.replies[UNBILLED_TICKETS_ROUTE] = [{ ...ticket, lines: draft.lines }];

  await act(() => socketServer.sendState('queue', 'branch-1', buildQueue([])));

  expect(await screen.findByText('Ready to bill · 1')).toBeVisible();
});

it('links to the order that a colleague already sent for the ticket', async () => {
  const details = { orderId: 'order-1' };
  await renderNewOrder({
    'POST /orders': createErrorReply(409, 'ticket_already_billed', 'Billed', { details }),
  });

  await pressButton(SEND_LABEL);
  await pressButton('Open that bill');

  expect(await screen.findByText('Sent to their phone')).toBeVisible();
});

it('shows a guest no member price and no Send bill', async () => {
  await renderNewOrder({ [DRAFT_ROUTE]: { ...draft, isGuest: true } });

  await screen.findAllByText('€80.00');

  expect(screen.queryByText(/€60.00|Send bill/)).toBeNull();
});

it('searches a long list of services', async () => {
  const colours = Array.from({ length: 10 }, (_, index) => ({
    ...cut,
    id: `colour-${index}`,
    name: `Colour ${index}`,
  }));
  await renderNewOrder({ 'GET /salons/salon-1/services': [cut, ...colours] });
  await pressButton('Add a service');

  await fillField('Search services', 'our 7');

  expect(screen.getByText(/^Colour/)).toHaveTextContent('Colour 7');
});

it('asks before discarding edited lines', async () => {
  await renderNewOrder();

  await pressButton(/Cut/);
  await pressButton('Remove from the bill');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it.each([SEND_LABEL, 'Cash'])('disables %s while offline', async (name) => {
  const { network } = await renderNewOrder();
  await screen.findByText(SEND_LABEL);

  await act(() => network.setOnline(false));

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('opens the top-up confirmation for a typed top-up code', async () => {
  await typeCheckoutCode({ customerName: 'Inès Morel', amountCents: 5000 });

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'CounterTopup', params: { code: 'ABCD2345' } }),
  );
});

it('names both kinds of code when a typed one is neither', async () => {
  await typeCheckoutCode(createErrorReply(404, 'topup_code_not_found'));

  expect(await screen.findByText(/isn’t a current member or top-up code/)).toBeVisible();
});

it('has no counter buttons on a card sale without canTakePayment', async () => {
  await renderOrder({ ...openOrder, kind: 'card_sale' }, { canTakePayment: false });

  await screen.findByText(/Only a cashier can take/);

  expect(screen.queryByRole('button', { name: 'Cash' })).toBeNull();
});

it('shows the server’s reason instead of Refund without canRefund', async () => {
  await renderOrder(paidOrder, { canRefund: false, refundRefusal: 'Only the owner can.' });

  await screen.findByText('Only the owner can.');

  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
});

it('keeps the reason when a refund is refused', async () => {
  await renderOrder(
    paidOrder,
    { canRefund: true },
    { [REFUND_ROUTE]: createErrorReply(409, 'refund_requires_operator', 'Ask Plait.') },
  );

  await pressButton('Refund');
  await pressElement('radio', 'Other');
  await fillField('Reason', 'Uneven fringe');
  await pressButton('Refund €60.00');

  expect(await screen.findByText('Ask Plait.')).toBeVisible();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Uneven fringe');
});

it('leaves out a line that a colleague refunds while the sheet is open', async () => {
  const [line] = paidOrder.lines;
  const otherLine = { ...line, id: 'line-2', refundableCents: 2400 };
  const { server, socketServer } = await renderOrder(
    { ...paidOrder, lines: [line, otherLine] },
    { canRefund: true },
  );
  await pressButton('Refund');
  await pressElement('radio', 'Wrong bill');

  const lines = [line, { ...otherLine, refundableCents: null }];
  await act(() => socketServer.sendState('order', 'order-1', { ...paidOrder, lines }));
  await pressButton('Refund €60.00');

  expect(server.getRequests(REFUND_ROUTE)[0].body).toMatchObject({
    lineIds: ['line-1'],
    expectedAmountCents: 6000,
  });
});
