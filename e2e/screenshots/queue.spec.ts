import { fillField, findText, pressButton, pressRow, selectOption } from '../support/actions';
import {
  callApi,
  createAccount,
  createSalon,
  createService,
  LONG_DISPLAY_NAME,
} from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { getIsoDate } from '../support/discovery';
import { test } from '../support/fixtures';
import {
  callTicket,
  createBusySalon,
  createQueuedCustomer,
  openTicket,
  sendTicketAction,
  submitQueueCode,
} from '../support/queue';
import { uploadCover, uploadPortrait } from '../support/salons';

test('from scan to a finished visit', async ({ openApp }) => {
  const { salon, maya } = await createBusySalon();
  await uploadPortrait(maya);
  const customer = await createAccount('Inès Morel');
  const page = await openApp(customer);
  await page.context().grantPermissions(['camera']);

  await pressButton(page, 'Scan to queue');
  await submitQueueCode(page, 'AAAA AAAA');
  await captureAfterText(page, /No salon uses this code/, 'queue/scan-unknown-code');
  await submitQueueCode(page, salon.branch.queueCode);
  await selectOption(page, 'Cut and blow-dry');
  await pressRow(page, 'Someone with me');
  await fillField(page, 'Their name', 'Tom');
  await selectOption(page, 'Cut and blow-dry');
  await captureScreen(page, 'queue/join-companion');
  await pressButton(page, 'Add');
  await captureAfterText(page, 'Someone else with me', 'queue/join');

  await pressButton(page, 'Join queue');
  await captureAfterText(page, 'Your number', 'queue/ticket-waiting');
  await pressButton(page, 'Leave the queue');
  await captureAfterText(page, 'Keep my place', 'queue/ticket-leave');
  await pressButton(page, 'Keep my place');
  await page.context().setOffline(true);
  await captureAfterText(page, 'Reconnecting', 'queue/ticket-offline');
  await page.context().setOffline(false);

  const { activeTicket } = await callApi(customer, 'GET /me/summary');
  await callTicket(salon, activeTicket, maya);
  await captureAfterText(page, 'It’s your turn', 'queue/ticket-called');
  await pressButton(page, 'Back');
  await captureAfterText(page, 'Maya is ready for you', 'queue/home-called');
  await pressRow(page, 'Ticket 4');
  await sendTicketAction(salon, activeTicket, 'serve');
  await captureAfterText(page, 'You’re with Maya', 'queue/ticket-serving');
  await sendTicketAction(salon, activeTicket, 'complete');
  await callApi(salon.owner, 'POST /orders', {
    branchId: salon.branch.id,
    userId: customer.id,
    staffId: maya.staffId,
    lines: [{ serviceId: salon.service.id }],
  });
  await captureAfterText(page, 'Pay', 'queue/ticket-done');
});

test('refusals with long names', async ({ openApp }) => {
  const salon = await createSalon({ name: `Maison ${LONG_DISPLAY_NAME}` });
  const service = await createService(salon, {
    name: 'Keratin smoothing with full-length extensions',
    priceCents: 1250000,
    memberPriceCents: 1099000,
    durationMin: 270,
  });
  const { customer, ticket } = await createQueuedCustomer(salon, LONG_DISPLAY_NAME, {
    serviceId: service.id,
  });
  const page = await openApp(customer);

  await pressButton(page, 'Scan to queue');
  await captureAfterText(page, /can’t use your camera/, 'queue/scan-denied');
  await submitQueueCode(page, salon.branch.queueCode);
  await selectOption(page, 'Keratin');
  await pressButton(page, 'Join queue');
  await captureAfterText(page, 'View your ticket', 'queue/join-refused');

  await pressButton(page, 'View your ticket');
  await sendTicketAction(salon, ticket, 'remove', { reason: 'Our colourist has gone home ill.' });
  await captureAfterText(page, 'Ticket cancelled', 'queue/ticket-removed');

  await callApi(salon.owner, `PUT /branches/${salon.branch.id}/pause`, { paused: true });
  await pressButton(page, 'Scan to join again');
  await submitQueueCode(page, salon.branch.queueCode);
  await captureAfterText(page, 'The queue is paused', 'queue/join-paused');
});

test('a ticket without a window, and its removal', async ({ openApp }) => {
  const salon = await createSalon();
  const { customer, ticket } = await createQueuedCustomer(salon, 'Inès Morel', {
    preferredStaffId: salon.owner.staffId,
  });
  const page = await openTicket(openApp, customer);
  await pressButton(page, 'I need 10 more minutes');
  await captureAfterText(page, /expects you back/, 'queue/ticket-off-shift');

  await callApi(salon.owner, `PATCH /branches/${salon.branch.id}`, { hours: [] });
  await findText(page, 'The salon has closed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'queue/ticket-salon-closed');

  await pressButton(page, 'Back');
  await sendTicketAction(salon, ticket, 'remove', { reason: 'We’re closing' });
  await captureAfterText(page, 'Ticket cancelled', 'queue/home-removed');
});

test('a no-show, and joining again after closing', async ({ openApp }) => {
  const salon = await createSalon();
  await uploadCover(salon, salon.branch, 1);
  const { customer, ticket } = await createQueuedCustomer(salon);
  const page = await openApp(customer);
  // The server accepts a no-show only 10 minutes after the call, so the socket reports one instead.
  await page.routeWebSocket('**/ws', (socket) =>
    socket
      .connectToServer()
      .onMessage((text) => socket.send(text.replaceAll('"cancelled"', '"no_show"'))),
  );
  await page.reload();
  await pressRow(page, 'Ticket 1');
  await findText(page, 'Your number').waitFor();
  await findText(page, 'Live').waitFor();

  await sendTicketAction(salon, ticket, 'remove', { reason: 'Absent' });
  await captureAfterText(page, 'You missed your turn', 'queue/ticket-no-show');

  await callApi(salon.owner, `PATCH /branches/${salon.branch.id}`, {
    hours: salon.branch.hours.map((day) => ({ ...day, opensAt: '09:00', closesAt: '19:00' })),
    closedDates: [0, 1].map(getIsoDate),
  });
  await pressButton(page, 'Scan to join again');
  await submitQueueCode(page, salon.branch.queueCode);
  await captureAfterText(page, 'This salon is closed', 'queue/join-closed');
});
