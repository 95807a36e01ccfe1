import { readFile } from 'node:fs/promises';

import { openTab, pressButton, pressRow } from './actions';
import { callApi, createOrder } from './api';
import { expect } from './fixtures';
import { payOrder } from './orders';

export async function createPaidOrder(salon, customer, services = [salon.service]) {
  return payOrder(customer, await createOrder(salon, customer, services));
}

/** Pays a new salon for an order, so that its credit limit of 0 refuses the refund. */
export async function createBlockedRefund(operator, salon, customer) {
  const order = await createPaidOrder(salon, customer);
  await callApi(operator, `POST /operator/salons/${salon.id}/transfers`, {
    direction: 'to_salon',
    amountCents: order.totalCents,
    reference: `SEPA-${order.id.slice(-8)}`,
  });
  await expect(
    callApi(salon.owner, `POST /orders/${order.id}/refund`, { reason: 'Charged twice by mistake' }),
  ).rejects.toThrow('refund_requires_operator');
}

export async function openOperatorScreen(page) {
  await openTab(page, 'Me');
  await pressRow(page, 'Operator');
}

export async function downloadExport(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export as a spreadsheet');
  const file = await download;
  return { name: file.suggestedFilename(), content: await readFile(await file.path()) };
}

/** Records an order of `lines` that a new guest pays at the counter. */
export async function sellAtCounter(salon, counterPayment, options = {}) {
  const { cashier = salon.owner, displayName = 'Odile Blanc' } = options;
  const guest = await callApi(cashier, `POST /salons/${salon.id}/guests`, { displayName });
  return callApi(cashier, 'POST /orders', {
    branchId: salon.branch.id,
    userId: guest.userId,
    staffId: cashier.staffId,
    lines: options.lines ?? [{ serviceId: salon.service.id }],
    counterPayment,
  });
}
