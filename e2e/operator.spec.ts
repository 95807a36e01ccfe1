import { randomUUID } from 'node:crypto';

import { fillField, findText, pressButton, pressRow } from './support/actions';
import { callApi, createCustomer, createOperator, createSalon, PIN } from './support/api';
import { expect, test } from './support/fixtures';
import { createBlockedRefund, createPaidOrder, openOperatorScreen } from './support/reports';

async function openOperatorList(openApp, operator, title) {
  const page = await openApp(operator);
  await openOperatorScreen(page);
  await pressRow(page, title);
  return page;
}

async function openSalonAsOperator(openApp, salon) {
  const page = await openOperatorList(openApp, await createOperator(), 'Salons');
  await fillField(page, 'Search salons', salon.name);
  await pressRow(page, salon.name);
  return page;
}

test('the operator settles a salon with the suggested transfer', async ({ openApp }) => {
  const salon = await createSalon({ name: randomUUID() });
  await createPaidOrder(salon, await createCustomer({ balanceCents: 10_000 }));
  const page = await openSalonAsOperator(openApp, salon);

  await pressRow(page, 'Record a transfer');
  await fillField(page, 'Bank reference', randomUUID());
  await pressButton(page, 'Record transfer');

  await expect(findText(page, 'Settled with this salon')).toBeVisible();
  await expect(findText(page, '−€60.00')).toBeVisible();
});

test('the owner reads a new credit limit and a suspension in the audit log', async ({
  openApp,
}) => {
  const salon = await createSalon({ name: randomUUID() });
  const operatorPage = await openSalonAsOperator(openApp, salon);

  await pressRow(operatorPage, 'Set the credit limit');
  await fillField(operatorPage, 'Credit limit', '500');
  await pressButton(operatorPage, 'Save');
  await pressRow(operatorPage, 'Suspend salon');
  await pressButton(operatorPage.getByRole('dialog'), 'Suspend salon');
  await findText(operatorPage, 'Restore salon').waitFor();

  const page = await openApp(salon.owner);
  await pressButton(page, 'Reports');
  await pressRow(page, 'Audit log');
  await expect(findText(page, 'The operator suspended the salon.')).toBeVisible();
  await expect(
    findText(page, 'The operator changed the credit limit from €0.00 to €500.00.'),
  ).toBeVisible();
});

test('the operator refunds an order that the credit limit blocked', async ({ openApp }) => {
  const operator = await createOperator();
  const customer = await createCustomer({ displayName: randomUUID(), balanceCents: 10_000 });
  await createBlockedRefund(operator, await createSalon(), customer);
  const page = await openOperatorList(openApp, operator, 'Blocked refunds');

  await pressButton(page, `Refund, ${customer.displayName}`);
  await pressButton(page, 'Refund €60.00');

  await expect(findText(page, '€60.00 refunded')).toBeVisible();
  expect((await callApi(customer, 'GET /me/summary')).balanceCents).toBe(10_000);
});

test('recording a payout removes the refund request from the list', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 12_000 });
  await callApi(customer, 'POST /wallet/refund-requests', { pin: PIN });
  const page = await openOperatorList(openApp, await createOperator(), 'Refund requests');

  await pressButton(page, `Record payout, ${customer.email}`);
  await fillField(page, 'Bank reference', randomUUID());
  await pressButton(page, 'Record payout');

  await expect(findText(page, 'Payout recorded')).toBeVisible();
  await expect(findText(page, customer.email)).toBeHidden();
});
