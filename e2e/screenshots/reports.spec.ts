import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from '../support/actions';
import {
  callApi,
  createAccount,
  createOrder,
  createBranch,
  createCustomer,
  createOperator,
  createSalon,
  createService,
  createStylist,
  joinQueue,
} from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createApprovedSalon } from '../support/operator';
import { completeVisit } from '../support/orders';
import { createPaidOrder, sellAtCounter } from '../support/reports';
import { uploadCover } from '../support/salons';

const WEEKLY_REVENUE_CENTS = [138_000, 172_450, 41_000, 84_000, 96_500, 108_000, 117_000];
const HOURLY_TICKET_COUNTS = [6, 11, 14, 19, 12, 9, 13, 17, 24, 16, 5];

// Row title, screenshot name, then a text that marks the filled and the empty state.
const REPORTS = [
  ['Statement', 'statement', /^SEPA-/, 'No lines to show'],
  ['Day close', 'day-close', 'By cashier', 'Cash drawer'],
  ['Revenue', 'revenue', 'By stylist', 'No revenue in this period'],
  ['Unused visits', 'unused-visits', 'By service', 'No unused visits'],
  ['Waiting times', 'queue', 'Busiest hour', 'Nobody queued in this period'],
  ['Activity', 'audit-log', / received €200.00 from the salon/],
];

/** Edits a response to add past days, which cannot be created without setting the shared clock. */
function addHistory(page, urlPattern, buildFields) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, ...buildFields(body) } });
  });
}

async function switchBranch(page, name) {
  await pressRow(page, 'Switch branch');
  await selectOption(page, name);
}

function buildDashboardHistory({ dailyRevenue }) {
  const days = dailyRevenue.map(({ date }, index) => ({
    date,
    revenueCents: WEEKLY_REVENUE_CENTS[index % 7] + ((29 - index) % 5) * 5_500,
  }));
  return {
    dailyRevenue: days,
    revenueCents: days.at(-1).revenueCents,
    periodRevenueCents: days.reduce((sum, day) => sum + day.revenueCents, 0),
    revenueChangePercent: 12,
    visitCount: 23,
    averageWaitMin: 14,
  };
}

function buildQueueHistory() {
  return {
    hours: HOURLY_TICKET_COUNTS.map((ticketCount, index) => ({ hour: 9 + index, ticketCount })),
    ticketCount: 146,
    servedCount: 131,
    averageWaitMin: 14,
    noShowPercent: 4,
    withinWindowPercent: 84,
  };
}

async function createCounterCustomer(salon, cashier, displayName) {
  const customer = await createCustomer({ displayName });
  const topup = await callApi(customer, 'POST /wallet/topup', { amountCents: 40_000 });
  await callApi(cashier, `POST /branches/${salon.branch.id}/topups/confirm`, {
    code: topup.code,
    method: 'cash',
  });
  return customer;
}

async function createTradingSalon() {
  const operator = await createOperator();
  const salon = await createApprovedSalon(operator, 'Atelier Lune');
  const { owner, branch, service: cut } = salon;
  await callApi(operator, `PATCH /operator/salons/${salon.id}`, { creditLimitCents: 200_000 });
  await uploadCover(salon, branch, 1);
  await createBranch(salon, { name: 'Opéra' });
  const cashier = await createStylist(salon, { isCashier: true });
  const colour = await createService(salon, {
    category: 'coloring',
    name: 'Full head balayage with gloss and bond treatment',
    priceCents: 30_000,
    memberPriceCents: 24_000,
  });

  const ines = await createCounterCustomer(salon, cashier, 'Inès Morel');
  const anne = await createCounterCustomer(salon, owner, 'Anne-Charlotte de la Rochefoucauld');
  await createPaidOrder(salon, anne, [cut, colour]);
  const refundedOrder = await createPaidOrder(salon, ines);
  await callApi(owner, `POST /orders/${refundedOrder.id}/refund`, { reason: 'Uneven fringe' });
  const counterOrder = await createOrder({ ...salon, owner: cashier }, ines);
  await callApi(cashier, `POST /orders/${counterOrder.id}/counter-payment`, { method: 'cash' });
  for (const { id: serviceId } of [cut, colour]) {
    const card = { branchId: branch.id, userId: ines.id, serviceId, usesTotal: 3 };
    await callApi(cashier, 'POST /service-cards', {
      ...card,
      paidBy: 'counter',
      method: 'bank_card',
    });
  }
  const lines = [
    { serviceId: cut.id, priceCents: 6500, priceReason: 'Regular' },
    { productName: 'Repair shampoo', priceCents: 2400 },
  ];
  const sale = await sellAtCounter(salon, { method: 'cash', tipCents: 500 }, { cashier, lines });
  const refund = { reason: 'Returned unopened', lineIds: [sale.lines[1].id] };
  await callApi(cashier, `POST /orders/${sale.id}/refund`, refund);
  // A bank reference is unique across salons.
  const reference = `SEPA-${salon.id.slice(-6).toUpperCase()}`;
  const transfer = { direction: 'from_salon', amountCents: 20_000, reference };
  await callApi(operator, `POST /operator/salons/${salon.id}/transfers`, transfer);
  await createOrder(salon, anne);
  await joinQueue(salon, ines);
  return { ...salon, cashier };
}

test('dashboard and reports of a trading salon', { tag: '@counter' }, async ({ openApp }) => {
  const page = await openApp((await createTradingSalon()).owner);
  await addHistory(page, '**/dashboard', buildDashboardHistory);
  await addHistory(page, '**/reports/queue?*', buildQueueHistory);
  await page.reload();

  await captureAfterText(page, '€1,724.50', 'reports/dashboard');
  await page.getByRole('slider').click();
  await captureScreen(page, 'reports/dashboard-bar-selected');

  await pressButton(page, 'Reports');
  await captureAfterText(page, 'You owe Plait Paris', 'reports/index');
  for (const [title, name, filledText] of REPORTS) {
    await pressRow(page, title);
    await captureAfterText(page, filledText, `reports/${name}`);
    await pressButton(page, 'Back');
  }

  await pressRow(page, 'Revenue');
  await findText(page, /^A coupon’s discount/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports/revenue-by-service');
  await pressButton(page, 'Back');

  await pressRow(page, 'Day close');
  await pressRow(page, 'Maya');
  await captureAfterText(page, 'Total', 'reports/day-close-cashier');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressRow(page, 'Statement');
  await findText(page, 'Anne-Charlotte de la Rochefoucauld').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports/statement-lines');
  await selectOption(page, 'Custom');
  await captureAfterText(page, 'Closing balance', 'reports/statement-custom-period');
  await page.context().setOffline(true);
  await captureAfterText(page, /^You’re offline/, 'reports/statement-offline');
});

test(
  'a cashier’s day close, transactions and metrics',
  { tag: '@counter' },
  async ({ openApp }) => {
    const salon = await createTradingSalon();
    await completeVisit(salon, await createCustomer({ displayName: 'Paul Girard' }));
    const page = await openApp(salon.cashier);
    await openTab(page, 'Me');
    await pressRow(page, 'My figures');
    await captureAfterText(page, 'Your sales', 'reports/own-metrics');
    await pressButton(page, 'Back');
    await openTab(page, 'Checkout');
    await captureAfterText(page, 'Paul Girard', 'reports/cashier-checkout');
    await pressRow(page, 'Transactions');
    await captureAfterText(page, 'Total taken', 'reports/transactions');
    await pressButton(page, 'Back');

    await pressRow(page, 'Day close');
    await fillField(page, 'Cash at opening', '100.00');
    await fillField(page, 'Cash counted', '1048.00');
    await captureAfterText(page, '€2.00 short', 'reports/day-close-counted');
    await pressButton(page, /^Close /);
    await captureAfterText(page, /^Closed by Maya/, 'reports/day-close-closed');
    await pressRow(page, 'Prices lowered');
    await captureAfterText(page, '−€15.00', 'reports/day-close-reductions');
  },
);

test('price lists and tax', async ({ openApp }) => {
  const salon = await createSalon();
  await createStylist(salon);
  await createService(salon, { name: 'Full colour', category: 'coloring', isFromPrice: true });
  const page = await openApp(salon.owner);
  await pressButton(page, 'Services');
  await pressRow(page, 'Cut and blow-dry');
  await pressRow(page, 'Maya');
  await fillField(page.getByRole('dialog'), 'Standard price', '95');
  await fillField(page.getByRole('dialog'), 'Member price', '70');
  await captureScreen(page, 'reports/stylist-prices');
  await pressButton(page, 'Done');
  await captureAfterText(page, 'Own prices', 'reports/service-form');
  await pressButton(page, 'Save');
  await captureAfterText(page, '45 min · price by stylist', 'reports/price-list');

  await pressButton(page, 'Tax');
  await fillField(page, 'Tax included in your prices', '120');
  await pressButton(page, 'Save');
  await captureAfterText(page, /^Enter a rate/, 'reports/tax-invalid');
});

test('dashboard of a salon without a branch', { tag: '@counter' }, async ({ openApp }) => {
  const owner = await createAccount('Camille');
  await callApi(owner, 'POST /salons', { name: 'Atelier Lune' });
  const page = await openApp(owner);

  await captureAfterText(page, '0 of 4 done', 'reports/dashboard-empty');

  await pressButton(page, 'Reports');
  await pressRow(page, 'Activity');
  await captureAfterText(page, 'Nothing recorded yet', 'reports/audit-log-empty');
});

test('dashboard while loading, failed and offline', async ({ openApp }) => {
  const salon = await createSalon();
  await createBranch(salon, { name: 'Opéra' });
  const page = await openApp(salon.owner);
  await findText(page, '2 of 4 done').waitFor();

  await page.route('**/dashboard', () => {});
  await switchBranch(page, 'Opéra');
  await captureScreen(page, 'reports/dashboard-loading');

  await page.route('**/dashboard', (route) => route.abort());
  await switchBranch(page, 'All branches');
  await captureAfterText(page, 'This didn’t load', 'reports/dashboard-failed');

  await page.context().setOffline(true);
  await switchBranch(page, 'Marais');
  await captureAfterText(page, /^You’re offline/, 'reports/dashboard-offline');
});

test('reports of a salon without sales', async ({ openApp }) => {
  const page = await openApp((await createSalon()).owner);
  await captureAfterText(page, '2 of 4 done', 'reports/dashboard-checklist');

  await pressButton(page, 'Reports');
  await captureAfterText(page, 'Settled with Plait Paris', 'reports/index-empty');
  for (const [title, name, , emptyText] of REPORTS) {
    if (!emptyText) continue;
    await pressRow(page, title);
    await captureAfterText(page, emptyText, `reports/${name}-empty`);
    await pressButton(page, 'Back');
  }

  await page.route(/\/day-close/, () => {});
  await pressRow(page, 'Day close');
  await pressButton(page, 'Previous day');
  await captureScreen(page, 'reports/day-close-loading');
  await pressButton(page, 'Back');

  await page.route(/\/statement/, (route) => route.abort());
  await pressRow(page, 'Statement');
  await selectOption(page, 'Today');
  await captureAfterText(page, 'This didn’t load', 'reports/statement-failed');
});
