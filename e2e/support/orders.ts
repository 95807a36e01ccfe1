import { enterPin, fillField, pressButton } from './actions';
import { callApi, createService, joinQueue, PIN } from './api';
import { addWalkIn, callTicket, sendTicketAction } from './queue';

export const FORMULA = 'Roots 6N 30 g, 20 vol, 35 min.';
export const VISIT_NOTE_LABEL = 'Formula, timing, patch test';

export function createCareService(salon) {
  return createService(salon, {
    category: 'care',
    name: 'Repair treatment',
    priceCents: 5000,
    memberPriceCents: 3990,
    durationMin: 30,
  });
}

export function createColourService(salon) {
  return createService(salon, {
    category: 'coloring',
    name: 'Full colour',
    priceCents: 15000,
    memberPriceCents: 12000,
    isFromPrice: true,
    durationMin: 90,
  });
}

export async function createServingWalkIn(salon, displayName, stylist) {
  const ticket = await addWalkIn(salon, displayName);
  await callTicket(salon, ticket, stylist);
  await sendTicketAction(salon, ticket, 'serve');
}

export async function addProduct(page, name, price) {
  await pressButton(page, 'Add a product');
  await fillField(page, 'Product name', name);
  await fillField(page, 'Price', price);
  await pressButton(page, 'Add to the bill');
}

/** Takes `customer` through the queue, which makes them a member, and creates no order. */
export async function completeVisit(salon, customer, stylist = salon.owner) {
  const ticket = await joinQueue(salon, customer);
  await callTicket(salon, ticket, stylist);
  await sendTicketAction(salon, ticket, 'complete');
}

export function addVisitNote(salon, order, text = FORMULA) {
  const { userId, staffId } = order;
  return callApi(salon.owner, `POST /orders/${order.id}/visit-notes`, { userId, staffId, text });
}

export function issueCard(salon, userId, fields = {}) {
  return callApi(salon.owner, 'POST /service-cards', {
    branchId: salon.branch.id,
    userId,
    serviceId: salon.service.id,
    usesTotal: 5,
    paidBy: 'counter',
    ...fields,
  });
}

export async function claimNewCoupon(salon, customer, fields = {}) {
  const coupon = await callApi(salon.owner, `POST /salons/${salon.id}/coupons`, {
    title: 'Winter offer',
    kind: 'percent_off',
    value: 15,
    minSpendCents: 0,
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    ...fields,
  });
  return callApi(customer, `POST /coupons/${coupon.id}/claim`);
}

export function payOrder(customer, order, fields = {}) {
  return callApi(customer, `POST /orders/${order.id}/pay`, {
    paidBy: 'balance',
    pin: PIN,
    ...fields,
  });
}

/** Opens the app as `customer`, then their one unpaid order from Home. */
export async function openPayScreen(openApp, customer) {
  const page = await openApp(customer);
  await pressButton(page, /to pay/);
  return page;
}

export async function confirmPayment(page, buttonName) {
  await pressButton(page, buttonName);
  await enterPin(page, PIN);
}
