import { randomUUID } from 'node:crypto';

import {
  enterPin,
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from './actions';
import { callApi, createCustomer, createOrder, getEmailedCode, joinQueue, PIN } from './api';
import { chooseImportFile, createGuest, issueMemberCode } from './members';
import { confirmPayment, issueCard, payOrder } from './orders';
import { submitQueueCode } from './queue';
import { createPaidOrder, openOperatorScreen } from './reports';
import { fillBranchAddress, fillServiceForm } from './salons';
import { openCounterTopup, openWallet, submitTopupCode } from './wallet';

const NEW_PIN = '975310';

const submitWith = (label) => (page) => pressButton(page, label);

async function openSection(page, section, action) {
  await openTab(page, 'Dashboard');
  await pressButton(page, section);
  await pressButton(page, action);
}

async function openNewGuest(page, salon) {
  const guest = await createGuest(salon, { displayName: randomUUID() });
  await openTab(page, 'Members');
  await fillField(page, 'Name or last 4 digits', guest.displayName);
  await pressRow(page, guest.displayName);
}

async function openNewOrder(page, salon) {
  const customer = await createCustomer({ displayName: randomUUID(), balanceCents: 10_000 });
  const order = await createOrder(salon, customer);
  await openTab(page, 'Checkout');
  await pressButton(page, new RegExp(`${customer.displayName}.*Unpaid`));
  return { customer, order };
}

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

/**
 * The writes that carry an `Idempotency-Key`. `fillForm` starts on a tab, and runs again with `isRepeat`.
 * `getEffect` returns what identifies the effect in a response body, by default its `id`.
 */
export const KEYED_WRITES = {
  joinQueue: {
    role: 'customer',
    async fillForm(page, { salon, customer }) {
      const { activeTicket } = await callApi(customer, 'GET /me/summary');
      if (activeTicket) await callApi(customer, `POST /tickets/${activeTicket.id}/cancel`);
      await pressButton(page, 'Scan to queue');
      await submitQueueCode(page, salon.branch.queueCode);
    },
    submitForm: submitWith('Join queue'),
  },
  postponeTicket: {
    role: 'customer',
    async fillForm(page, { salon, customer, isRepeat }) {
      if (!isRepeat) await joinQueue(salon, customer);
      await pressRow(page, 'Ticket \\d+ at');
    },
    submitForm: submitWith('I need 10 more minutes'),
    getEffect: (ticket) => ticket.returnsAt,
  },
  setPin: {
    role: 'customer',
    async fillForm(page, { customer, isRepeat }) {
      if (isRepeat) await callApi(customer, 'PUT /wallet/pin', { pin: PIN, currentPin: NEW_PIN });
      await openWallet(page);
      await pressRow(page, 'Payment password');
      await enterPin(page, PIN + NEW_PIN);
    },
    submitForm: (page) => enterPin(page, NEW_PIN),
  },
  resetPin: {
    role: 'customer',
    async fillForm(page, { customer }) {
      await openWallet(page);
      await pressRow(page, 'Payment password');
      await pressButton(page, 'Forgot it?');
      await enterPin(page, NEW_PIN + NEW_PIN);
      await page.getByLabel('Emailed code').waitFor();
      await fillField(page, 'Emailed code', await getEmailedCode(customer.email));
    },
    submitForm: submitWith('Reset password'),
  },
  startImport: {
    role: 'owner',
    async fillForm(page) {
      await openTab(page, 'Members');
      await pressButton(page, 'Import');
      await chooseImportFile(page, ['Name,Note', `Odile ${randomUUID()},Mornings`]);
      await pressButton(page, 'Continue');
    },
    submitForm: submitWith('Confirm import'),
  },
  createTopup: {
    role: 'customer',
    fillForm: (page) => pressButton(page, 'Top up'),
    submitForm: submitWith('Top up €100.00'),
  },
  payOrder: {
    role: 'customer',
    async fillForm(page, { salon, customer }) {
      await callApi(customer, 'POST /wallet/topup', { amountCents: 6_000 });
      const order = await createOrder(salon, customer);
      await page.waitForFunction((id) => sessionStorage['plait.queryCache'].includes(id), order.id);
      await pressButton(page, /to pay/);
    },
    submitForm: (page) => confirmPayment(page, /^(Pay €60\.00|Retry)$/),
  },
  requestWithdrawal: {
    role: 'customer',
    async fillForm(page, { customer }) {
      await callApi(customer, 'POST /wallet/topup', { amountCents: 5_000 });
      await openWallet(page);
      await pressRow(page, 'Request a refund');
    },
    submitForm: (page) => confirmPayment(page, 'Request €50.00'),
  },
  addWalkIn: {
    role: 'owner',
    async fillForm(page) {
      await openTab(page, 'Queue');
      await pressButton(page, 'Walk-in');
      await fillField(page, 'Name', 'Odile');
      await findText(page, 'Cut and blow-dry').click();
    },
    submitForm: submitWith('Add to the queue'),
  },
  createOrder: {
    role: 'owner',
    async fillForm(page, { salon }) {
      await openNewGuest(page, salon);
      await pressButton(page, 'New bill');
      await pressButton(page, 'Add a service');
      await pressRow(page, salon.service.name);
      await pressButton(page, 'Cash');
    },
    submitForm: submitWith('Record €80.00 as paid'),
  },
  recordCounterPayment: {
    role: 'owner',
    async fillForm(page, { salon }) {
      await openNewOrder(page, salon);
      await pressButton(page, 'Cash');
    },
    submitForm: submitWith('Record €80.00 as paid'),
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
    submitForm: submitWith('Use 1 visit'),
  },
  refundOrder: {
    role: 'owner',
    async fillForm(page, { salon }) {
      const { customer, order } = await openNewOrder(page, salon);
      await payOrder(customer, order);
      await pressButton(page, 'Refund');
      await selectOption(page, 'Not happy');
    },
    submitForm: submitWith('Refund €60.00'),
  },
  issueServiceCard: {
    role: 'owner',
    async fillForm(page, { salon }) {
      await openNewGuest(page, salon);
      await pressButton(page, /^Issue/);
      await pressButton(page, 'Choose a service');
      await pressRow(page, salon.service.name);
    },
    submitForm: submitWith('Take €600.00 and issue it'),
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
    submitForm: submitWith('Confirm €50.00 in cash'),
  },
  createGuest: {
    role: 'owner',
    async fillForm(page) {
      await openTab(page, 'Members');
      await pressButton(page, 'Add a guest');
      await fillField(page, 'Name', 'Odile');
    },
    submitForm: submitWith('Save'),
    getEffect: (member) => member.userId,
  },
  mergeGuests: {
    role: 'owner',
    async fillForm(page, { salon }) {
      const duplicate = await createGuest(salon, { displayName: randomUUID() });
      await openNewGuest(page, salon);
      await pressRow(page, 'Merge guests');
      await pressRow(page, duplicate.displayName);
    },
    submitForm: submitWith('Merge'),
    getEffect: (member) => member.userId,
  },
  linkGuest: {
    role: 'owner',
    async fillForm(page, { salon }) {
      await openNewGuest(page, salon);
      await pressRow(page, 'Link to their app');
      await fillField(page, 'Member code', await issueMemberCode(await createCustomer()));
      await pressButton(page, 'Continue');
    },
    submitForm: submitWith('Link guest'),
    getEffect: (member) => member.userId,
  },
  createBranch: {
    role: 'owner',
    async fillForm(page) {
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude: 48.853, longitude: 2.369 });
      await openSection(page, 'Branches', 'Add branch');
      await fillBranchAddress(page, 'Bastille');
      await pressButton(page, 'Use my location');
      await findText(page, '48.853, 2.369').waitFor();
    },
    submitForm: submitWith('Save'),
  },
  createService: {
    role: 'owner',
    async fillForm(page, { salon, owner }) {
      // Two services cannot have one name.
      const [service] = await callApi(owner, `GET /salons/${salon.id}/services`);
      await callApi(owner, `DELETE /services/${service.id}`);
      await openSection(page, 'Services', 'Add service');
      await fillServiceForm(page);
    },
    submitForm: submitWith('Save'),
  },
  createCoupon: {
    role: 'owner',
    async fillForm(page) {
      await openSection(page, 'Marketing', 'Create coupon');
      await fillField(page, 'Title', 'Winter');
      await fillField(page, 'Discount', '10');
    },
    submitForm: submitWith('Save'),
  },
  recordTransfer: {
    role: 'operator',
    async fillForm(page, { salon }) {
      await createPaidOrder(salon, await createCustomer({ balanceCents: 10_000 }));
      await openSalonAsOperator(page, salon);
      await pressRow(page, 'Record a transfer');
      await fillField(page, 'Amount', '10');
      await fillField(page, 'Bank reference', randomUUID());
    },
    submitForm: submitWith('Record transfer'),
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
    submitForm: submitWith('Reverse €10.00'),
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
    submitForm: submitWith('Start and email statements'),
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
    submitForm: submitWith('Mark paid'),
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
    submitForm: submitWith('Record payout'),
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
    submitForm: submitWith('Reverse €50.00'),
  },
};
