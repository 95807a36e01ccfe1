import { randomUUID } from 'node:crypto';

import { fillField, findText, openTab, pressButton, pressRow } from './support/actions';
import { callApi, createAccount, createCustomer, createOperator, createSalon } from './support/api';
import { expect, test } from './support/fixtures';
import {
  APPLICATION,
  completeCounterTopup,
  createApprovedSalon,
  fillApplicationForm,
  openOperatorRow,
} from './support/operator';
import { createPaidOrder, openOperatorScreen } from './support/reports';

// A run covers the whole city, so these tests share one file, whose tests run one at a time.

async function createUnsettledSalon(operator, index) {
  const owner = await createAccount('Camille');
  const { id } = await callApi(owner, 'POST /salons', { name: `Salon ${index}` });
  await callApi(owner, `PATCH /salons/${id}/application`, APPLICATION);
  await callApi(operator, `PATCH /operator/salons/${id}`, { participating: true });
  await callApi(operator, `POST /operator/salons/${id}/transfers`, {
    direction: index % 2 ? 'from_salon' : 'to_salon',
    amountCents: 1000 + index,
    reference: id,
  });
  return id;
}

/** Starts on the operator's home. */
async function settleCity(page) {
  await pressRow(page, 'Settlement');
  await pressButton(page, 'Start a run');
  await pressButton(page, 'Start and email statements');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Payment list');
  expect((await download).suggestedFilename()).toMatch(/^payment-list_\d+\.xlsx$/);
  await pressButton(page, 'Select all, To collect');
  await pressRow(page, 'Mark \\d+ salons paid');
  await page.getByRole('textbox', { name: 'Bank reference' }).click();
  await page.keyboard.insertText(randomUUID());
  await pressButton(page, 'Mark paid');
  await expect(findText(page, 'Closed')).toBeVisible();
}

test(
  'a new salon goes from its application to a paid run',
  { tag: '@counter' },
  async ({ openApp }) => {
    const salon = await createSalon({ name: `Salon ${randomUUID().slice(0, 8)}` });
    const secondSalon = await createApprovedSalon(await createOperator(), 'Maison Ocre');
    const customer = await createCustomer();

    const ownerPage = await openApp(salon.owner);
    await pressRow(ownerPage, 'Send your business details');
    await fillApplicationForm(ownerPage);
    await pressButton(ownerPage, 'Send for approval');
    await findText(ownerPage, 'Details saved').waitFor();
    await openTab(ownerPage, 'Checkout');

    const operatorPage = await openOperatorRow(openApp, '\\d+ salons? to review');
    await pressRow(operatorPage, salon.name);
    await pressButton(operatorPage, 'Approve');
    await fillField(operatorPage, 'Credit limit', '250');
    await pressButton(operatorPage, 'Approve salon');
    await findText(operatorPage, 'Approved').waitFor();

    await completeCounterTopup(salon, customer, 20_000);
    await createPaidOrder(secondSalon, customer);
    await openTab(ownerPage, 'Dashboard');
    await expect(findText(ownerPage, 'Your salon is approved')).toBeVisible();
    await expect(findText(ownerPage, 'Top-ups you can still take: €50.00')).toBeVisible();

    await pressButton(operatorPage, 'Back');
    await pressButton(operatorPage, 'Back');
    await settleCity(operatorPage);

    for (const { id, owner } of [salon, secondSalon]) {
      expect((await callApi(owner, `GET /salons/${id}/position`)).owedCents).toBe(0);
    }
    expect(await callApi(null, 'GET /dev/ledger-mismatches')).toEqual([]);
  },
);

test('settling 200 salons takes 10 taps from Home', { tag: '@counter' }, async ({ openApp }) => {
  test.slow();
  const operator = await createOperator();
  const salonIds = [];
  for (let index = 0; index < 200; index++)
    salonIds.push(await createUnsettledSalon(operator, index));
  const page = await openApp(operator);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, { capture: true });
    return counter;
  });

  await openOperatorScreen(page);
  await settleCity(page);

  const [{ id: runId }] = (await callApi(operator, 'GET /operator/settlement-runs')).items;
  const { items } = await callApi(operator, `GET /operator/settlement-runs/${runId}`);
  const paidSalonIds = items
    .filter(({ status }) => status === 'paid')
    .map(({ salonId }) => salonId);
  expect(paidSalonIds).toEqual(expect.arrayContaining(salonIds));
  expect(await taps.evaluate(({ count }) => count)).toBe(10);
});
