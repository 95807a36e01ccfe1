import { randomUUID } from 'node:crypto';

import { fillField, pressButton, pressRow, selectOption } from '../actions';
import { callApi, createCustomer, PIN } from '../api';
import { createPaidOrder, openOperatorScreen } from '../reports';

async function openSalonAsOperator(page, salon) {
  await openOperatorScreen(page);
  await pressRow(page, 'Salons');
  await fillField(page, 'Search salons', salon.name);
  await pressRow(page, salon.name);
}

/** Makes `salon` owe 10.00, and closes any open run. */
async function prepareSettlement({ salon, operator }) {
  const transfer = { direction: 'to_salon', amountCents: 1_000, reference: randomUUID() };
  await callApi(operator, `POST /operator/salons/${salon.id}/transfers`, transfer);
  const { openRunId } = await callApi(operator, 'GET /operator/overview');
  if (openRunId) await callApi(operator, `POST /operator/settlement-runs/${openRunId}/close`);
}

export const OPERATOR_WRITES = {
  recordTransfer: {
    role: 'operator',
    async fillForm(page, { salon }) {
      await createPaidOrder(salon, await createCustomer({ balanceCents: 10_000 }));
      await openSalonAsOperator(page, salon);
      await pressRow(page, 'Record a transfer');
      await fillField(page, 'Amount', '10');
      await fillField(page, 'Bank reference', randomUUID());
    },
    submitForm: (page) => pressButton(page, 'Record transfer'),
    getEffect: (balance) => balance.owedCents,
  },
  reverseTransfer: {
    role: 'operator',
    async fillForm(page, { salon, operator }) {
      await createPaidOrder(salon, await createCustomer({ balanceCents: 10_000 }));
      const transfer = { direction: 'to_salon', amountCents: 1_000, reference: randomUUID() };
      await callApi(operator, `POST /operator/salons/${salon.id}/transfers`, transfer);
      await openSalonAsOperator(page, salon);
      await pressRow(page, transfer.reference);
      await selectOption(page, 'Wrong salon');
    },
    submitForm: (page) => pressButton(page, 'Reverse €10.00'),
    getEffect: (balance) => balance.owedCents,
  },
  startSettlementRun: {
    role: 'operator',
    async fillForm(page, data) {
      await prepareSettlement(data);
      await openOperatorScreen(page);
      await pressRow(page, 'Settlement');
      await pressButton(page, 'Start a run');
    },
    submitForm: (page) => pressButton(page, 'Start and email statements'),
  },
  markSettlementRunPaid: {
    role: 'operator',
    async fillForm(page, data) {
      await prepareSettlement(data);
      const { number } = await callApi(data.operator, 'POST /operator/settlement-runs');
      await openOperatorScreen(page);
      await pressRow(page, 'Settlement');
      await pressRow(page, `Run ${number} `);
      await page.getByRole('checkbox', { name: data.salon.name }).click();
      await pressRow(page, 'Mark \\d+ salons? paid');
      await fillField(page, 'Bank reference', randomUUID());
    },
    submitForm: (page) => pressButton(page, 'Mark paid'),
  },
  completeWithdrawal: {
    role: 'operator',
    async fillForm(page) {
      const customer = await createCustomer({ balanceCents: 5_000 });
      await callApi(customer, 'POST /wallet/refund-requests', { pin: PIN });
      await openOperatorScreen(page);
      await pressRow(page, 'Payouts');
      await page.getByRole('button', { name: customer.email }).click();
      await fillField(page, 'Bank reference', randomUUID());
    },
    submitForm: (page) => pressButton(page, 'Record payout'),
    getEffect: (withdrawal) => withdrawal.transactionId,
  },
  reverseWithdrawalCompletion: {
    role: 'operator',
    async fillForm(page, { operator }) {
      const customer = await createCustomer({ balanceCents: 5_000 });
      const { id } = await callApi(customer, 'POST /wallet/refund-requests', { pin: PIN });
      await callApi(operator, `POST /operator/refund-requests/${id}/payout`, {
        reference: randomUUID(),
      });
      await openOperatorScreen(page);
      await pressRow(page, 'Payouts');
      await selectOption(page, 'Paid');
      await page.getByRole('button', { name: customer.email }).click();
      await selectOption(page, 'Wrong customer');
    },
    submitForm: (page) => pressButton(page, 'Reverse €50.00'),
  },
};
