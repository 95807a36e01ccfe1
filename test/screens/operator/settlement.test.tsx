import { screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { operatorSalon, renderAsOperator } from '../../support/operator';
import { fillField, pressButton, pressElement } from '../../support/renderApp';

const SALON_ROUTE = 'GET /operator/salons/salon-1';
const TRANSFER_ROUTE = 'POST /operator/salons/salon-1/transfers';
const RUN_ROUTE = 'GET /operator/settlement-runs/run-1';
const RUN_PAYMENT_ROUTE = 'POST /operator/settlement-runs/run-1/payments';

describe('Record a transfer', () => {
  function renderForm(reply) {
    return renderAsOperator(['RecordTransfer', { salonId: 'salon-1' }], {
      [TRANSFER_ROUTE]: reply,
    });
  }

  it('retries a timed-out transfer with the same idempotency key', async () => {
    const { server } = await renderForm(TIMEOUT_REPLY);
    await fillField('Bank reference', 'SEPA-1');

    await pressButton('Record transfer');
    await screen.findByRole('alert');
    await pressButton('Record transfer');

    await waitFor(() => expect(server.getRequests(TRANSFER_ROUTE)).toHaveLength(2));
    const [first, second] = server.getRequests(TRANSFER_ROUTE);
    expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  });

  it('preselects the current balance instead of the cached one', async () => {
    const { server } = await renderAsOperator(['OperatorSalon', { salonId: 'salon-1' }], {
      [TRANSFER_ROUTE]: { ...operatorSalon, owedCents: 0 },
    });
    await screen.findByText('This salon owes you');
    server.replies[SALON_ROUTE] = { ...operatorSalon, owedCents: 2500 };

    await pressButton(/Record a transfer/);
    await fillField('Bank reference', 'SEPA-1');
    await pressButton('Record transfer');

    await screen.findByText('Transfer recorded. You’re settled.');
    expect(server.getRequests(TRANSFER_ROUTE)[0].body).toEqual({
      direction: 'to_salon',
      amountCents: 2500,
      reference: 'SEPA-1',
      expectedAmountCents: 2500,
    });
  });

  it('sends a transfer above the balance only after a confirmation', async () => {
    const { server } = await renderForm({ ...operatorSalon, owedCents: 900_000 });
    await fillField('Amount', '10000');
    await fillField('Bank reference', 'SEPA-1');

    await pressButton('Record transfer');
    await screen.findByText(/You would then owe Atelier Lune €9,000.00/);
    expect(server.getRequests(TRANSFER_ROUTE)).toEqual([]);
    await pressButton('Record €10,000.00 anyway');

    expect(await screen.findByText('Transfer recorded. You owe €9,000.00.')).toBeOnTheScreen();
  });
});

describe('a settlement run', () => {
  function buildRun(amountsBySalonName) {
    const items = Object.entries(amountsBySalonName).map(([salonName, amountCents]) => ({
      salonId: salonName,
      salonName,
      remittanceText: 'PLAIT-1',
      status: 'due',
      amountCents,
      canMarkPaid: true,
    }));
    return { id: 'run-1', number: 1, cutoffAt: '2027-01-11T10:00:00Z', closedAt: null, items };
  }

  const run = buildRun({ Azur: 6000, Brume: 4000, Ocre: -20_000 });

  function renderRun(reply) {
    return renderAsOperator(['SettlementRun', { runId: 'run-1' }], {
      [RUN_ROUTE]: run,
      [RUN_PAYMENT_ROUTE]: reply,
    });
  }

  it('starts without the salons that owe', async () => {
    await renderRun(run);

    expect(await screen.findByRole('checkbox', { name: /Ocre/ })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Azur/ })).toBeChecked();
  });

  it('sends the selected salons with their total', async () => {
    const { server } = await renderRun(run);
    await pressElement('checkbox', /Brume/);
    await pressButton('Select all, To collect');

    await pressButton('Mark 2 salons paid');
    await fillField('Bank reference', 'BATCH-1');
    await pressButton('Mark paid');

    await screen.findByText('Marked paid');
    expect(server.getRequests(RUN_PAYMENT_ROUTE)[0].body).toEqual({
      reference: 'BATCH-1',
      salonIds: ['Azur', 'Ocre'],
      expectedAmountCents: 26_000,
    });
  });

  it('shows the new total after amount_changed', async () => {
    const { server } = await renderRun(createErrorReply(409, 'amount_changed'));
    await pressButton('Mark 2 salons paid');
    await fillField('Bank reference', 'BATCH-1');
    server.replies[RUN_ROUTE] = buildRun({ Azur: 1000, Brume: 4000 });

    await pressButton('Mark paid');

    expect(await screen.findByText(/you paid €50.00/)).toBeOnTheScreen();
  });
});
