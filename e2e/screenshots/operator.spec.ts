import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from '../support/actions';
import { callApi, createCustomer, createOperator, createSalon, PIN } from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  completeCounterTopup,
  createApprovedSalon,
  fillApplicationForm,
  findCustomer,
  openOperatorRow,
} from '../support/operator';
import { createBlockedRefund, createPaidOrder, openOperatorScreen } from '../support/reports';

const LONG_SALON_NAME = 'Maison de Coiffure du Faubourg Saint-Antoine';
const USED_REFERENCE = 'SEPA-2027-0042';

async function captureSheet(page, name) {
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await pressButton(page, 'Close');
}

test('salons and transfers', async ({ openApp }) => {
  const operator = await createOperator();
  const salon = await createSalon({ name: 'Maison Ocre' });
  await callApi(operator, `PATCH /operator/salons/${salon.id}`, { creditLimitCents: 50_000 });
  await createPaidOrder(salon, await createCustomer({ balanceCents: 50_000 }));
  const suspendedSalon = await createSalon({ name: LONG_SALON_NAME });
  const transfer = { direction: 'from_salon', amountCents: 1_248_050, reference: USED_REFERENCE };
  await callApi(operator, `POST /operator/salons/${suspendedSalon.id}/transfers`, transfer);
  await callApi(operator, `PATCH /operator/salons/${suspendedSalon.id}`, { participating: false });
  const page = await openOperatorRow(openApp, 'Salons');

  await fillField(page, 'Search salons', 'Barbershop Z');
  await captureAfterText(page, 'No salon matches', 'operator/salons-no-results');
  await fillField(page, 'Search salons', 'Maison');
  await captureAfterText(page, LONG_SALON_NAME, 'operator/salons');

  await findText(page, LONG_SALON_NAME).click();
  await captureAfterText(page, 'Restore salon', 'operator/salon-suspended');
  await pressRow(page, USED_REFERENCE);
  await captureSheet(page, 'operator/reverse-transfer');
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
  await fillField(page, 'Amount', '600');
  await pressButton(page, 'Record transfer');
  await captureSheet(page, 'operator/transfer-excess');
});

test('refunds, withdrawals and support', async ({ openApp }) => {
  const operator = await createOperator();
  const customer = await createCustomer({ balanceCents: 50_000 });
  await createBlockedRefund(operator, await createSalon({ name: 'Studio Sauge' }), customer);
  const leavingCustomer = await createCustomer({ balanceCents: 12_000 });
  await callApi(leavingCustomer, 'POST /wallet/refund-requests', { pin: PIN });
  const page = await openApp(operator);
  await openOperatorScreen(page);
  await captureAfterText(page, 'Total you owe', 'operator/home');

  await pressRow(page, '\\d+ refunds? to decide');
  await captureAfterText(page, 'Inès Morel', 'operator/refunds');
  await findText(page, /^Studio Sauge/).click();
  await captureAfterText(page, 'Decline', 'operator/order');
  await pressButton(page, 'Refund');
  await captureSheet(page, 'operator/refund');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressRow(page, 'Payouts');
  await captureAfterText(page, '€120.00', 'operator/withdrawals');
  await page.getByRole('button', { name: leavingCustomer.email }).click();
  await fillField(page, 'Bank reference', 'SEPA-2027-0051');
  await captureScreen(page, 'operator/withdrawal');
  await pressButton(page, 'Record payout');
  await selectOption(page, 'Paid');
  await captureAfterText(page, /SEPA-2027-0051/, 'operator/withdrawals-paid');
  await pressButton(page, 'Back');

  await pressRow(page, 'Support');
  await selectOption(page, 'Bill');
  await fillField(page, 'Salon name', 'sauge');
  await fillField(page, 'Receipt number', '1');
  await pressButton(page, 'Find bill');
  await captureAfterText(page, 'Studio Sauge', 'operator/support-receipt');
  await selectOption(page, 'Customer');
  await findCustomer(page, 'unknown@example.com');
  await captureAfterText(page, /^No account uses/, 'operator/support-no-customer');
  await findCustomer(page, customer.email);
  await captureAfterText(page, 'Freeze wallet', 'operator/customer');
  await pressRow(page, 'Change email address');
  await captureSheet(page, 'operator/customer-email');
  await pressRow(page, 'Freeze wallet');
  await captureSheet(page, 'operator/customer-freeze');
  await pressRow(page, 'Transactions');
  await captureAfterText(page, '+€500.00', 'operator/customer-transactions');
  await pressButton(page, 'Back');
  await pressRow(page, 'Bills');
  await captureAfterText(page, /^Studio Sauge/, 'operator/customer-orders');
  await pressButton(page, 'Back');
  await pressRow(page, 'Activity');
  await captureAfterText(page, 'Olivia looked up a bill.', 'operator/customer-activity');
});

test('approval', { tag: '@counter' }, async ({ openApp }) => {
  await createApprovedSalon(await createOperator(), 'Mèche Rebelle');
  const salon = await createSalon({ name: 'Mèche Rebelle' });
  const ownerPage = await openApp(salon.owner);
  await captureAfterText(ownerPage, 'Send your business details', 'approval/dashboard');
  await pressRow(ownerPage, 'Send your business details');
  await fillApplicationForm(ownerPage);
  await captureScreen(ownerPage, 'approval/details');
  await pressButton(ownerPage, 'Send for approval');
  await openTab(ownerPage, 'Me');

  const page = await openOperatorRow(openApp, '\\d+ salons? to review');
  await captureAfterText(page, salon.name, 'approval/applications');
  await pressRow(page, salon.name);
  await captureAfterText(page, 'Approve', 'approval/review');
  await pressButton(page, 'Approve');
  await captureSheet(page, 'approval/approve');
  await pressButton(page, 'Decline');
  await selectOption(page, 'Business not found');
  await captureScreen(page, 'approval/decline');
  await pressButton(page, 'Decline');
  await findText(page, 'Declined').waitFor();

  await pressRow(ownerPage, 'Business details');
  await captureAfterText(ownerPage, 'Your details weren’t approved', 'approval/declined');
  await fillField(ownerPage, 'IBAN', 'DE89 3704 0044 0532 0130 00');
  await pressButton(ownerPage, 'Send for approval');
  await captureSheet(ownerPage, 'approval/bank-account-code');
});

test('settlement run', { tag: '@counter' }, async ({ openApp }) => {
  const operator = await createOperator();
  const customer = await createCustomer();
  const debtor = await createApprovedSalon(operator, 'Atelier Lune');
  await completeCounterTopup(debtor, customer, 85_000);
  for (const name of ['Boucle d’Or', LONG_SALON_NAME]) {
    await createPaidOrder(await createApprovedSalon(operator, name), customer);
  }
  const heldSalon = await createApprovedSalon(operator, 'Nuit Blonde');
  await createPaidOrder(heldSalon, customer);
  await callApi(operator, `PATCH /operator/salons/${heldSalon.id}`, { participating: false });

  const ownerPage = await openApp(debtor.owner);
  await captureAfterText(ownerPage, /^Top-ups you can still take/, 'settlement/near-limit');
  await pressRow(ownerPage, 'Top-ups you can still take');
  await captureAfterText(ownerPage, 'Where to pay', 'settlement/where-to-pay');

  const page = await openOperatorRow(openApp, 'Settlement');
  await captureAfterText(page, 'Start a run', 'settlement/runs-empty');
  await pressButton(page, 'Start a run');
  await captureAfterText(page, 'Start a settlement run?', 'settlement/start');
  await pressButton(page, 'Start and email statements');
  await captureAfterText(page, 'Payment list', 'settlement/run');
  await pressButton(page, 'Select all, To collect');
  await pressRow(page, 'Mark \\d+ salons paid');
  await fillField(page, 'Bank reference', 'SEPA-2027-0060');
  await captureScreen(page, 'settlement/mark-paid');
  await pressButton(page, 'Mark paid');
  await captureAfterText(page, 'Closed', 'settlement/run-closed');
  await pressButton(page, 'Back');
  await captureAfterText(page, 'Start a run', 'settlement/runs');
});

test('empty operator lists', async ({ openApp }) => {
  const page = await openApp(await createOperator());
  // Tests that run in parallel add items to these city-wide lists.
  const emptyFields = {
    items: [],
    nextCursor: null,
    applicationCount: 0,
    blockedRefundCount: 0,
    refundRequestCount: 0,
  };
  await page.route(/\/operator\//, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...emptyFields } });
  });
  await openOperatorScreen(page);

  await captureAfterText(page, 'Nothing is waiting', 'operator/home-empty');
  await pressRow(page, 'Payouts');
  await captureAfterText(page, 'Nothing to pay out', 'operator/withdrawals-empty');
});
