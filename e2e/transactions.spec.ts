import { findText, pressButton, selectOption } from './support/actions';
import { callApi, createCustomer, createSalon } from './support/api';
import { expect, test } from './support/fixtures';
import { createGuest } from './support/members';
import { issueCard } from './support/orders';
import { createPaidOrder, downloadExport } from './support/reports';

test('the owner refunds a transaction with a reason', async ({ openApp }) => {
  const salon = await createSalon();
  const customer = await createCustomer({ balanceCents: 10000 });
  await createPaidOrder(salon, customer);
  const page = await openApp(salon.owner);

  await pressButton(page, 'Transactions');
  await pressButton(page, /Inès Morel/);
  await pressButton(page, 'Refund');
  await selectOption(page, 'Not happy');
  await pressButton(page, 'Refund €60.00');

  await expect(findText(page, 'Refunded')).toBeVisible();
  expect(await callApi(customer, 'GET /me/summary')).toMatchObject({ balanceCents: 10000 });
});

test('the transactions export applies the source filter', async ({ openApp }) => {
  const salon = await createSalon();
  await createPaidOrder(salon, await createCustomer({ balanceCents: 10000 }));
  await issueCard(salon, (await createGuest(salon, { displayName: 'Odile' })).userId);
  const page = await openApp(salon.owner);
  await pressButton(page, 'Transactions');
  await selectOption(page, 'At the counter');
  const exportRequest = page.waitForRequest('**/exports/transactions?*');

  const file = await downloadExport(page);

  await expect(findText(page, 'Odile')).toBeVisible();
  await expect(findText(page, 'Inès Morel')).toBeHidden();
  expect((await exportRequest).url()).toContain('paidBy=counter');
  expect(file.name).toMatch(/^Atelier-Lune_Marais_transactions_[\d-]{10}_[\d-]{10}\.xlsx$/);
});

test('Clear filters restores every transaction', async ({ openApp }) => {
  const salon = await createSalon();
  await createPaidOrder(salon, await createCustomer({ balanceCents: 10000 }));
  const page = await openApp(salon.owner);
  await pressButton(page, 'Transactions');
  await selectOption(page, 'Yesterday');

  await pressButton(page, 'Clear filters');

  await expect(findText(page, 'Inès Morel')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'All time' })).toBeChecked();
});
