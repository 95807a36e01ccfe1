import { fillField, findText, openTab, pressButton } from './actions';
import { callApi, createAccount, createSalon, createService, createStylist } from './api';
import { uploadCover } from './salons';

/** Returns a new customer and their waiting ticket. `fields` override the join request. */
export async function createQueuedCustomer(salon, displayName = 'Inès Morel', fields = {}) {
  const customer = await createAccount(displayName);
  const request = { queueCode: salon.branch.queueCode, serviceId: salon.service.id, ...fields };
  return { customer, ticket: await callApi(customer, 'POST /tickets', request) };
}

export function sendTicketAction(salon, ticket, action, body) {
  return callApi(salon.owner, `POST /queue/${ticket.id}/${action}`, body);
}

export function callTicket(salon, ticket, stylist = salon.owner) {
  return sendTicketAction(salon, ticket, 'call', { colleagueStaffId: stylist.staffId });
}

/** Returns a salon with one serving, one called and one waiting ticket. */
export async function createBusySalon() {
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
  await callApi(salon.owner, `PUT /salons/${salon.id}/members/${sami.customer.id}/note`, {
    note: 'Formula 6N with 20 vol.',
  });
  await callTicket(salon, sami.ticket);
  await createQueuedCustomer(salon, 'Hugo Petit', { preferredStaffId: theo.staffId });
  return { salon, maya, colour };
}

export function startShift(salon, { staffId }) {
  const route = `PUT /branches/${salon.branch.id}/shifts/${staffId}`;
  return callApi(salon.owner, route, { isOnShift: true });
}

export function addWalkIn(salon, displayName, fields = {}) {
  const request = { displayName, serviceId: salon.service.id, ...fields };
  return callApi(salon.owner, `POST /branches/${salon.branch.id}/walk-ins`, request);
}

export async function openTicket(openApp, customer) {
  const page = await openApp(customer);
  await page.getByRole('button', { name: /^Ticket \d+ at/ }).click();
  await page.getByTestId('ticket-number').waitFor();
  await findText(page, 'Live').waitFor();
  return page;
}

export async function openConsole(openApp, staff) {
  const page = await openApp(staff);
  await openTab(page, 'Queue');
  await findText(page, 'Walk-in').waitFor();
  return page;
}

export async function submitQueueCode(page, queueCode) {
  await fillField(page, 'Salon code', queueCode);
  await pressButton(page, 'Continue');
}

export async function recordClip(page) {
  await pressButton(page, 'Record');
  await pressButton(page, 'Stop');
  await findText(page, 'Your recording').waitFor();
}
