import { act, screen } from '@testing-library/react-native';

import { buildNearbyPage, openStatus, visitedSalon } from '../../support/discovery';
import {
  advanceTime,
  getCurrentRoute,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { customerSummary } from '../../support/wallet';

function renderRegularHome(fields = {}) {
  return renderApp({
    replies: {
      'GET /me/summary': customerSummary,
      'GET /me/salons': [{ ...visitedSalon, ...fields }],
    },
  });
}

/** Each of `branches` is a salon's name and the fields that differ from `openStatus`. */
function renderFirstHome(branches, replies = {}) {
  const items = buildNearbyPage(branches.map(([name]) => name)).items.map((item, index) => ({
    ...item,
    salonId: item.name,
    status: { ...openStatus, ...branches[index][1] },
  }));
  const listBranches = ({ params }) => ({ items: params.category ? [] : items, nextCursor: null });
  return renderApp({ user: null, replies: { 'GET /salons/nearby': listBranches, ...replies } });
}

function listRowNames() {
  return screen.getAllByText(/ · Centre$/).map(({ props }) => props.children.split(' · ')[0]);
}

it('reports an outage once, and its Retry also loads the salons', async () => {
  const { server } = await renderApp();
  await advanceTime(1_000);
  server.replies['GET /me/summary'] = customerSummary;
  server.replies['GET /salons/nearby'] = buildNearbyPage(['Lune']);

  await pressButton('Retry');

  expect(await screen.findByText('Lune')).toBeVisible();
});

describe('Your salons', () => {
  it.each([
    [{}, 'Maya is in · 4 visits left'],
    [
      { usesLeft: 1, lastStylist: { displayName: 'Maya', isAvailable: false } },
      'Maya isn’t in · 1 visit left',
    ],
    [{ usesLeft: 0, lastStylist: null }, 'Last visit 6 weeks ago'],
    [{ status: { ...openStatus, isOpen: false } }, '4 visits left'],
  ])('describes %j as "%s"', async (fields, expectedText) => {
    await renderRegularHome(fields);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('polls the wait', async () => {
    const { server } = await renderRegularHome();
    await screen.findByText('20 min');
    server.replies['GET /me/salons'] = [{ ...visitedSalon, status: openStatus }];

    await advanceTime(30_000);

    expect(await screen.findByText('No queue')).toBeVisible();
  });

  it('omits the wait and the stylist after an offline restart', async () => {
    const app = await renderRegularHome();
    await screen.findByText('20 min');

    await act(() => app.network.setOnline(false));
    await restartApp(app);

    expect(await screen.findByText('4 visits left')).toBeVisible();
    expect(screen.queryByText('20 min')).toBeNull();
  });

  it('opens the visited branch', async () => {
    await renderRegularHome();

    await pressButton(/Atelier Lune · Marais/);

    expect(getCurrentRoute().params).toEqual({ salonId: 'salon-1', branchId: 'branch-1' });
  });

  it('is not requested while signed out', async () => {
    const { server } = await renderFirstHome([['Lune']]);

    await pressElement('tab', /Nearby/);
    await pressElement('tab', /Home/);

    expect(server.getRequests('GET /me/salons')).toEqual([]);
  });
});

describe('nearby salons', () => {
  it('shows one tile for a salon with two branches', async () => {
    await renderFirstHome([['Lune'], ['Lune']]);

    expect(await screen.findAllByText('Lune')).toHaveLength(1);
  });

  it('lists the three joinable salons with the shortest waits', async () => {
    await renderFirstHome([
      ['Unstaffed', { nextCallMin: null }],
      ['Paused', { paused: true }],
      ['Chain', { nextCallMin: 10 }],
      ['Busy', { nextCallMin: 40 }],
      ['Chain', { nextCallMin: 5 }],
      ['Idle'],
    ]);

    await screen.findByText('Shortest waits');

    expect(listRowNames()).toEqual(['Idle', 'Chain', 'Busy']);
  });

  it('ranks salons with no stylist on shift by their queue length', async () => {
    await renderFirstHome([
      ['Long', { nextCallMin: null, waitingCount: 2 }],
      ['Empty', { nextCallMin: null }],
    ]);

    await screen.findByText('Shortest waits');

    expect(listRowNames()).toEqual(['Empty', 'Long']);
  });

  it('lists the next openings while every salon is closed', async () => {
    await renderFirstHome([
      ['Late', { isOpen: false, changesAt: '2027-01-12T10:00:00+01:00' }],
      ['Closed all week', { isOpen: false, changesAt: null }],
      ['Early', { isOpen: false, changesAt: '2027-01-12T08:00:00+01:00' }],
    ]);

    await screen.findByText('Opening next');

    expect(listRowNames()).toEqual(['Early', 'Late']);
  });

  it('clears a category that no salon offers', async () => {
    await renderFirstHome([['Lune']]);
    await pressElement('radio', 'Perm');

    await pressButton('Show all salons');

    expect(await screen.findByText('Lune')).toBeVisible();
  });

  it('shows the server’s salon count instead of the sum over cities', async () => {
    await renderFirstHome([['Lune']], {
      'GET /cities': ['Lyon', 'Paris'].map((name) => ({ name, salonCount: 1 })),
      'GET /salons/count': { salonCount: 1 },
    });

    expect(await screen.findByText('Accepted at 1 salon')).toBeVisible();
  });
});
