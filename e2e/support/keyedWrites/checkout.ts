import { randomUUID } from 'node:crypto';

import { openTab, pressButton, pressRow, selectOption } from '../actions';
import { callApi, createCustomer, createOrder } from '../api';
import { createGuest, openNewGuest } from '../members';
import { issueCard, payOrder } from '../orders';
import { openCounterTopup, submitTopupCode } from '../wallet';

async function openNewOrder(page, salon) {
  const customer = await createCustomer({ displayName: randomUUID(), balanceCents: 10_000 });
  const order = await createOrder(salon, customer);
  await openTab(page, 'Checkout');
  await pressButton(page, new RegExp(`${customer.displayName}.*Unpaid`));
  return { customer, order };
}

export const CHECKOUT_WRITES = {
  createOrder: {
    role: 'owner',
    async fillForm(page, { salon }) {
      await openNewGuest(page, salon);
      await pressButton(page, 'New bill');
      await pressButton(page, 'Add a service');
      await pressRow(page, salon.service.name);
      await pressButton(page, 'Cash');
    },
    submitForm: (page) => pressButton(page, 'Record €80.00 as paid'),
  },
  recordCounterPayment: {
    role: 'owner',
    async fillForm(page, { salon }) {
      await openNewOrder(page, salon);
      await pressButton(page, 'Cash');
    },
    submitForm: (page) => pressButton(page, 'Record €80.00 as paid'),
  },
  redeemGuestCard: {
    role: 'owner',
    async fillForm(page, { salon }) {
      const guest = await createGuest(salon, { displayName: randomUUID() });
      await issueCard(salon, guest.userId);
      await callApi(salon.owner, 'POST /orders', {
        branchId: salon.branch.id,
        userId: guest.userId,
        staffId: salon.owner.staffId,
        lines: [{ serviceId: salon.service.id }],
      });
      await openTab(page, 'Checkout');
      await pressButton(page, new RegExp(`${guest.displayName}.*Unpaid`));
      await pressButton(page, 'Redeem');
    },
    submitForm: (page) => pressButton(page, 'Use 1 visit'),
  },
  refundOrder: {
    role: 'owner',
    async fillForm(page, { salon }) {
      const { customer, order } = await openNewOrder(page, salon);
      await payOrder(customer, order);
      await pressButton(page, 'Refund');
      await selectOption(page, 'Not happy');
    },
    submitForm: (page) => pressButton(page, 'Refund €60.00'),
  },
  issueServiceCard: {
    role: 'owner',
    async fillForm(page, { salon }) {
      await openNewGuest(page, salon);
      await pressButton(page, /^Issue/);
      await pressButton(page, 'Choose a service');
      await pressRow(page, salon.service.name);
    },
    submitForm: (page) => pressButton(page, 'Take €600.00 and issue it'),
  },
  confirmCounterTopup: {
    role: 'owner',
    tag: '@counter',
    async fillForm(page, { salon, customer, operator }) {
      const terms = { participating: true, creditLimitCents: 50_000 };
      await callApi(operator, `PATCH /operator/salons/${salon.id}`, terms);
      const { code } = await callApi(customer, 'POST /wallet/topup', { amountCents: 5_000 });
      await openCounterTopup(page);
      await submitTopupCode(page, code);
    },
    submitForm: (page) => pressButton(page, 'Confirm €50.00 in cash'),
  },
};
