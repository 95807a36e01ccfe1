import { enterPin, findText, openTab, pressButton, selectOption } from '../support/actions';
import {
  callApi,
  createCustomer,
  createOrder,
  createSalon,
  createService,
  PIN,
  WRONG_PIN,
} from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { getIsoDate } from '../support/discovery';
import { test } from '../support/fixtures';
import {
  claimNewCoupon,
  confirmPayment,
  createCareService,
  issueCard,
  openPayScreen,
  payOrder,
} from '../support/orders';
import { uploadCover } from '../support/salons';

test('paying an order', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer({ balanceCents: 34000 });
  await createOrder(salon, customer, [salon.service, await createCareService(salon)]);
  await uploadCover(salon, salon.branch, 1);
  await callApi(salon.owner, `PATCH /salons/${salon.id}/tax`, {
    taxNumber: 'FR12345678901',
    taxRateBasisPoints: 2000,
  });
  await claimNewCoupon(salon, customer);
  await issueCard(salon, customer.id, { usesTotal: 4 });
  const page = await openPayScreen(openApp, customer);
  await selectOption(page, '15% off');
  await selectOption(page, '€8.00');
  await captureScreen(page, 'payments/pay');

  await selectOption(page, 'Service card');
  await captureScreen(page, 'payments/pay-with-card');

  await confirmPayment(page, 'Use 1 visit');
  await findText(page, 'Pay €33.91').waitFor();
  await captureScreen(page, 'payments/pay-remainder');

  await selectOption(page, '€3.00');
  await pressButton(page, 'Pay €36.91');
  await enterPin(page, PIN.slice(0, 4));
  await captureScreen(page, 'payments/pay-pin');

  await enterPin(page, PIN.slice(4));
  await findText(page, /^Paid from/).waitFor();
  await captureScreen(page, 'payments/receipt');

  await pressButton(page, 'Print or share');
  await captureScreen(page, 'payments/receipt-share');
});

test('a large order with long names and too little balance', async ({ openApp }) => {
  const salon = await createSalon({ name: 'La Maison de Coiffure Saint-Germain-des-Prés' });
  const service = await createService(salon, {
    name: 'Bridal balayage with hand-tied extensions and gloss',
    priceCents: 1450000,
    memberPriceCents: 1234550,
  });
  const customer = await createCustomer({ balanceCents: 3000 });
  await createOrder(salon, customer, [service]);
  await claimNewCoupon(salon, customer, { minSpendCents: 2000000 });
  const page = await openPayScreen(openApp, customer);
  await findText(page, /Insufficient balance/).waitFor();
  await captureScreen(page, 'payments/pay-insufficient');

  await pressButton(page, 'Decline this bill');
  await captureScreen(page, 'payments/decline');

  await pressButton(page, 'Decline bill');
  await findText(page, 'Declined').waitFor();
  await captureScreen(page, 'payments/declined');
});

test('a payment that fails or is offline', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 10000 });
  await createOrder(await createSalon(), customer);
  const page = await openPayScreen(openApp, customer);

  await page.route('**/pay', (route) => route.abort());
  await confirmPayment(page, 'Pay €60.00');
  await findText(page, 'Retry').waitFor();
  await captureScreen(page, 'payments/pay-unconfirmed');

  await page.context().setOffline(true);
  await findText(page, /Last updated/).waitFor();
  await captureScreen(page, 'payments/pay-offline');
});

test('a locked PIN', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 10000 });
  await createOrder(await createSalon(), customer);
  const page = await openPayScreen(openApp, customer);
  await pressButton(page, 'Pay €60.00');
  for (const message of [/4 attempts/, /3 attempts/, /2 attempts/, /1 attempt/, /Locked for/]) {
    await enterPin(page, WRONG_PIN);
    await findText(page, message).waitFor();
  }

  await pressButton(page, 'Close');
  await captureScreen(page, 'payments/pay-locked');
});

test('no orders or service cards', async ({ openApp }) => {
  const page = await openApp(await createCustomer());
  await openTab(page, 'Member');
  await openTab(page, 'Orders');
  await findText(page, 'No orders yet').waitFor();
  await captureScreen(page, 'payments/orders-empty');
  await openTab(page, 'Service cards');
  await findText(page, 'No service cards to use').waitFor();
  await captureScreen(page, 'payments/cards-empty');
});

test('orders and service cards', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 34000 });
  await createOrderHistory(customer);
  const page = await openApp(customer);
  await openTab(page, 'Member');
  await openTab(page, 'Orders');
  await findText(page, 'Refunded').waitFor();
  await captureScreen(page, 'payments/orders');

  await openTab(page, 'Service cards');
  await findText(page, 'Used up or expired').waitFor();
  await page.context().setOffline(true);
  await findText(page, /Last updated/).waitFor();
  await captureScreen(page, 'payments/cards-offline');

  await openTab(page, 'Orders');
  await pressButton(page, /Refunded/);
  await findText(page, 'Receipt').waitFor();
  await captureScreen(page, 'payments/receipt-refunded-offline');
});

async function createOrderHistory(customer) {
  const salon = await createSalon();
  const otherSalon = await createSalon({ name: 'Studio Sauge' });
  await uploadCover(salon, salon.branch, 1);
  for (const [cardSalon, terms] of [
    [salon, { usesTotal: 1 }],
    [salon, { usesTotal: 10, expiresAt: getIsoDate(260) }],
    [otherSalon, { usesTotal: 6, expiresAt: getIsoDate(5) }],
  ]) {
    const order = await createOrder(cardSalon, customer);
    const { serviceCardId } = await issueCard(cardSalon, customer.id, terms);
    await payOrder(customer, order, { paidBy: 'service_card', serviceCardId });
  }
  const paidOrder = await payOrder(customer, await createOrder(salon, customer));
  await callApi(salon.owner, `POST /orders/${paidOrder.id}/refund`, { reason: 'Uneven fringe' });
  await createOrder(salon, customer, [salon.service, await createCareService(salon)]);
}
