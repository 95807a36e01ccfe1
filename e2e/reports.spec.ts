import { findText, pressButton, pressRow } from './support/actions';
import { callApi, createAccount, createBranch, createCustomer, createSalon } from './support/api';
import { expect, test } from './support/fixtures';
import { createPaidOrder, downloadExport } from './support/reports';
import { fillServiceForm } from './support/salons';

async function openNewSalon(openApp) {
  const owner = await createAccount('Camille');
  await callApi(owner, 'POST /salons', { name: 'Atelier Lune' });
  return openApp(owner);
}

async function createSalonWithPaidOrder() {
  const salon = await createSalon();
  await createPaidOrder(salon, await createCustomer({ balanceCents: 10_000 }));
  return salon;
}

test('acceptance check 2: a new owner sees zero revenue, Add branch and Add service', async ({
  openApp,
}) => {
  const page = await openNewSalon(openApp);

  await expect(findText(page, 'Today’s revenue€0.00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add branch' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add service' })).toBeVisible();
});

test('adding a service completes its checklist step', async ({ openApp }) => {
  const page = await openNewSalon(openApp);

  await pressRow(page, 'Add service');
  await fillServiceForm(page);
  await pressButton(page, 'Save');

  await expect(findText(page, '1 of 4 done')).toBeVisible();
});

test('tapping a chart bar shows and announces that day’s revenue', async ({ openApp }) => {
  const page = await openApp((await createSalonWithPaidOrder()).owner);
  const chart = page.getByRole('slider', { name: 'Revenue by day' });
  await expect(chart).toHaveAttribute('aria-valuetext', /€60\.00$/);

  await chart.click({ settlementBalance: { x: 2, y: 50 } });

  await expect(chart).toHaveAttribute('aria-valuenow', '0');
  await expect(page.getByText(/· €0\.00$/)).toBeVisible();
});

test('All branches adds up the revenue of every branch', async ({ openApp }) => {
  const salon = await createSalonWithPaidOrder();
  const branch = await createBranch(salon, { name: 'Opéra' });
  await createPaidOrder({ ...salon, branch }, await createCustomer({ balanceCents: 10_000 }));
  const page = await openApp(salon.owner);
  await expect(findText(page, 'Today’s revenue€60.00')).toBeVisible();

  await page.getByRole('button', { name: 'Marais' }).click();
  await page.getByRole('radio', { name: 'All branches' }).click();

  await expect(findText(page, 'Today’s revenue€120.00')).toBeVisible();
});

test('the exported statement keeps its byte order mark and accents', async ({ openApp }) => {
  const page = await openApp((await createSalonWithPaidOrder()).owner);
  await pressButton(page, 'Reports');
  await pressRow(page, 'Statement');

  const csv = await downloadExport(page);

  expect(csv).toMatch(/^\uFEFFDate,/);
  expect(csv).toContain(',Payment,60.00,60.00,Inès Morel,Marais,');
});
