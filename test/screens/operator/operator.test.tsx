import { screen } from '@testing-library/react-native';

import { createErrorReply } from '../../fakes/FakeHttpServer';
import { application, operatorSalon, renderAsOperator } from '../../support/operator';
import { fillField, pressButton } from '../../support/renderApp';

const SALON_ROUTE = 'GET /operator/salons/salon-1';
const APPROVE_ROUTE = 'POST /operator/applications/application-1/approve';

const overview = {
  totals: {
    walletCents: 100,
    salonCents: 0,
    pendingRefundCents: 0,
    operatorCashCents: 100,
    isBalanced: true,
  },
  applicationCount: 0,
  blockedRefundCount: 0,
  refundRequestCount: 0,
  unsettledSalonCount: 0,
  openRunId: null,
};

function buildPendingSalon(unapprovedApplication) {
  const approval = { status: 'pending', approvedApplication: null, unapprovedApplication };
  return { ...operatorSalon, status: 'pending', creditLimitCents: 0, approval };
}

function renderHome(fields) {
  return renderAsOperator(['Operator'], { 'GET /operator/overview': { ...overview, ...fields } });
}

it('lists only the kinds of work that are waiting', async () => {
  await renderHome({ applicationCount: 2, openRunId: 'run-1' });

  expect(await screen.findByText('2 salons to review')).toBeVisible();
  expect(screen.getByText('A settlement run is open')).toBeVisible();
  expect(screen.queryByText(/to decide|Nothing is waiting/)).toBeNull();
});

it('warns the operator when the ledger does not balance', async () => {
  await renderHome({ totals: { ...overview.totals, operatorCashCents: 0, isBalanced: false } });

  expect(await screen.findByText(/doesn’t match what you owe/)).toBeVisible();
});

it('offers no restoration or credit limit for a closed salon', async () => {
  await renderAsOperator(['OperatorSalon', { salonId: 'salon-1' }], {
    [SALON_ROUTE]: { ...operatorSalon, status: 'closed', participating: false },
  });

  expect(await screen.findByText(/^Closed/)).toBeVisible();
  expect(screen.queryByText(/Restore salon|Set the credit limit/)).toBeNull();
});

it('offers no decision at the salon where the operator works', async () => {
  await renderAsOperator(['SalonReview', { salonId: 'salon-1' }], {
    [SALON_ROUTE]: { ...buildPendingSalon(application), isOwnSalon: true },
  });

  expect(await screen.findByText(/You work at this salon/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

it('never approves an application that replaced the one under review', async () => {
  const { server } = await renderAsOperator(['SalonReview', { salonId: 'salon-1' }], {
    [SALON_ROUTE]: buildPendingSalon(application),
    [APPROVE_ROUTE]: createErrorReply(409, 'application_not_pending'),
  });
  await pressButton('Approve');
  await fillField('Credit limit', '500');
  server.replies[SALON_ROUTE] = buildPendingSalon({ ...application, id: 'application-2' });

  await pressButton('Approve salon');
  await screen.findByText('application_not_pending');
  await pressButton('Approve salon');

  expect(server.getRequests(APPROVE_ROUTE).map(({ body }) => body)).toEqual([
    { creditLimitCents: 50_000 },
    { creditLimitCents: 50_000 },
  ]);
});
