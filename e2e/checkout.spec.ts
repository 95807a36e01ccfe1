import { fillField, findText, openTab, pressButton, selectOption } from './support/actions';
import { callApi, createOrder, createCustomer, createSalon, createStylist } from './support/api';
import { expect, test } from './support/fixtures';
import { createGuest, issueMemberCode } from './support/members';
import {
  claimNewCoupon,
  completeVisit,
  confirmPayment,
  createCareService,
  issueCard,
  openPayScreen,
  payOrder,
} from './support/orders';

test('staff send a bill with a coupon and watch it turn Paid', async ({ openApp }) => {
  const salon = await createSalon();
  const stylist = await createStylist(salon);
  const customer = await createCustomer({ balanceCents: 20000 });
  await createCareService(salon);
  await completeVisit(salon, customer, stylist);
  await claimNewCoupon(salon, customer);
  await claimNewCoupon(salon, customer, { title: 'Birthday treat', value: 50 });
  const staffPage = await openApp(stylist);

  await openTab(staffPage, 'Checkout');
  await pressButton(staffPage, /No\. 1/);
  await pressButton(staffPage, 'Add a service');
  await pressButton(staffPage, /Repair treatment/);
  await pressButton(staffPage, 'with Maya');
  await selectOption(staffPage, 'Camille');
  await selectOption(staffPage, '15% off');
  await pressButton(staffPage, 'Send bill');
  await expect(findText(staffPage, 'Sent to their phone')).toBeVisible();

  const customerPage = await openPayScreen(openApp, customer);
  await expect(findText(customerPage, 'with Camille')).toBeVisible();
  await confirmPayment(customerPage, 'Pay €84.91');
  await expect(findText(staffPage, 'Paid')).toBeVisible();
});

test('staff see at once that a customer declined', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  await createOrder(salon, customer);
  const staffPage = await openApp(salon.owner);
  await openTab(staffPage, 'Checkout');
  await pressButton(staffPage, /Inès Morel.*Unpaid/);

  const customerPage = await openPayScreen(openApp, customer);
  await pressButton(customerPage, 'Decline this bill');
  await pressButton(customerPage, 'Decline bill');

  await expect(findText(customerPage, 'Nothing was charged')).toBeVisible();
  await expect(findText(staffPage, 'Declined')).toBeVisible();
});

test('a walk-in redeems a card and pays the rest at the counter', async ({ openApp }) => {
  const salon = await createSalon();
  const guest = await createGuest(salon, {
    displayName: 'Odile',
  });
  await createCareService(salon);
  await issueCard(salon, guest.userId);
  const page = await openApp(salon.owner);

  await openTab(page, 'Checkout');
  await pressButton(page, /Odile/);
  for (const serviceName of [/^Cut and blow-dry/, /^Repair treatment/]) {
    await pressButton(page, 'Add a service');
    await pressButton(page, serviceName);
  }
  await pressButton(page, 'Continue to payment');
  await pressButton(page, 'Redeem');
  await pressButton(page, 'Use 1 visit');
  await pressButton(page, 'Continue to the rest');
  await pressButton(page, 'Take €50.00 at the counter');
  await pressButton(page, 'Record payment');

  await expect(findText(page, 'Paid')).toBeVisible();
});

test('a card billed to the phone appears in the Member center once paid', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer({ balanceCents: 60000 });
  await completeVisit(salon, customer);
  const staffPage = await openApp(salon.owner);

  await openTab(staffPage, 'Members');
  await pressButton(staffPage, /Inès Morel/);
  await pressButton(staffPage, /^Issue/);
  await pressButton(staffPage, 'Choose a service');
  await pressButton(staffPage, /Cut and blow-dry/);
  await fillField(staffPage, 'Card price', '500');
  await selectOption(staffPage, 'From their Plait card');
  await pressButton(staffPage, 'Send a bill for €500.00');

  const customerPage = await openPayScreen(openApp, customer);
  await confirmPayment(customerPage, 'Pay €500.00');
  await pressButton(customerPage, 'Done');
  await openTab(customerPage, 'Member');
  await openTab(customerPage, 'Service cards');
  await expect(findText(customerPage, 'of 10 left')).toBeVisible();
});

test('a scanned member’s bill starts from their completed ticket', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  await completeVisit(salon, customer);
  const page = await openApp(salon.owner);

  await openTab(page, 'Checkout');
  await pressButton(page, 'Scan member');
  await fillField(page, 'Member code', await issueMemberCode(customer));
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send bill');
  await findText(page, 'Sent to their phone').waitFor();
  await pressButton(page, 'Back');

  await expect(findText(page, 'Unpaid bills')).toBeVisible();
  await expect(findText(page, /Ready to bill/)).toBeHidden();
});

test('a paid bill leaves the Checkout tab within 3 seconds', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer({ balanceCents: 10000 });
  const order = await createOrder(salon, customer);
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await findText(page, 'Unpaid bills').waitFor();

  await payOrder(customer, order);

  await expect(findText(page, 'Unpaid bills')).toBeHidden({ timeout: 3_000 });
});

test('a cancelled bill is replaced by a new one for the same visit', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  const { ticketId } = await createOrder(salon, customer);
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await pressButton(page, /Inès Morel.*Unpaid/);
  await pressButton(page, 'Cancel bill');
  await pressButton(page.getByRole('dialog'), 'Cancel bill');

  await pressButton(page, 'New bill');
  await pressButton(page, 'Send bill');

  await findText(page, 'Sent to their phone').waitFor();
  expect(await callApi(customer, 'GET /me/summary')).toMatchObject({ openOrders: [{ ticketId }] });
});
