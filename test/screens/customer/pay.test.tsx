import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { openOrder, paidOrder } from '../../support/orders';
import {
  advanceTime,
  fillField,
  getCurrentRoute,
  navigateTo,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { customerSummary, enterPin } from '../../support/wallet';

const PAY_ROUTE = 'POST /orders/order-1/pay';
const OPTIONS_ROUTE = 'GET /orders/order-1/payment-options';
const ORDER_ROUTE = 'GET /orders/order-1';

const balanceOption = {
  id: 'balance',
  paidBy: 'balance',
  deductionCents: 0,
  totalCents: 6000,
  savingsCents: 2000,
  coupon: null,
  card: null,
  isPreselected: false,
  refusal: null,
  shortfallCents: 0,
  topupCents: null,
};

const serviceCard = {
  id: 'card-1',
  salonName: 'Atelier Lune',
  serviceName: 'Cut',
  category: 'wash_cut_blowdry',
  usesTotal: 10,
  usesLeft: 4,
  expiresAt: '2027-01-16',
  status: 'active',
};

function renderPay(replies = {}) {
  return renderApp({
    route: ['Pay', { orderId: 'order-1' }],
    replies: {
      'GET /me/summary': customerSummary,
      [ORDER_ROUTE]: openOrder,
      [OPTIONS_ROUTE]: {
        balanceCents: 10000,
        defaultOptionId: 'balance',
        options: [balanceOption],
      },
      ...replies,
    },
  });
}

async function confirmPayment(buttonName = 'Pay €60.00') {
  await pressButton(buttonName);
  await enterPin('246810');
}

/** Makes the server commit the next payment and answer it with `reply`. */
function acceptPayment(server, reply) {
  server.replies[PAY_ROUTE] = () => {
    server.replies[ORDER_ROUTE] = paidOrder;
    return reply;
  };
}

async function reopenMemberTabOffline(tabName, replies) {
  const route = ['CustomerTabs', { screen: 'MemberCenter', params: { screen: tabName } }];
  const app = await renderApp({
    route,
    replies: { 'GET /me/summary': customerSummary, ...replies },
  });
  await screen.findByText('Atelier Lune');
  await act(() => app.network.setOnline(false));
  await restartApp(app);
  await navigateTo(...structuredClone(route));
}

it('confirms a payment with one haptic and an announcement', async () => {
  const { server, haptics } = await renderPay();
  acceptPayment(server, paidOrder);

  await confirmPayment();

  expect(await screen.findByText('Receipt')).toBeVisible();
  expect(haptics.playFeedback.mock.calls).toEqual([['success']]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Paid: €60.00');
});

it('shows the receipt when a payment that timed out was committed', async () => {
  const { server } = await renderPay();
  server.replies[PAY_ROUTE] = jest.fn(() => paidOrder).mockReturnValueOnce(TIMEOUT_REPLY);
  server.replies['GET /me/idempotency-key'] = () => {
    server.replies[ORDER_ROUTE] = paidOrder;
    return { isCommitted: true };
  };

  await confirmPayment();

  expect(await screen.findByText('Receipt')).toBeVisible();
});

it('retries an unconfirmed payment with the same idempotency key', async () => {
  const { server } = await renderPay({ [PAY_ROUTE]: TIMEOUT_REPLY });

  await confirmPayment();
  await confirmPayment('Retry');
  await screen.findByRole('button', { name: 'Retry' });

  const keys = server.getRequests(PAY_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('shows the server’s refusal of a payment', async () => {
  await renderPay({ [PAY_ROUTE]: createErrorReply(409, 'salon_suspended', 'Not accepted now.') });

  await confirmPayment();

  expect(await screen.findByText('Not accepted now.')).toBeVisible();
});

it('sends the tip and the total that the customer saw', async () => {
  const { server } = await renderPay();
  acceptPayment(server, paidOrder);

  await pressElement('radio', '€6.00');
  await confirmPayment('Pay €66.00');

  expect(server.getRequests(PAY_ROUTE)[0].body).toMatchObject({
    tipCents: 600,
    tipStaffId: 'staff-2',
    expectedAmountCents: 6600,
  });
});

it('blocks a tip that the balance cannot cover', async () => {
  await renderPay();

  await pressElement('radio', 'Other');
  await fillField('Tip amount', '45');

  expect(screen.getByText('Enter at most €40.00.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay €60.00' })).toBeDisabled();
});

it('offers the counter instead of Top up where the salon cannot take it', async () => {
  const options = [
    { ...balanceOption, refusal: { code: 'insufficient_balance' }, shortfallCents: 3000 },
  ];

  await renderPay({ [OPTIONS_ROUTE]: { balanceCents: 3000, defaultOptionId: 'balance', options } });

  expect(await screen.findByText(/can’t top that up here. Pay €80.00/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Top up' })).toBeNull();
});

it('shows a pending refund on the receipt', async () => {
  const refunds = [{ status: 'pending', amountCents: 6000, completedAt: null }];

  await renderPay({ [ORDER_ROUTE]: { ...paidOrder, refunds } });

  expect(await screen.findByText(/A refund of €60.00 is on its way/)).toBeVisible();
});

it('shares a receipt as a PDF in which users’ text is escaped', async () => {
  const text = '<script>';
  const names = { salonName: text, branchName: text, customerName: text, couponTitle: text };
  const lines = [{ ...paidOrder.lines[0], serviceName: text, staffName: text, priceReason: text }];
  const order = { ...paidOrder, ...names, branchAddress: text, taxNumber: text, lines };
  const { printer } = await renderPay({ [ORDER_ROUTE]: order });

  await pressButton('Print or share');
  await pressButton('Share as PDF');

  const [[fileName, html]] = printer.sharePdf.mock.calls;
  expect(fileName).toBe('receipt-1042.pdf');
  expect(html.match(/&#60;script&#62;/g)).toHaveLength(9);
  expect(html).not.toContain(text);
});

it('asks for a PIN first when none is set', async () => {
  await renderPay({ 'GET /me/summary': { ...customerSummary, hasPin: false } });

  await pressButton('Set payment password');

  expect(getCurrentRoute().name).toBe('SetPin');
});

it('offers Pay as soon as a cashier confirms the missing top-up', async () => {
  const refusal = { code: 'insufficient_balance' };
  const options = [{ ...balanceOption, refusal, shortfallCents: 3000, topupCents: 3000 }];
  const { server, socketServer } = await renderPay({
    [OPTIONS_ROUTE]: { balanceCents: 3000, defaultOptionId: 'balance', options },
  });
  await screen.findByText(/Insufficient balance/);
  server.replies[OPTIONS_ROUTE] = {
    balanceCents: 13000,
    defaultOptionId: 'balance',
    options: [balanceOption],
  };

  await act(() => socketServer.sendChange('wallet'));

  expect(await screen.findByRole('button', { name: 'Pay €60.00' })).toBeEnabled();
});

it('enables Pay when the lock’s countdown ends', async () => {
  await renderPay({
    'GET /me/summary': { ...customerSummary, pinLockedUntil: '2027-01-11T11:00:20Z' },
  });
  expect(await screen.findByRole('button', { name: 'Pay €60.00' })).toBeDisabled();

  await advanceTime(21_000);

  expect(screen.getByRole('button', { name: 'Pay €60.00' })).toBeEnabled();
});

it('closes the PIN sheet when staff cancel the order', async () => {
  const { server, socketServer } = await renderPay();
  await pressButton('Pay €60.00');
  server.replies[ORDER_ROUTE] = { ...openOrder, status: 'cancelled' };

  await act(() => socketServer.sendState('order', 'order-1', server.replies[ORDER_ROUTE]));

  expect(await screen.findByText('Nothing was charged')).toBeVisible();
  expect(screen.queryByText('Enter your payment password')).toBeNull();
});

it('opens a receipt offline after a restart', async () => {
  await reopenMemberTabOffline('Orders', {
    'GET /me/orders': { items: [paidOrder], nextCursor: null },
  });

  await pressButton(/Atelier Lune/);

  expect(await screen.findByText('Cut · Maya')).toBeVisible();
  expect(screen.getByText(/Last updated/)).toBeVisible();
});

it('shows service cards offline after a restart', async () => {
  await reopenMemberTabOffline('ServiceCards', { 'GET /me/service-cards': [serviceCard] });

  expect(await screen.findByText('Expires in 5 days')).toBeVisible();
});
