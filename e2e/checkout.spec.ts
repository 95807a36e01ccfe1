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
import { issueMemberCode } from './support/members';
import { completeVisit, createCareService, openPayScreen, payOrder } from './support/orders';
import { callTicket } from './support/queue';

async function enterCheckoutCode(page, code) {
  await pressButton(page, 'Scan a code');
  await fillField(page, 'Member or top-up code', code);
  await pressButton(page, 'Continue');
}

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

test('a scanned member’s order starts from their completed ticket', async ({ openApp }) => {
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

test('a paid order leaves the Checkout tab within 3 seconds', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer({ balanceCents: 10000 });
  const order = await createOrder(salon, customer);
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await findText(page, 'Unpaid bills').waitFor();

  await payOrder(customer, order);

  await expect(findText(page, 'Unpaid bills')).toBeHidden({ timeout: 3_000 });
});

test('a colleague’s new order moves a visit from Ready to bill to Unpaid bills', async ({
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

test('Complete opens the paid order of a visit that was paid while called', async ({ openApp }) => {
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

test('scanning a member opens the order that a stylist has sent', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer();
  await createOrder(salon, customer);
  const page = await openApp(await createStylist(salon, { isCashier: true }));
  await openTab(page, 'Checkout');

  await enterCheckoutCode(page, await issueMemberCode(customer));

  await expect(findText(page, 'Sent to their phone')).toBeVisible();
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
