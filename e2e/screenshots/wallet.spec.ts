import {
  enterPin,
  fillField,
  findText,
  openTab,
  pressButton,
  selectOption,
} from '../support/actions';
import {
  callApi,
  createAccount,
  createBill,
  createCustomer,
  createSalon,
  createService,
  PIN,
} from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { pressRow } from '../support/salons';
import {
  createSalonWithCreditLimit,
  openCounterTopup,
  openWallet,
  submitTopupCode,
} from '../support/wallet';

const WRONG_PIN = '135791';

async function captureWhenShown(page, text, name) {
  await findText(page, text).waitFor();
  await captureScreen(page, `wallet/${name}`);
}

async function payVisit(customer, salonName, serviceFields) {
  const salon = await createSalon({ name: salonName });
  const order = await createBill(salon, customer, [await createService(salon, serviceFields)]);
  await callApi(customer, `POST /orders/${order.id}/pay`, { paidBy: 'balance', pin: PIN });
  return { salon, order };
}

test('member center and wallet', async ({ openApp }) => {
  const signedOutPage = await openApp();
  await openTab(signedOutPage, 'Member');
  await captureWhenShown(signedOutPage, 'One balance, every salon', 'member-signed-out');

  const customer = await createCustomer({ balanceCents: 200_000 });
  await payVisit(customer, 'La Grande Maison de Coiffure du Faubourg Saint-Honoré', {
    category: 'coloring',
    priceCents: 196_600,
    memberPriceCents: 181_500,
  });
  const { salon, order } = await payVisit(customer, 'Studio Sauge', { category: 'care' });
  await callApi(salon.owner, `POST /orders/${order.id}/refund`, { reason: 'Charged twice' });
  await payVisit(customer, 'Maison Ocre', { memberPriceCents: 4_500 });
  await callApi(customer, 'POST /wallet/topup', { amountCents: 20_000 });
  const page = await openApp(customer);

  await openTab(page, 'Member');
  await captureWhenShown(page, 'See full history', 'balance');
  await openWallet(page);
  await captureWhenShown(page, 'History', 'wallet');
  await findText(page, '+€2,000.00').scrollIntoViewIfNeeded();
  await captureScreen(page, 'wallet/history');
  await pressButton(page, 'All months');
  await captureWhenShown(page, 'Month', 'month-sheet');
  await pressButton(page, 'Close');
  await selectOption(page, 'Cards');
  await captureWhenShown(page, 'No results', 'no-results');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await captureWhenShown(page, /Last updated/, 'balance-offline');
  await pressButton(page, 'Top up');
  await captureWhenShown(page, 'How much?', 'topup-offline');
});

test('first top-up', async ({ openApp }) => {
  const page = await openApp(await createAccount('Inès Morel'));
  await openTab(page, 'Member');
  await captureWhenShown(page, 'Nothing here yet', 'balance-empty');
  await pressButton(page, 'Top up');
  await captureWhenShown(page, 'First, protect your card', 'pin-required');
  await pressButton(page, 'Set payment password');
  await enterPin(page, PIN.slice(0, 3));
  await captureScreen(page, 'wallet/pin-set');
  await enterPin(page, PIN.slice(3) + WRONG_PIN);
  await captureWhenShown(page, /didn’t match/, 'pin-mismatch');
  await enterPin(page, PIN + PIN);
  await captureWhenShown(page, 'How much?', 'topup');
  await fillField(page, 'Amount', '5');
  await pressButton(page, 'Top up');
  await captureWhenShown(page, /Enter a whole number/, 'topup-invalid');
  await selectOption(page, '€200');
  await pressButton(page, 'Top up €200.00');
  await captureWhenShown(page, 'Added to your card', 'topup-succeeded');
});

test('refund request', async ({ openApp }) => {
  const page = await openApp(await createCustomer({ balanceCents: 200_000 }));
  await openWallet(page);
  await captureWhenShown(page, 'History', 'wallet-large-balance');
  await pressRow(page, 'Request a refund');
  await captureWhenShown(page, 'What happens next', 'refund');
  await pressButton(page, 'Request €2,000.00');
  await enterPin(page, PIN.slice(0, 4));
  await captureScreen(page, 'wallet/pin-sheet');
  await enterPin(page, PIN.slice(4));
  await captureWhenShown(page, 'Refund requested', 'refund-requested');
  await pressButton(page, 'Done');
  await captureWhenShown(page, 'Pending', 'wallet-refund-pending');
});

test('wrong, locked and reset payment password', async ({ openApp }) => {
  const page = await openApp(await createCustomer({ balanceCents: 34_000 }));
  await openWallet(page);
  await pressRow(page, 'Payment password');
  await captureWhenShown(page, 'Your current password', 'pin-change');
  await pressButton(page, 'Back');
  await pressRow(page, 'Request a refund');
  await pressButton(page, 'Request €340.00');
  await enterPin(page, WRONG_PIN);
  await captureWhenShown(page, /4 attempts left/, 'pin-sheet-wrong');
  await enterPin(page, WRONG_PIN.repeat(4));
  await captureWhenShown(page, /Locked for/, 'pin-sheet-locked');
  await pressButton(page, 'Forgot it?');
  await enterPin(page, WRONG_PIN + WRONG_PIN);
  await captureWhenShown(page, 'To protect your money', 'pin-reset-code');
});

test('counter top-up', { tag: '@counter' }, async ({ openApp }) => {
  const salon = await createSalonWithCreditLimit(50_000);
  const customer = await createCustomer({ displayName: 'Marie-Charlotte de La Rochefoucauld' });
  const largeTopup = await callApi(customer, 'POST /wallet/topup', { amountCents: 200_000 });
  const page = await openApp(customer);
  await openWallet(page);
  await captureWhenShown(page, 'Pending', 'wallet-topup-pending');
  await pressRow(page, '€2,000.00 top-up waiting');
  await captureWhenShown(page, 'Live', 'topup-code');

  const cashierPage = await openApp(salon.owner);
  await openCounterTopup(cashierPage);
  await submitTopupCode(cashierPage, largeTopup.code);
  await captureWhenShown(cashierPage, /credit limit/, 'counter-refused');

  await pressButton(page, 'Cancel top-up');
  await captureWhenShown(page, 'Keep the code', 'topup-cancel');
  await pressButton(page, 'Cancel top-up');
  await captureWhenShown(page, 'Top-up not completed', 'topup-failed');

  await pressButton(page, 'Start a new top-up');
  await pressButton(page, 'Top up €100.00');
  await submitTopupCode(cashierPage, await page.getByTestId('short-code').innerText());
  await captureWhenShown(cashierPage, 'Take payment', 'counter-review');
  await pressButton(cashierPage, 'Confirm €100.00 received');
  await captureWhenShown(cashierPage, 'Top-up confirmed', 'counter-confirmed');
});
