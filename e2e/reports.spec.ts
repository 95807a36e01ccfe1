import { fillField, findText, openTab, pressButton, pressRow } from './support/actions';
import {
  callApi,
  createAccount,
  createBranch,
  createCustomer,
  createSalon,
  createStylist,
} from './support/api';
import { expect, test } from './support/fixtures';
import { createPaidOrder, downloadExport, sellAtCounter } from './support/reports';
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

  await chart.click({ position: { x: 2, y: 50 } });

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

test('the exported statement is an XLSX file named after the salon', async ({ openApp }) => {
  const page = await openApp((await createSalonWithPaidOrder()).owner);
  await pressButton(page, 'Reports');
  await pressRow(page, 'Statement');

  const file = await downloadExport(page);

  expect(file.name).toMatch(/^Atelier-Lune_statement.*\.xlsx$/);
  expect(file.content.includes('xl/workbook.xml')).toBe(true);
});

async function openDayClose(openApp, account) {
  const page = await openApp(account);
  await openTab(page, 'Checkout');
  await pressButton(page, 'Day close');
  return page;
}

test('a cashier’s close is refused after a colleague’s sale, then stored', async ({ openApp }) => {
  const salon = await createSalon();
  const page = await openDayClose(openApp, await createStylist(salon, { isCashier: true }));
  await fillField(page, 'Cash at opening', '100');
  await fillField(page, 'Cash counted', '178');
  await page.route(
    '**/day-close',
    async (route) => {
      await sellAtCounter(salon, { method: 'cash' });
      await route.continue();
    },
    { times: 1 },
  );

  await pressButton(page, /^Close /);
  await expect(page.getByText(/amount has changed/)).toBeVisible();
  await expect(findText(page, '€2.00 short')).toBeVisible();
  await pressButton(page, /^Close /);

  await expect(page.getByText(/^Closed by Maya/)).toBeVisible();
});

test('a sale after the close marks the day as changed', async ({ openApp }) => {
  const salon = await createSalon();
  const count = { openingCents: 0, countedCents: 0 };
  await callApi(salon.owner, `PUT /branches/${salon.branch.id}/day-close`, count);
  await sellAtCounter(salon, { method: 'bank_card' });

  const page = await openDayClose(openApp, salon.owner);

  await expect(page.getByText(/^The figures have changed since Camille/)).toBeVisible();
});

for (const otherBranchCount of [0, 1]) {
  test(`a deactivated branch keeps its history beside ${otherBranchCount} others`, async ({
    openApp,
  }) => {
    const salon = await createSalon();
    if (otherBranchCount) await createBranch(salon, { name: 'Opéra' });
    await sellAtCounter(salon, { method: 'cash' });
    await callApi(salon.owner, `DELETE /branches/${salon.branch.id}`);
    const page = await openApp(salon.owner);
    await expect(findText(page, 'Today’s revenue€80.00')).toBeVisible();

    await pressButton(page, 'Reports');
    await pressRow(page, 'Day close');
    if (otherBranchCount) await page.getByRole('radio', { name: 'Marais' }).click();

    await expect(findText(page, 'Bills and tips€80.00')).toBeVisible();
  });
}
