import { fillField, findText, openTab, pressButton, selectOption } from './support/actions';
import { callApi, createCustomer, createSalon } from './support/api';
import { expect, test } from './support/fixtures';
import { createGuest } from './support/members';
import {
  completeVisit,
  confirmPayment,
  createCareService,
  issueCard,
  openPayScreen,
} from './support/orders';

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

test('a card sold through an order appears in the Member center once paid', async ({ openApp }) => {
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
