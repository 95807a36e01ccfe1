import { act, screen } from '@testing-library/react-native';

import { createErrorReply } from '../fakes/FakeHttpServer';
import { openOrder, paidOrder } from '../support/orders';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { ownerUser, stylistUser } from '../support/users';

const cashierUser = { ...stylistUser, employment: { ...stylistUser.employment, isCashier: true } };
const cut = { ...openOrder.lines[0], id: 'service-1', name: 'Cut', durationMin: 45, active: true };

function renderPrefilledBill(createOrderReply) {
  return renderApp({
    user: stylistUser,
    route: [
      'NewBill',
      { userId: 'user-1', ticketId: 'ticket-1', serviceId: cut.id, staffId: 'staff-2' },
    ],
    replies: {
      'GET /salons/salon-1/branches': [
        { id: 'branch-1', name: 'Marais', active: true, photos: [] },
      ],
      'GET /salons/salon-1/services': [cut],
      'GET /salons/salon-1/staff': [{ id: 'staff-2', displayName: 'Maya', active: true }],
      'GET /salons/salon-1/members/user-1': { displayName: 'Inès Morel', serviceCards: [] },
      'POST /order-quotes': { totalCents: 6000, standardTotalCents: 8000, options: [] },
      'POST /orders': createOrderReply,
      'GET /orders/order-1': openOrder,
    },
  });
}

function renderBill(user, order, replies = {}) {
  return renderApp({
    user,
    route: ['BillDetail', { orderId: 'order-1' }],
    replies: { 'GET /orders/order-1': order, ...replies },
  });
}

it('sends a bill that the queue prefilled with one tap', async () => {
  const { server } = await renderPrefilledBill(openOrder);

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

it('links to the bill that a colleague already sent for the ticket', async () => {
  const details = { orderId: 'order-1' };
  await renderPrefilledBill(createErrorReply(409, 'ticket_already_billed', 'Billed', { details }));

  await pressButton('Send bill');
  await pressButton('Open the unpaid bill');

  expect(await screen.findByText('Sent to their phone')).toBeVisible();
});

it('asks before discarding edited lines', async () => {
  await renderPrefilledBill(openOrder);

  await pressButton('Remove Cut');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it('blocks sending a bill while offline', async () => {
  const { network } = await renderPrefilledBill(openOrder);
  await screen.findByText('With Plait card');

  await act(() => network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Send bill' })).toBeDisabled();
});

it.each([
  ['hides Refund from a stylist', stylistUser, paidOrder, 0],
  ['shows Refund to a cashier', cashierUser, paidOrder, 1],
  ['hides Refund on a cashier’s own bill', cashierUser, { ...paidOrder, userId: 'user-2' }, 0],
])('%s', async (_title, user, order, expectedCount) => {
  await renderBill(user, order);

  await screen.findByText('Paid');

  expect(screen.queryAllByRole('button', { name: 'Refund' })).toHaveLength(expectedCount);
});

it('keeps the reason when a refund is refused', async () => {
  await renderBill(ownerUser, paidOrder, {
    'POST /orders/order-1/refund': createErrorReply(409, 'refund_requires_operator', 'Ask Plait.'),
  });

  await pressButton('Refund');
  await fillField('Reason', 'Uneven fringe');
  await pressButton('Refund €60.00');

  expect(await screen.findByText('Ask Plait.')).toBeVisible();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Uneven fringe');
});
