import { enterPin, fillField, pressButton, pressRow, waitForStoredText } from '../actions';
import { callApi, createOrder, getEmailedCode, joinQueue, NEW_PIN, PIN } from '../api';
import { confirmPayment } from '../orders';
import { submitQueueCode } from '../queue';
import { openWallet } from '../wallet';

export const CUSTOMER_WRITES = {
  joinQueue: {
    role: 'customer',
    async fillForm(page, { salon, customer }) {
      const { activeTicket } = await callApi(customer, 'GET /me/summary');
      if (activeTicket) await callApi(customer, `POST /tickets/${activeTicket.id}/cancel`);
      await pressButton(page, 'Scan to queue');
      await submitQueueCode(page, salon.branch.queueCode);
    },
    submitForm: (page) => pressButton(page, 'Join queue'),
  },
  postponeTicket: {
    role: 'customer',
    async fillForm(page, { salon, customer, isRepeat }) {
      if (!isRepeat) await joinQueue(salon, customer);
      await pressRow(page, 'Ticket \\d+ at');
    },
    submitForm: (page) => pressButton(page, 'I need 10 more minutes'),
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
    submitForm: (page) => pressButton(page, 'Reset password'),
  },
  createTopup: {
    role: 'customer',
    fillForm: (page) => pressButton(page, 'Top up'),
    submitForm: (page) => pressButton(page, 'Top up €100.00'),
  },
  payOrder: {
    role: 'customer',
    async fillForm(page, { salon, customer }) {
      await callApi(customer, 'POST /wallet/topup', { amountCents: 6_000 });
      const order = await createOrder(salon, customer);
      await waitForStoredText(page, order.id);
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
};
