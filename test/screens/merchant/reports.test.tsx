import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorReply, ErrorReply } from '../../fakes/FakeHttpServer';
import {
  advanceTime,
  navigateTo,
  pressButton,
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
