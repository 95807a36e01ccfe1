import { randomUUID } from 'node:crypto';

import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from './support/actions';
import {
  callApi,
  createCustomer,
  createOperator,
  createSalon,
  generateEmail,
  getBalanceCents,
  getEmailedCode,
  PIN,
} from './support/api';
import { expect, test } from './support/fixtures';
import { fillApplicationForm, findCustomer, openOperatorRow } from './support/operator';
import { createBlockedRefund, createPaidOrder } from './support/reports';
import { openWallet } from './support/wallet';

async function openSalonAsOperator(openApp, salon) {
  const page = await openOperatorRow(openApp, 'Salons');
  await fillField(page, 'Search salons', salon.name);
  await pressRow(page, salon.name);
  return page;
}

async function openPendingRefund(openApp) {
  const customer = await createCustomer({ displayName: randomUUID(), balanceCents: 10_000 });
  await createBlockedRefund(await createOperator(), await createSalon(), customer);
  const page = await openOperatorRow(openApp, '\\d+ refunds? to decide');
  await pressRow(page, customer.displayName);
  return { page, customer };
}

test('the suggested transfer settles a salon until it is reversed', async ({ openApp }) => {
  const salon = await createSalon({ name: randomUUID() });
  await createPaidOrder(salon, await createCustomer({ balanceCents: 10_000 }));
  const page = await openSalonAsOperator(openApp, salon);
  const reference = randomUUID();

  await pressRow(page, 'Record a transfer');
  await fillField(page, 'Bank reference', reference);
  await pressButton(page, 'Record transfer');
  await expect(findText(page, 'Settled with this salon')).toBeVisible();

  await pressRow(page, reference);
  await selectOption(page, 'Wrong salon');
  await pressButton(page, 'Reverse €60.00');
  await expect(findText(page, 'You owe this salon')).toBeVisible();
});

test('the owner sees a suspension on the dashboard', async ({ openApp }) => {
  const salon = await createSalon({ name: randomUUID() });
  const operatorPage = await openSalonAsOperator(openApp, salon);

  await pressRow(operatorPage, 'Suspend salon');
  await selectOption(operatorPage, 'Complaints');
  await pressButton(operatorPage.getByRole('dialog'), 'Suspend salon');
  await findText(operatorPage, 'Restore salon').waitFor();

  await expect(findText(await openApp(salon.owner), 'Suspended by Plait Paris')).toBeVisible();
});

test('a new credit limit is in the audit log under the operator’s name', async ({ openApp }) => {
  const salon = await createSalon({ name: randomUUID() });
  const operatorPage = await openSalonAsOperator(openApp, salon);

  await pressRow(operatorPage, 'Set the credit limit');
  await fillField(operatorPage, 'Credit limit', '500');
  await pressButton(operatorPage, 'Save');
  await findText(operatorPage, 'Credit limit saved').waitFor();

  const page = await openApp(salon.owner);
  await pressButton(page, 'Reports');
  await pressRow(page, 'Activity');
  await expect(page.getByText(/^Plait Paris changed .* from €0.00 to €500.00/)).toBeVisible();
});

test('an approved salon adds its bank account with an emailed code', async ({ openApp }) => {
  const salon = await createSalon();
  const page = await openApp(salon.owner);
  await openTab(page, 'Me');
  await pressRow(page, 'Business details');

  await fillApplicationForm(page);
  await pressButton(page, 'Send for approval');
  const codeField = page.getByRole('dialog').getByRole('textbox');
  await codeField.waitFor();
  await codeField.fill(await getEmailedCode(salon.owner.email));
  await pressButton(page, 'Confirm and send');

  await expect(findText(page, 'Legal name and bank account')).toBeVisible();
  const approval = await callApi(salon.owner, `GET /salons/${salon.id}/approval`);
  expect(approval.approvedApplication.iban).toBe('FR7699999000010000000001279');
});

test('a pending refund shows the salon’s reason', async ({ openApp }) => {
  const { page } = await openPendingRefund(openApp);

  await expect(findText(page, 'Charged twice by mistake')).toBeVisible();
});

test('the operator makes a refund that the credit limit stopped', async ({ openApp }) => {
  const { page, customer } = await openPendingRefund(openApp);

  await pressButton(page, 'Refund');
  await pressButton(page, 'Refund €60.00');

  await expect(findText(page, '€60.00 refunded')).toBeVisible();
  expect(await getBalanceCents(customer)).toBe(10_000);
});

test('a declined refund leaves the list and credits nothing', async ({ openApp }) => {
  const { page, customer } = await openPendingRefund(openApp);

  await pressButton(page, 'Decline');
  await selectOption(page, 'Already paid back');
  await pressButton(page, 'Decline refund');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, 'Back');

  await expect(findText(page, customer.displayName)).toBeHidden();
  expect(await getBalanceCents(customer)).toBe(4000);
});

test('the operator refunds an order found by its receipt', async ({ openApp }) => {
  const salon = await createSalon({ name: randomUUID() });
  const customer = await createCustomer({ balanceCents: 10_000 });
  const order = await createPaidOrder(salon, customer);
  const page = await openOperatorRow(openApp, 'Support');

  await selectOption(page, 'Bill');
  await fillField(page, 'Salon name', salon.name);
  await fillField(page, 'Receipt number', String(order.receiptNumber));
  await pressButton(page, 'Find bill');
  await pressRow(page, salon.name);
  await pressButton(page, 'Refund');
  await selectOption(page, 'Charged twice');
  await pressButton(page, 'Refund €60.00');

  await expect(findText(page, '€60.00 refunded')).toBeVisible();
  expect(await getBalanceCents(customer)).toBe(10_000);
});

test('a freeze appears on the customer’s open wallet', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 10_000 });
  const customerPage = await openApp(customer);
  await openWallet(customerPage);
  const page = await openOperatorRow(openApp, 'Support');
  await findCustomer(page, customer.email);

  await pressRow(page, 'Freeze wallet');
  await selectOption(page, 'Stolen phone');
  await pressButton(page, 'Freeze wallet');

  await expect(findText(customerPage, /^Your card is frozen/)).toBeVisible();
});

test('the operator’s change of address ends the customer’s sign-ins', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openOperatorRow(openApp, 'Support');
  await findCustomer(page, customer.email);

  await pressRow(page, 'Change email address');
  await fillField(page, 'New email address', generateEmail());
  await selectOption(page, 'Called their number');
  await pressButton(page, 'Change address');

  await expect(findText(page, 'Not signed in anywhere')).toBeVisible();
});

test('a reversed withdrawal returns to the list with its address', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 12_000 });
  await callApi(customer, 'POST /wallet/refund-requests', { pin: PIN });
  const page = await openOperatorRow(openApp, 'Payouts');
  const row = page.getByRole('button', { name: customer.email });

  await row.click();
  await fillField(page, 'Bank reference', randomUUID());
  await pressButton(page, 'Record payout');
  await findText(page, 'Payout recorded').waitFor();
  await expect(row).toBeHidden();

  await selectOption(page, 'Paid');
  await row.click();
  await selectOption(page, 'Wrong customer');
  await pressButton(page, 'Reverse €120.00');
  await selectOption(page, 'To pay');
  await expect(row).toBeVisible();
});
