import { fillField, findText, openTab, pressButton, selectOption } from './support/actions';
import { callApi, createOrder, createCustomer, createSalon, createStylist } from './support/api';
import { expect, test } from './support/fixtures';
import {
  claimNewCoupon,
  completeVisit,
  confirmPayment,
  createCareService,
  createColourService,
  createServingWalkIn,
  addProduct,
  openPayScreen,
} from './support/orders';

test('staff send an order with a coupon and see its status change to Paid', async ({ openApp }) => {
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

test('a cancelled order is replaced by a new one with the same lines', async ({ openApp }) => {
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

test('one order takes a changed price, a product, a second ticket and a tip', async ({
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
