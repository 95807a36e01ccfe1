import {
  enterPin,
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from '../support/actions';
import {
  callApi,
  createAccount,
  createCustomer,
  createSalon,
  createService,
  PIN,
  WRONG_PIN,
} from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createPaidOrder } from '../support/reports';
import { openWallet } from '../support/wallet';

async function payVisit(customer, salonName, serviceFields) {
  const salon = await createSalon({ name: salonName });
  const order = await createPaidOrder(salon, customer, [await createService(salon, serviceFields)]);
  return { salon, order };
}

test('member center and wallet', async ({ openApp }) => {
  const signedOutPage = await openApp();
  await openTab(signedOutPage, 'Member');
  await captureAfterText(signedOutPage, 'One balance, every salon', 'wallet/member-signed-out');

  const customer = await createCustomer({ balanceCents: 200_000 });
  await payVisit(customer, 'La Grande Maison de Coiffure du Faubourg Saint-Honoré', {
    name: 'Full colour',
    category: 'coloring',
    priceCents: 196_600,
    memberPriceCents: 181_500,
  });
  const { salon, order } = await payVisit(customer, 'Studio Sauge', {
    name: 'Repair treatment',
    category: 'care',
  });
  await callApi(salon.owner, `POST /orders/${order.id}/refund`, { reason: 'Charged twice' });
  await payVisit(customer, 'Maison Ocre', { name: 'Short cut', memberPriceCents: 4_500 });
  await callApi(customer, 'POST /wallet/topup', { amountCents: 20_000 });
  const page = await openApp(customer);

  await openTab(page, 'Member');
  await captureAfterText(page, 'See full history', 'wallet/balance');
  await openWallet(page);
  await captureAfterText(page, 'History', 'wallet/wallet');
  await findText(page, '+€2,000.00').scrollIntoViewIfNeeded();
  await captureScreen(page, 'wallet/history');
  await pressButton(page, 'Month: All months');
  await captureAfterText(page, 'Month', 'wallet/month-sheet');
  await pressButton(page, 'Close');
  await selectOption(page, 'Service cards');
  await captureAfterText(page, 'No results', 'wallet/no-results');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await captureAfterText(page, /Last updated/, 'wallet/balance-offline');
  await pressButton(page, 'Top up');
  await captureAfterText(page, 'How much?', 'wallet/topup-offline');
});

test('first top-up', async ({ openApp }) => {
  const page = await openApp(await createAccount('Inès Morel'));
  await openTab(page, 'Member');
  await captureAfterText(page, 'Nothing here yet', 'wallet/balance-empty');
  await pressButton(page, 'Top up');
  await captureAfterText(page, 'First, protect your card', 'wallet/pin-required');
  await pressButton(page, 'Set payment password');
  await enterPin(page, PIN.slice(0, 3));
  await captureScreen(page, 'wallet/pin-set');
  await enterPin(page, PIN.slice(3) + WRONG_PIN);
  await captureAfterText(page, /didn’t match/, 'wallet/pin-mismatch');
  await enterPin(page, PIN + PIN);
  await captureAfterText(page, 'How much?', 'wallet/topup');
  await fillField(page, 'Amount', '5');
  await pressButton(page, 'Top up');
  await captureAfterText(page, /Enter a whole number/, 'wallet/topup-invalid');
  await selectOption(page, '€200');
  await pressButton(page, 'Top up €200.00');
  await captureAfterText(page, 'Added to your card', 'wallet/topup-succeeded');
});

test('withdrawal', async ({ openApp }) => {
  const page = await openApp(await createCustomer({ balanceCents: 200_000 }));
  await openWallet(page);
  await captureAfterText(page, 'History', 'wallet/wallet-large-balance');
  await pressRow(page, 'Request a refund');
  await captureAfterText(page, 'What happens next', 'wallet/withdrawal');
  await pressButton(page, 'Request €2,000.00');
  await enterPin(page, PIN.slice(0, 4));
  await captureScreen(page, 'wallet/pin-sheet');
  await enterPin(page, PIN.slice(4));
  await captureAfterText(page, 'Refund requested', 'wallet/withdrawal-requested');
  await pressButton(page, 'Done');
  await captureAfterText(page, 'Pending', 'wallet/wallet-withdrawal-pending');
});

test('wrong, locked and reset PIN', async ({ openApp }) => {
  const page = await openApp(await createCustomer({ balanceCents: 34_000 }));
  await openWallet(page);
  await pressRow(page, 'Payment password');
  await captureAfterText(page, 'Your current password', 'wallet/pin-change');
  await pressButton(page, 'Back');
  await pressRow(page, 'Request a refund');
  await pressButton(page, 'Request €340.00');
  await enterPin(page, WRONG_PIN);
  await captureAfterText(page, /4 attempts left/, 'wallet/pin-sheet-wrong');
  for (const message of [/3 attempts/, /2 attempts/, /1 attempt/]) {
    await enterPin(page, WRONG_PIN);
    await findText(page, message).waitFor();
  }
  await enterPin(page, WRONG_PIN);
  await captureAfterText(page, /Locked for/, 'wallet/pin-sheet-locked');
  await pressButton(page, 'Forgot it?');
  await enterPin(page, WRONG_PIN + WRONG_PIN);
  await captureAfterText(page, 'To protect your money', 'wallet/pin-reset-code');
});

test('top-up code', { tag: '@counter' }, async ({ openApp }) => {
  const customer = await createCustomer();
  await callApi(customer, 'POST /wallet/topup', { amountCents: 200_000 });
  const page = await openApp(customer);
  await openWallet(page);
  await captureAfterText(page, 'Pending', 'wallet/wallet-topup-pending');
  await pressRow(page, '€2,000.00 top-up waiting');
  await captureAfterText(page, 'Live', 'wallet/topup-code');

  await pressButton(page, 'Cancel top-up');
  await captureAfterText(page, 'Keep the code', 'wallet/topup-cancel');
  await pressButton(page, 'Cancel top-up');
  await captureAfterText(page, 'Top-up cancelled', 'wallet/topup-cancelled');
});
