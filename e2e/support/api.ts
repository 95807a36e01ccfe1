/** Creates test data through the HTTP API. Each test creates its own accounts and salon. */
import { randomUUID } from 'node:crypto';

import { getApiUrl } from './environment';

export const PIN = '246810';
export const NEW_PIN = '975310';
export const WRONG_PIN = '135791';
export const LONG_DISPLAY_NAME = 'Marie-Charlotte de La Rochefoucauld-Montmorency';

const ALWAYS_OPEN = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  opensAt: '00:00',
  closesAt: '00:00',
}));

/** Sends `route`, such as 'POST /tickets', as `account`, and throws unless it succeeds. */
export async function callApi(account, route, body) {
  const [method, path] = route.split(' ');
  const isMultipart = body instanceof FormData;
  const response = await fetch(getApiUrl() + path, {
    method,
    headers: {
      'Idempotency-Key': randomUUID(),
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
      ...(account && { Authorization: `Bearer ${account.accessToken}` }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function getEmailedCode(email) {
  return (await callApi(null, `GET /dev/mailbox?email=${email}`)).code;
}

export async function createAccount(displayName) {
  const { user, ...tokens } = await callApi(null, 'POST /dev/login', { email: generateEmail() });
  return { ...(await callApi(tokens, 'PATCH /me', { displayName })), ...tokens };
}

export async function createCustomer({ displayName = 'Inès Morel', balanceCents = 0 } = {}) {
  const customer = await createAccount(displayName);
  await callApi(customer, 'PUT /wallet/pin', { pin: PIN });
  if (balanceCents) await callApi(customer, 'POST /wallet/topup', { amountCents: balanceCents });
  return customer;
}

export async function createOperator() {
  const operator = await createAccount('Olivia');
  await callApi(null, 'POST /dev/operators', { email: operator.email });
  return operator;
}

/** Returns a salon with its owner, one always-open branch, and a cut at 80.00 / 60.00. */
export async function createSalon({ name = 'Atelier Lune', branch = {} } = {}) {
  const owner = await createAccount('Camille');
  const salon = { ...(await callApi(owner, 'POST /salons', { name })), owner };
  owner.staffId = await getStaffId(owner);
  return {
    ...salon,
    branch: await createBranch(salon, branch),
    service: await createService(salon),
  };
}

export function createBranch(salon, fields = {}) {
  return callApi(salon.owner, `POST /salons/${salon.id}/branches`, {
    name: 'Marais',
    address: '18 Rue des Tresses',
    city: 'Paris',
    lat: 48.8589,
    lng: 2.3622,
    timeZone: 'Europe/Paris',
    avgServiceMin: 30,
    hours: ALWAYS_OPEN,
    ...fields,
  });
}

export function createService(salon, fields = {}) {
  return callApi(salon.owner, `POST /salons/${salon.id}/services`, {
    category: 'wash_cut_blowdry',
    name: 'Cut and blow-dry',
    priceCents: 8000,
    memberPriceCents: 6000,
    durationMin: 45,
    ...fields,
  });
}

export async function createStylist(salon, { displayName = 'Maya', isCashier = false } = {}) {
  const stylist = await createAccount(displayName);
  const invitation = await callApi(salon.owner, `POST /salons/${salon.id}/invitations`, {
    email: stylist.email,
    title: 'Stylist',
    isCashier,
    branchIds: [salon.branch.id],
  });
  await callApi(stylist, `POST /invitations/${invitation.id}/accept`);
  return { ...stylist, staffId: await getStaffId(stylist) };
}

export function joinQueue(salon, customer) {
  return callApi(customer, 'POST /tickets', {
    queueCode: salon.branch.queueCode,
    serviceId: salon.service.id,
  });
}

/** Completes a visit, which makes `customer` a member, and sends its order. */
export async function createOrder(salon, customer, services = [salon.service]) {
  const { owner } = salon;
  const ticket = await joinQueue(salon, customer);
  await callApi(owner, `POST /queue/${ticket.id}/call`, { colleagueStaffId: owner.staffId });
  await callApi(owner, `POST /queue/${ticket.id}/complete`);
  return callApi(owner, 'POST /orders', {
    branchId: salon.branch.id,
    userId: customer.id,
    staffId: owner.staffId,
    ticketId: ticket.id,
    lines: services.map((service) => ({ serviceId: service.id })),
  });
}

export async function getBalanceCents(customer) {
  return (await callApi(customer, 'GET /me/summary')).balanceCents;
}

async function getStaffId(account) {
  return (await callApi(account, 'GET /me')).employment.staffId;
}
