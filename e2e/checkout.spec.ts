import { fillField, findText, openTab, pressButton, selectOption } from './support/actions';
import {
  callApi,
  createOrder,
  createCustomer,
  createSalon,
  createStylist,
  joinQueue,
} from './support/api';
import { expect, test } from './support/fixtures';
import { createGuest, issueMemberCode } from './support/members';
import {
  claimNewCoupon,
  completeVisit,
  confirmPayment,
  createCareService,
  createColourService,
  createServingWalkIn,
  addProduct,
  issueCard,
  openPayScreen,
  payOrder,
} from './support/orders';
import { callTicket } from './support/queue';

async function enterCheckoutCode(page, code) {
  await pressButton(page, 'Scan a code');
  await fillField(page, 'Member or top-up code', code);
  await pressButton(page, 'Continue');
}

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
  await pressButton(staffPage, /^Repair treatment.*Maya/);
  await selectOption(staffPage, 'Camille');
  await pressButton(staffPage, 'Save');
  await pressButton(staffPage, /^Coupon or service card/);
  await selectOption(staffPage, '15% off');
  await pressButton(staffPage, 'Send bill · €84.91');
  await expect(findText(staffPage, 'Sent to their phone')).toBeVisible();

  const customerPage = await openPayScreen(openApp, customer);
  await expect(findText(customerPage, 'Repair treatment · Camille')).toBeVisible();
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
  await pressButton(page, 'Use their service card');
  await pressButton(page, 'Redeem');
  await pressButton(page, 'Use 1 visit');
  await pressButton(page, 'Continue to the rest');
  await pressButton(page, 'Cash');
  await pressButton(page, 'Record €50.00 as paid');

  await expect(findText(page, 'Paid in cash')).toBeVisible();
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
  await fillField(staffPage, 'Total price', '500');
  await selectOption(staffPage, 'Plait balance');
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
  await enterCheckoutCode(page, await issueMemberCode(customer));
  await pressButton(page, 'Send bill · €60.00');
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

test('a colleague’s new bill moves a visit from Ready to bill to Unpaid bills', async ({
  openApp,
}) => {
  const salon = await createSalon();
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await findText(page, 'No members yet').waitFor();

  await createOrder(salon, await createCustomer());

  await expect(findText(page, 'Unpaid bills')).toBeVisible();
  await expect(findText(page, /Ready to bill/)).toBeHidden();
});

test('a cancelled bill is replaced by a new one with the same lines', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  const services = [
    salon.service,
    await createCareService(salon),
    await createColourService(salon),
  ];
  const { ticketId } = await createOrder(salon, customer, services);
  const page = await openApp(await createStylist(salon));
  await openTab(page, 'Checkout');
  await pressButton(page, /Inès Morel.*Unpaid/);
  await pressButton(page, 'Cancel bill');
  await pressButton(page.getByRole('dialog'), 'Cancel bill');

  await pressButton(page, 'New bill');
  await pressButton(page, 'Send bill · €219.90');

  await findText(page, 'Sent to their phone').waitFor();
  const lines = services.map(({ name }) => ({ serviceName: name, staffName: 'Camille' }));
  expect(await callApi(customer, 'GET /me/summary')).toMatchObject({
    openOrders: [{ ticketId, lines }],
  });
});

test('a walk-in at the list price is paid in 3 taps, counting Complete', async ({ openApp }) => {
  const salon = await createSalon();
  const stylist = await createStylist(salon);
  await createServingWalkIn(salon, 'Odile', stylist);
  const page = await openApp(stylist);

  await pressButton(page, /^Complete/);
  await pressButton(page, 'Cash');
  await pressButton(page, 'Record €80.00 as paid');

  await expect(findText(page, 'Paid in cash')).toBeVisible();
});

test('Complete opens the paid bill of a visit that was paid while called', async ({ openApp }) => {
  const salon = await createSalon();
  const stylist = await createStylist(salon);
  await callTicket(salon, await joinQueue(salon, await createCustomer()), stylist);
  const page = await openApp(stylist);
  await openTab(page, 'Checkout');
  await pressButton(page, /^Inès Morel/);
  await pressButton(page, 'Bank card');
  await pressButton(page, 'Record €80.00 as paid');
  await pressButton(page, 'Done');

  await openTab(page, 'Queue');
  await pressButton(page, /^Serve/);
  await pressButton(page, /^Complete/);

  await expect(findText(page, 'Paid by bank card')).toBeVisible();
});

test('scanning a member opens the bill that a stylist has sent', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  await createOrder(salon, customer);
  const page = await openApp(await createStylist(salon, { isCashier: true }));
  await openTab(page, 'Checkout');

  await enterCheckoutCode(page, await issueMemberCode(customer));

  await expect(findText(page, 'Sent to their phone')).toBeVisible();
});

test('one bill takes a changed price, a product, a second ticket and a tip', async ({
  openApp,
}) => {
  const salon = await createSalon();
  const customer = await createCustomer({ balanceCents: 34000 });
  await createColourService(salon);
  await completeVisit(salon, customer);
  await createServingWalkIn(salon, 'Tom', await createStylist(salon));
  const staffPage = await openApp(salon.owner);
  await openTab(staffPage, 'Checkout');
  await pressButton(staffPage, /No\. 1/);

  await pressButton(staffPage, 'Add a service');
  await pressButton(staffPage, /^Full colour/);
  await pressButton(staffPage, /^Full colour.*Camille/);
  await fillField(staffPage, 'Standard price', '170');
  await expect(findText(staffPage, '€136.00')).toBeVisible();
  await selectOption(staffPage, 'Long hair');
  await pressButton(staffPage, 'Save');
  await addProduct(staffPage, 'Repair shampoo', '24');
  await pressButton(staffPage, 'Add a ticket');
  await staffPage.getByRole('checkbox', { name: 'Tom' }).click();
  await pressButton(staffPage, 'Done');
  await pressButton(staffPage, 'Send bill · €280.00');

  const customerPage = await openPayScreen(openApp, customer);
  await selectOption(customerPage, '€14.00');
  await selectOption(customerPage, 'Maya');
  await confirmPayment(customerPage, 'Pay €294.00');
  await expect(findText(customerPage, 'Paid from your Plait balance · €46.00 left')).toBeVisible();
  await expect(findText(staffPage, 'Tip · Maya')).toBeVisible();
});

test('a refund of one line returns its amount to the balance', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer({ balanceCents: 10000 });
  const order = await createOrder(salon, customer, [salon.service, await createCareService(salon)]);
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await pressButton(page, /Inès Morel.*Unpaid/);
  await payOrder(customer, order);

  await pressButton(page, 'Refund');
  await page.getByRole('checkbox', { name: 'Cut and blow-dry' }).click();
  await selectOption(page, 'Not happy');
  await pressButton(page, 'Refund €39.90');

  await expect(findText(page, '€39.90 of €99.90 refunded')).toBeVisible();
  expect(await callApi(customer, 'GET /me/summary')).toMatchObject({ balanceCents: 4000 });
});

test('a price rise while Issue card is open shows the new amount and takes nothing', async ({
  openApp,
}) => {
  const salon = await createSalon();
  await createGuest(salon, { displayName: 'Odile' });
  const page = await openApp(salon.owner);
  await openTab(page, 'Members');
  await pressButton(page, /Odile/);
  await pressButton(page, /^Issue/);
  await pressButton(page, 'Choose a service');
  await pressButton(page, /Cut and blow-dry/);
  await findText(page, 'Take €600.00 and issue it').waitFor();
  await callApi(salon.owner, `PATCH /services/${salon.service.id}`, { memberPriceCents: 7000 });

  await pressButton(page, 'Take €600.00 and issue it');

  await expect(findText(page, 'Take €700.00 and issue it')).toBeVisible();
  expect(await callApi(salon.owner, `GET /salons/${salon.id}/orders`)).toMatchObject({ items: [] });
});

test('No charge removes a visit from Ready to bill', async ({ openApp }) => {
  const salon = await createSalon();
  await completeVisit(salon, await createCustomer());
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await pressButton(page, /No\. 1/);

  await pressButton(page, 'No charge');
  await selectOption(page, 'Redo');
  await pressButton(page, 'Mark as no charge');

  await findText(page, 'Scan a code').waitFor();
  await expect(findText(page, /Ready to bill/)).toBeHidden();
});
