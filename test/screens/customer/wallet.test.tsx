import { screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import {
  advanceTime,
  getCurrentRoute,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';
import { stylistUser } from '../../support/users';
import { customerSummary, enterPin, succeededTopup, walletReplies } from '../../support/wallet';

const pendingTopup = { ...succeededTopup, status: 'pending', balanceAfterCents: null };

function renderRoute(route, replies) {
  return renderApp({ route, replies: { ...walletReplies, ...replies } });
}

async function submitTopup(topup) {
  const replies = { 'POST /wallet/topup': topup, 'GET /wallet/topups/topup-1': topup };
  const app = await renderRoute(['Topup', {}], replies);
  await pressButton('Top up €100.00');
  return app;
}

async function openPinSheet(replies) {
  const app = await renderRoute(['RequestWithdrawal'], replies);
  await pressButton('Request €340.00');
  return app;
}

function openFirstPinSetup() {
  return renderRoute(['SetPin'], {
    'GET /me/summary': { ...customerSummary, hasPin: false },
    'PUT /wallet/pin': null,
  });
}

describe('top-up', () => {
  it('reuses its idempotency key after a timeout', async () => {
    const app = await submitTopup(TIMEOUT_REPLY);
    await screen.findByText(/took too long/);

    await pressButton('Top up €100.00');

    const [firstRequest, retry] = app.server.getRequests('POST /wallet/topup');
    expect(retry.headers['Idempotency-Key']).toBe(firstRequest.headers['Idempotency-Key']);
  });

  it.each([
    ['succeeded', 'Added to your card'],
    ['pending', 'Waiting for confirmation'],
    ['failed', 'Top-up not completed'],
  ])('shows the gateway result %s as "%s"', async (status, expectedTitle) => {
    await submitTopup({ ...pendingTopup, status });

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it('shows the cashier’s confirmation when the socket delivers nothing', async () => {
    const { server, haptics } = await submitTopup({ ...pendingTopup, code: 'ABCD2345' });
    await screen.findByText('ABCD 2345');

    server.replies['GET /wallet/topups/topup-1'] = succeededTopup;
    server.replies['GET /me/summary'] = { ...customerSummary, balanceCents: 44_000 };
    await advanceTime(10_000);

    expect(await screen.findByText('Added to your card')).toBeVisible();
    expect(haptics.playFeedback.mock.calls).toEqual([['success']]);
  });

  it('refuses a counter top-up to a stylist who is not a cashier', async () => {
    await renderApp({ user: stylistUser, route: ['CounterTopup'] });

    expect(await screen.findByText('Cashiers take top-ups')).toBeVisible();
  });
});

describe('limit after a PIN reset', () => {
  it('shows the remaining amount and its end', async () => {
    const overview = { limitedUntil: '2027-01-12T09:00:00Z', remainingPaymentCents: 6_000 };
    await renderRoute(['Wallet'], { 'GET /wallet/overview': overview });

    expect(await screen.findByText(/you can pay €60\.00 more\. Limit ends: .*\d:00/)).toBeVisible();
  });
});

describe('withdrawal', () => {
  it('sends the amount that it showed, and closes the PIN sheet on amount_changed', async () => {
    const refusal = createErrorReply(409, 'amount_changed', 'The amount has changed.');
    const { server } = await openPinSheet({ 'POST /wallet/refund-requests': refusal });

    await enterPin('246810');

    expect(await screen.findByText('The amount has changed.')).toBeVisible();
    expect(screen.queryByText('Enter your payment password')).toBeNull();
    expect(server.getRequests('POST /wallet/refund-requests')[0].body.expectedAmountCents).toBe(
      34_000,
    );
  });
});

describe('history', () => {
  it('labels a cancelled top-up "Cancelled"', async () => {
    const items = [{ ...pendingTopup, status: 'failed', failureReason: 'cancelled' }];
    await renderRoute(['Wallet'], { 'GET /wallet/transactions': { items, nextCursor: null } });

    expect(await screen.findByText('Cancelled')).toBeVisible();
  });

  it('requests a type and a month in the phone’s time zone', async () => {
    const { server } = await renderRoute(['Wallet']);

    await pressElement('radio', 'Payments');
    await pressButton('Month: All months');
    await pressElement('radio', /December 2026/);

    expect(server.getRequests('GET /wallet/transactions').at(-1).params).toEqual({
      type: 'payment',
      postedFrom: new Date('2026-12-01T00:00').toISOString(),
      postedBefore: new Date('2027-01-01T00:00').toISOString(),
    });
  });

  it.each([
    ['TopupStatus', { type: 'topup' }],
    ['Receipt', { type: 'refund', orderId: 'order-1' }],
    ['WithdrawalStatus', { type: 'refund' }],
  ])('opens %s for an entry with %j', async (expectedRoute, fields) => {
    const page = { items: [{ ...succeededTopup, ...fields }], nextCursor: null };
    await renderRoute(['Wallet'], { 'GET /wallet/transactions': page });

    await pressButton(/€100\.00/);

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });
});

describe('PIN entry', () => {
  it('shows the attempts left and plays a haptic after a wrong PIN', async () => {
    const refusal = createErrorReply(409, 'wrong_pin', 'Wrong', { details: { attemptsLeft: 1 } });
    const { haptics } = await openPinSheet({ 'POST /wallet/refund-requests': refusal });

    await enterPin('135791');

    expect(await screen.findByText('Wrong password. 1 attempt left.')).toBeVisible();
    expect(haptics.playFeedback).toHaveBeenCalledWith('error');
  });

  it('disables the keys until the lock’s countdown ends', async () => {
    await openPinSheet({
      'GET /me/summary': { ...customerSummary, pinLockedUntil: '2027-01-11T11:00:30Z' },
    });
    expect(screen.getByText(/Locked for 0:\d\d/)).toBeVisible();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
  });

  it('does not store the PIN of a request that timed out', async () => {
    const { storage } = await openPinSheet({ 'POST /wallet/refund-requests': TIMEOUT_REPLY });

    await enterPin('246810');
    await screen.findByText(/took too long/);
    await advanceTime(2_000);

    expect([...storage.values.values()].join()).not.toContain('246810');
  });

  it('reports a first PIN as saved when only its response was lost', async () => {
    const { server } = await openFirstPinSetup();
    const replies = [TIMEOUT_REPLY, null];
    server.replies['PUT /wallet/pin'] = () => replies.shift();
    server.replies['GET /me/idempotency-key'] = { isCommitted: true };

    await enterPin('046810046810');

    expect(await screen.findByText('Your payment password is set.')).toBeOnTheScreen();
  });

  it('refuses one repeated digit', async () => {
    await openFirstPinSetup();

    await enterPin('777777');

    expect(await screen.findByText('Don’t use the same digit six times.')).toBeVisible();
  });

  it('saves a first PIN without its deleted digit', async () => {
    const { server } = await openFirstPinSetup();

    await enterPin('9');
    await pressButton('Delete the last digit');
    await enterPin('046810046810');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect(server.getRequests('PUT /wallet/pin').map(({ body }) => body)).toEqual([
      { pin: '046810' },
    ]);
  });
});
