import { readFile } from 'node:fs/promises';

import { openTab, pressButton } from './actions';
import { callApi, createAccount, createBill, PIN } from './api';
import { expect } from './fixtures';
import { pressRow } from './salons';

export async function createOperator() {
  const operator = await createAccount('Olivia');
  await callApi(null, 'POST /dev/operators', { email: operator.email });
  return operator;
}

export async function createPaidBill(salon, customer, services = [salon.service]) {
  const bill = await createBill(salon, customer, services);
  return callApi(customer, `POST /orders/${bill.id}/pay`, { paidBy: 'balance', pin: PIN });
}

/** Pays a new salon for a bill, so that its credit limit of 0 refuses the refund. */
export async function createBlockedRefund(operator, salon, customer) {
  const bill = await createPaidBill(salon, customer);
  await callApi(operator, `POST /operator/salons/${salon.id}/transfers`, {
    direction: 'to_salon',
    amountCents: bill.totalCents,
    reference: `SEPA-${bill.id.slice(-8)}`,
  });
  await expect(
    callApi(salon.owner, `POST /orders/${bill.id}/refund`, { reason: 'Charged twice by mistake' }),
  ).rejects.toThrow('refund_requires_operator');
}

export async function openOperatorScreen(page) {
  await openTab(page, 'Me');
  await pressRow(page, 'Operator');
}

export async function downloadExport(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export as a spreadsheet');
  return readFile(await (await download).path(), 'utf8');
}
