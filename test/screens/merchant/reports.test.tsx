import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorReply, ErrorReply } from '../../fakes/FakeHttpServer';
import {
  advanceTime,
  fillField,
  navigateTo,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { ownerUser } from '../../support/users';

const DASHBOARD_ROUTE = 'GET /branches/branch-1/dashboard';
const EXPORT_ROUTE = 'GET /salons/salon-1/exports/statement';

const dashboard = {
  day: '2027-01-11',
  revenueCents: 172_450,
  revenueChangePercent: -12,
  visitCount: 23,
  waitingCount: 3,
  averageWaitMin: 14,
  unpaidBillCount: 0,
  oldestUnpaidAt: null,
  dailyRevenue: [
    { date: '2027-01-10', revenueCents: -8_000 },
    { date: '2027-01-11', revenueCents: 172_450 },
  ],
  periodRevenueCents: 164_450,
};

function renderAsOwner(replies = {}, route = undefined) {
  return renderApp({
    user: ownerUser,
    route,
    replies: {
      'GET /salons/salon-1/branches': [
        { id: 'branch-1', name: 'Marais', timeZone: 'Europe/Paris', photos: [], active: true },
      ],
      'GET /salons/salon-1/setup-progress': { hasBranch: true, hasService: true },
      [DASHBOARD_ROUTE]: dashboard,
      ...replies,
    },
  });
}

it('compares today with the same weekday last week', async () => {
  await renderAsOwner();

  expect(await screen.findByText('−12% on last Monday')).toBeVisible();
});

it('lets a screen reader step through the bars, and stops at the first', async () => {
  await renderAsOwner();
  const chart = await screen.findByRole('adjustable', { name: 'Revenue by day' });

  for (let step = 0; step < 2; step++) {
    await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  }

  expect(chart).toHaveAccessibilityValue({ text: 'Sunday 10 Jan · −€80.00' });
});

it('shows the last metrics offline after a restart', async () => {
  const app = await renderAsOwner();
  await screen.findByText('€1,724.50');
  await act(() => app.network.setOnline(false));

  await restartApp(app);

  expect(await screen.findByText('€1,724.50')).toBeVisible();
  expect(screen.getByText(/Last updated/)).toBeVisible();
});

it('keeps the section links when the metrics fail to load', async () => {
  await renderAsOwner({ [DASHBOARD_ROUTE]: createErrorReply(500, 'internal_error') });

  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.getByRole('button', { name: 'Services' })).toBeVisible();
});

it('polls the dashboard only while it is on screen', async () => {
  const { server } = await renderAsOwner();
  await screen.findByText('€1,724.50');
  server.requests.length = 0;

  await advanceTime(31_000);
  await navigateTo('Reports');
  await advanceTime(61_000);

  expect(server.getRequests(DASHBOARD_ROUTE)).toHaveLength(1);
});

it('lists only the incomplete steps of the checklist', async () => {
  await renderAsOwner();

  expect(await screen.findByText('Invite staff')).toBeVisible();
  expect(screen.queryByText(/Add branch|Add service/)).toBeNull();
});

it('keeps a hidden checklist hidden after a restart', async () => {
  const app = await renderAsOwner();
  await pressButton('Hide this list');

  await restartApp(app);

  await screen.findByText('€1,724.50');
  expect(screen.queryByText('Set up your salon')).toBeNull();
});

it('shows the server’s refusal of an export and shares nothing', async () => {
  const body = JSON.stringify({ code: 'rate_limited', message: 'Too many attempts.' });
  const refusal = new ErrorReply(429, new TextEncoder().encode(body));
  const { fileSharer } = await renderAsOwner({ [EXPORT_ROUTE]: refusal }, ['SettlementStatement']);

  await pressButton('Export as a spreadsheet');

  expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
  expect(fileSharer.shareXlsx).not.toHaveBeenCalled();
});

it('offers no second export while the share sheet is open', async () => {
  const { fileSharer } = await renderAsOwner({ [EXPORT_ROUTE]: new ArrayBuffer(3) }, [
    'SettlementStatement',
  ]);
  fileSharer.shareXlsx.mockReturnValue(new Promise(() => {}));

  await pressButton('Export as a spreadsheet');

  await screen.findByLabelText('Preparing the spreadsheet');
  expect(screen.queryByRole('button', { name: 'Export as a spreadsheet' })).toBeNull();
});

describe('Transactions', () => {
  const LIST_ROUTE = 'GET /salons/salon-1/transactions';
  const totals = { totalCents: 0, revenueCents: 0, tipCents: 0, topupCents: 0, refundCents: 0 };
  const cardRefund = {
    id: 'refund-1',
    kind: 'refund',
    orderKind: 'card_sale',
    orderPaidCents: 10_000,
    amountCents: -6666,
    lineNames: ['Cut'],
    customerName: 'Odile',
    branchName: 'Ginza',
    timeZone: 'Asia/Tokyo',
    occurredAt: '2027-01-11T10:30:00Z',
    paidBy: 'counter',
    counterMethod: null,
  };
  const replies = {
    [LIST_ROUTE]: { items: [cardRefund], nextCursor: null },
    [`${LIST_ROUTE}/totals`]: totals,
  };

  it('shows a partial refund with the amount paid, in the branch’s time zone', async () => {
    await renderAsOwner(replies, ['Transactions']);

    expect(await screen.findByText(/€66.66 of €100.00.*Today, 19:30$/s)).toBeVisible();
    expect(screen.getByText('Not recorded')).toBeVisible();
  });

  it('moves "Today" to the next branch day when the current one ends', async () => {
    const endTime = Date.now() + 60_000;
    const getCalendar = () => ({
      timeZone: 'Europe/Paris',
      ...(Date.now() < endTime
        ? { branchDay: '2027-01-10', branchDayEndsAt: new Date(endTime).toISOString() }
        : { branchDay: '2027-01-11', branchDayEndsAt: '2027-01-12T11:00:00Z' }),
    });
    const { server } = await renderAsOwner(
      { ...replies, 'GET /salons/salon-1/calendar': getCalendar },
      ['Transactions'],
    );
    await pressElement('radio', 'Today');

    await advanceTime(65_000);

    const days = server.getRequests(LIST_ROUTE).map(({ params }) => params.fromDate);
    expect(days.slice(-2)).toEqual(['2027-01-10', '2027-01-11']);
  });
});

describe('Day close', () => {
  const CLOSE_ROUTE = 'PUT /branches/branch-1/day-close';
  const dayClose = {
    earliestDay: null,
    methods: { cashCents: 8000, bankCardCents: 0, unrecordedCents: 0, walletCents: 0 },
    cash: { paymentCents: 8000, cardSaleCents: 0, topupCents: 0, refundCents: 0, totalCents: 8000 },
    openingCents: 10_000,
    cashCount: null,
    cashiers: [],
    priceReductions: [],
    cancelledOrders: [],
    unbilledTickets: [],
  };
  const replies = {
    'GET /branches/branch-1/day-close': ({ params }) => ({ ...dayClose, day: params.day }),
  };

  it('labels the price reduction of a card sale as a service card', async () => {
    const prices = { listedPriceCents: 16_000, priceCents: 15_000 };
    const priceReductions = [{ ...prices, lineId: 'line-1', orderKind: 'card_sale', name: 'Cut' }];
    const reply = ({ params }) => ({ ...dayClose, day: params.day, priceReductions });
    await renderAsOwner({ 'GET /branches/branch-1/day-close': reply }, ['DayClose']);

    await pressButton(/^Prices lowered/);

    expect(await screen.findByText('Service card: Cut')).toBeVisible();
  });

  it('sends nothing without a counted amount', async () => {
    const { server } = await renderAsOwner(replies, ['DayClose']);

    await pressButton('Close Monday 11 January');

    expect(await screen.findAllByText(/^Count the cash in the drawer/)).not.toHaveLength(0);
    expect(server.getRequests(CLOSE_ROUTE)).toEqual([]);
  });

  it('sends a count that was typed before another day was viewed', async () => {
    const { server } = await renderAsOwner(replies, ['DayClose']);
    await fillField('Cash counted', '178');
    await pressButton('Previous day');
    await screen.findByText('Close Sunday 10 January');
    await pressButton('Next day');

    await pressButton('Close Monday 11 January');

    expect(server.getRequests(CLOSE_ROUTE)[0].body).toEqual({
      day: '2027-01-11',
      openingCents: 10_000,
      countedCents: 17_800,
      expectedAmountCents: 18_000,
    });
  });
});
