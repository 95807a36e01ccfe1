import { screen, waitFor } from '@testing-library/react-native';

import { TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { fillField, pressButton, renderApp } from '../../support/renderApp';
import { customerUser } from '../../support/users';

const TRANSFER_ROUTE = 'POST /operator/salons/salon-1/transfers';

const settlementBalance = {
  id: 'salon-1',
  name: 'Atelier Lune',
  participating: true,
  owedCents: -100_000,
  creditLimitCents: 100_000,
  availableCreditCents: 0,
};

function renderAsOperator(route, replies) {
  return renderApp({
    user: { ...customerUser, isOperator: true },
    route,
    replies: { 'GET /operator/salons/salon-1': settlementBalance, ...replies },
  });
}

it('retries a timed-out transfer with the same idempotency key', async () => {
  const { server } = await renderAsOperator(['RecordTransfer', { salonId: 'salon-1' }], {
    [TRANSFER_ROUTE]: TIMEOUT_REPLY,
  });
  await fillField('Bank reference', 'SEPA-1');

  await pressButton('Record transfer');
  await screen.findByText(/took too long/);
  await pressButton('Record transfer');

  await waitFor(() => expect(server.getRequests(TRANSFER_ROUTE)).toHaveLength(2));
  const [first, second] = server.getRequests(TRANSFER_ROUTE);
  expect(first.body).toEqual({
    direction: 'from_salon',
    amountCents: 100_000,
    reference: 'SEPA-1',
  });
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});

it('warns the operator when the ledger does not balance', async () => {
  const totals = {
    walletCents: 100,
    salonCents: 0,
    pendingRefundCents: 0,
    operatorCashCents: 0,
    isBalanced: false,
  };
  await renderAsOperator(['Operator'], { 'GET /operator/overview': { totals } });

  expect(await screen.findByText(/doesn’t match what you owe/)).toBeVisible();
});
