import { fillField, findText, openTab, pressButton, selectOption } from '../support/actions';
import { callApi, createAccount, createSalon, createService, createStylist } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  callTicket,
  createQueuedCustomer,
  openConsole,
  sendTicketAction,
  submitQueueCode,
} from '../support/queue';
import { pressRow, uploadCover } from '../support/salons';

const LONG_NAME = 'Marie-Charlotte de La Rochefoucauld-Montmorency';

async function captureAfterText(page, text, name) {
  await findText(page, text).waitFor();
  await captureScreen(page, `queue/${name}`);
}

/** Returns a salon with one serving, one called and one waiting ticket. */
async function createBusySalon() {
  const salon = await createSalon();
  await uploadCover(salon, salon.branch, 1);
  const theo = await createStylist(salon, { displayName: 'Théo' });
  const maya = await createStylist(salon);
  const colour = await createService(salon, {
    category: 'coloring',
    name: 'Full colour',
    priceCents: 15000,
    memberPriceCents: 12000,
    durationMin: 90,
  });
  const clara = await createQueuedCustomer(salon, 'Clara Roux');
  await callTicket(salon, clara.ticket, theo);
  await sendTicketAction(salon, clara.ticket, 'serve');
  const sami = await createQueuedCustomer(salon, 'Sami Haddad', { serviceId: colour.id });
  await callApi(sami.customer, 'PUT /me/hair-profile', {
    length: 'short',
    scalp: 'dry',
    notes: 'Sensitive to ammonia.',
  });
  await callTicket(salon, sami.ticket);
  await createQueuedCustomer(salon, 'Hugo Petit', { preferredStaffId: theo.staffId });
  return { salon, maya };
}

test('from scan to a finished visit', async ({ openApp }) => {
  const { salon, maya } = await createBusySalon();
  const customer = await createAccount('Inès Morel');
  const page = await openApp(customer);
  await page.context().grantPermissions(['camera']);

  await pressButton(page, 'Scan to queue');
  await submitQueueCode(page, 'AAAA AAAA');
  await captureAfterText(page, /No salon uses this code/, 'scan-unknown-code');
  await submitQueueCode(page, salon.branch.queueCode);
  await selectOption(page, 'Cut and blow-dry');
  await captureScreen(page, 'queue/join');

  await pressButton(page, 'Join queue');
  await captureAfterText(page, 'Your number', 'ticket-waiting');
  await pressButton(page, 'Leave the queue');
  await captureAfterText(page, 'Keep my place', 'ticket-leave');
  await pressButton(page, 'Keep my place');
  await page.context().setOffline(true);
  await captureAfterText(page, 'Reconnecting', 'ticket-offline');
  await page.context().setOffline(false);

  const { activeTicket } = await callApi(customer, 'GET /me/summary');
  await callTicket(salon, activeTicket, maya);
  await captureAfterText(page, 'It’s your turn', 'ticket-called');
  await pressButton(page, 'Back');
  await captureAfterText(page, 'Maya is ready for you', 'home-called');
  await pressRow(page, 'Ticket 4');
  await sendTicketAction(salon, activeTicket, 'serve');
  await captureAfterText(page, 'You’re with Maya', 'ticket-serving');
  await sendTicketAction(salon, activeTicket, 'complete');
  await callApi(salon.owner, 'POST /orders', {
    branchId: salon.branch.id,
    userId: customer.id,
    staffId: maya.staffId,
    lines: [{ serviceId: salon.service.id }],
  });
  await captureAfterText(page, 'Pay', 'ticket-done');
});

test('refusals with long names', async ({ openApp }) => {
  const salon = await createSalon({ name: `Maison ${LONG_NAME}` });
  const service = await createService(salon, {
    name: 'Keratin smoothing with full-length extensions',
    priceCents: 1250000,
    memberPriceCents: 1099000,
    durationMin: 270,
  });
  const { customer, ticket } = await createQueuedCustomer(salon, LONG_NAME, {
    serviceId: service.id,
  });
  const page = await openApp(customer);

  await pressButton(page, 'Scan to queue');
  await captureAfterText(page, /can’t use your camera/, 'scan-denied');
  await submitQueueCode(page, salon.branch.queueCode);
  await selectOption(page, 'Keratin');
  await pressButton(page, 'Join queue');
  await captureAfterText(page, 'View your ticket', 'join-refused');

  await pressButton(page, 'View your ticket');
  await sendTicketAction(salon, ticket, 'remove', { reason: 'Our colourist has gone home ill.' });
  await captureAfterText(page, 'Ticket cancelled', 'ticket-removed');

  await callApi(salon.owner, `PUT /branches/${salon.branch.id}/pause`, { paused: true });
  await pressButton(page, 'Scan to join again');
  await submitQueueCode(page, salon.branch.queueCode);
  await captureAfterText(page, 'The queue is paused', 'join-paused');
});

test('queue console', async ({ openApp }) => {
  const { salon, maya } = await createBusySalon();
  await createQueuedCustomer(salon, LONG_NAME);
  await callApi(maya, `POST /branches/${salon.branch.id}/walk-ins`, {
    displayName: 'Odile',
    phone: '06 12 34 56 78',
    serviceId: salon.service.id,
  });
  const page = await openConsole(openApp, maya);
  await captureScreen(page, 'queue/console');

  await pressButton(page, 'Call number 3');
  await pressButton(page, 'Call');
  await captureAfterText(page, /Choose who/, 'call-invalid');
  await selectOption(page, 'Maya');
  await captureScreen(page, 'queue/call');
  await pressButton(page, 'Close');

  await pressRow(page, '2 Sami Haddad');
  await captureAfterText(page, 'Sensitive to ammonia.', 'entry-actions');
  await pressButton(page, 'Remove from the queue');
  await pressButton(page, 'Remove ticket');
  await captureAfterText(page, 'Please fill this in.', 'remove-invalid');
  await pressButton(page, 'Cancel');

  await pressButton(page, '2 on shift');
  await captureAfterText(page, 'Who is on shift?', 'shifts');
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await captureAfterText(page, /read-only/, 'console-offline');
  await page.context().setOffline(false);

  await pressButton(page, 'Walk-in');
  await fillField(page, 'Name', 'Odi');
  await captureAfterText(page, 'Been here before?', 'walk-in');
});

test('empty console and greeting', async ({ openApp }) => {
  const page = await openConsole(openApp, (await createSalon()).owner);
  await pressButton(page, 'Pause');
  await captureAfterText(page, 'Resume', 'console-empty-paused');

  await openTab(page, 'Me');
  await pressRow(page, 'Voice greeting');
  await captureAfterText(page, 'No greeting yet', 'greeting-empty');
  await pressButton(page, 'Record');
  await captureAfterText(page, 'Recording…', 'greeting-recording');
  // The recording stops by itself after 15 seconds.
  await pressButton(page, 'Save greeting');
  await captureAfterText(page, 'Your greeting', 'greeting-saved');
});
