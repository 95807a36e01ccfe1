import { fillField, findText, pressButton, pressRow } from '../support/actions';
import { callApi, createCustomer, createOperator, createSalon, PIN } from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createBlockedRefund, createPaidOrder, openOperatorScreen } from '../support/reports';

const LONG_SALON_NAME = 'Maison de Coiffure du Faubourg Saint-Antoine';
const USED_REFERENCE = 'SEPA-2027-0042';

async function createCity(operator) {
  const customer = await createCustomer({ balanceCents: 50_000 });
  const salon = await createSalon({ name: 'Maison Ocre' });
  await callApi(operator, `PATCH /operator/salons/${salon.id}`, { creditLimitCents: 50_000 });
  await createPaidOrder(salon, customer);

  const suspendedSalon = await createSalon({ name: LONG_SALON_NAME });
  const transfer = { direction: 'from_salon', amountCents: 1_248_050, reference: USED_REFERENCE };
  await callApi(operator, `POST /operator/salons/${suspendedSalon.id}/transfers`, transfer);
  await callApi(operator, `PATCH /operator/salons/${suspendedSalon.id}`, { participating: false });

  await createBlockedRefund(operator, await createSalon({ name: 'Maison Sauge' }), customer);
  await callApi(customer, 'POST /wallet/refund-requests', { pin: PIN });
}

async function captureSheet(page, name) {
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

test('operator screens', async ({ openApp }) => {
  const operator = await createOperator();
  await createCity(operator);
  const page = await openApp(operator);
  await openOperatorScreen(page);
  await captureAfterText(page, 'Total you owe', 'operator/overview');

  for (const [title, actionLabel, name] of [
    ['Blocked refunds', 'Refund', 'blocked-refunds'],
    ['Refund requests', 'Record payout', 'refund-requests'],
  ]) {
    await pressRow(page, title);
    await captureAfterText(page, actionLabel, `operator/${name}`);
    await findText(page, actionLabel).click();
    await captureSheet(page, `operator/${name}-confirm`);
    await pressButton(page, 'Back');
  }

  await pressRow(page, 'Salons');
  await fillField(page, 'Search salons', 'Barbershop Z');
  await captureAfterText(page, 'No salon matches', 'operator/salons-no-results');
  await fillField(page, 'Search salons', 'Maison');
  await captureAfterText(page, LONG_SALON_NAME, 'operator/salons');

  await findText(page, LONG_SALON_NAME).click();
  await captureAfterText(page, 'Restore salon', 'operator/salon-suspended');
  await pressButton(page, 'Back');

  await findText(page, 'Limit €500.00').click();
  await captureAfterText(page, '+€60.00', 'operator/salon');
  await pressRow(page, 'Set the credit limit');
  await captureSheet(page, 'operator/credit-limit');
  await pressRow(page, 'Suspend salon');
  await captureSheet(page, 'operator/suspend');

  await pressRow(page, 'Record a transfer');
  await fillField(page, 'Bank reference', USED_REFERENCE);
  await pressButton(page, 'Record transfer');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'operator/transfer-duplicate-reference');
});

test('empty operator lists', async ({ openApp }) => {
  const page = await openApp(await createOperator());
  // Tests that run in parallel add items to these city-wide lists.
  await page.route(/\/operator\/(?!overview)/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } }),
  );
  await openOperatorScreen(page);

  await pressRow(page, 'Blocked refunds');
  await captureAfterText(page, 'No blocked refunds', 'operator/blocked-refunds-empty');
  await pressButton(page, 'Back');
  await pressRow(page, 'Refund requests');
  await captureAfterText(page, 'Nothing to pay out', 'operator/refund-requests-empty');
});
