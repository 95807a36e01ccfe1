import { fillField, openTab, pressButton } from './actions';
import { callApi, createAccount, createSalon } from './api';
import { pressRow } from './salons';

export async function openWallet(page) {
  await openTab(page, 'Member');
  await pressRow(page, 'Wallet');
}

export function findWalletBalance(page) {
  return page.getByTestId('wallet-balance').filter({ visible: true }).last();
}

export async function createSalonWithCreditLimit(creditLimitCents) {
  const salon = await createSalon();
  const operator = await createAccount('Operator');
  await callApi(null, 'POST /dev/operators', { email: operator.email });
  await callApi(operator, `PATCH /operator/salons/${salon.id}`, { creditLimitCents });
  return salon;
}

export async function openCounterTopup(page) {
  await openTab(page, 'Checkout');
  await pressButton(page, 'Take a top-up');
}

export async function submitTopupCode(page, code) {
  await fillField(page, 'Top-up code', code);
  await pressButton(page, 'Continue');
}
