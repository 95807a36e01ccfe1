import { fillField, openTab, pressButton, pressRow } from './actions';
import { callApi, createOperator, createSalon } from './api';

export async function openWallet(page) {
  await openTab(page, 'Member');
  await pressRow(page, 'Wallet');
}

export function findWalletBalance(page) {
  return page.getByTestId('wallet-balance').filter({ visible: true }).last();
}

export async function createSalonWithCreditLimit(creditLimitCents) {
  const salon = await createSalon();
  const operator = await createOperator();
  await callApi(operator, `PATCH /operator/salons/${salon.id}`, {
    participating: true,
    creditLimitCents,
  });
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
