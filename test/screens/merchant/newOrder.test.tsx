import { act, screen } from '@testing-library/react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import {
  cut,
  cutLineRequest,
  draft,
  DRAFT_ROUTE,
  quote,
  QUOTE_ROUTE,
  renderNewOrder,
  SEND_LABEL,
} from '../../support/checkout';
import { buildQueue, buildQueueStylist } from '../../support/queue';
import { fillField, pressButton, pressElement } from '../../support/renderApp';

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
    visitNotes: [],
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

it('credits a service without a ticket to a stylist who is on shift', async () => {
  const stylists = [
    buildQueueStylist({ id: 'staff-4', displayName: 'Ada', isOnShift: false }),
    buildQueueStylist({ id: 'staff-5', displayName: 'Sam' }),
  ];
  const staff = stylists.map((stylist) => ({ ...stylist, branchIds: ['branch-1'], active: true }));
  await renderNewOrder({
    [DRAFT_ROUTE]: { ...draft, tickets: [], lines: [] },
    'GET /salons/salon-1/staff': staff,
    'GET /branches/branch-1/queue': buildQueue([], stylists),
  });

  await pressButton('Add a service');
  await pressButton(/Cut/);

  expect(await screen.findByRole('button', { name: /Cut.*Sam/ })).toBeVisible();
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
