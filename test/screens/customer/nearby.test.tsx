import { act, fireEvent, screen } from '@testing-library/react-native';

import { TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { createFakeLocation } from '../../fakes/location';
import { buildNearbyPage } from '../../support/discovery';
import {
  getCurrentRoute,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
} from '../../support/renderApp';

const CITIES = [
  { name: 'Lyon', salonCount: 1 },
  { name: 'Paris', salonCount: 2 },
];

function renderHome({ nearestNames = ['Nearest salon'], replies, ...locationOptions } = {}) {
  return renderApp({
    user: null,
    location: createFakeLocation(locationOptions),
    replies: {
      'GET /cities': CITIES,
      'GET /salons/nearby': ({ params }) =>
        params.city
          ? buildNearbyPage([`Salon of ${params.city}`])
          : buildNearbyPage(nearestNames, { distanceMeters: 347 }),
      ...replies,
    },
  });
}

async function renderNearby(options) {
  const app = await renderHome(options);
  await pressElement('tab', /Nearby/);
  return app;
}

it('shows the largest city on Home without prompting for location', async () => {
  const { location } = await renderHome({ permission: 'undetermined' });

  expect(await screen.findByText('Salon of Paris')).toBeVisible();
  expect(await location.getPermission()).toBe('undetermined');
});

it('lists salons by distance once the prompt on Nearby is accepted', async () => {
  await renderNearby({ permission: 'undetermined' });

  expect(await screen.findByText('350 m · Open until 20:00')).toBeVisible();
});

it.each([
  [
    'the prompt is declined',
    { permission: 'undetermined', promptAnswer: 'denied' },
    /^Location is off/,
  ],
  ['the position is unavailable', { coordinates: null }, /^We couldn’t find your location/],
  ['no salon is in range', { nearestNames: [] }, /^No salons within 50 km/],
])('explains and offers the city picker when %s', async (_condition, options, expectedMessage) => {
  await renderNearby(options);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Choose a city: Paris' })).toBeVisible();
});

it('keeps the chosen city and its salons on Home after an offline restart', async () => {
  const app = await renderNearby({ permission: 'denied' });
  await pressButton('Choose a city: Paris');
  await pressElement('radio', /Lyon/);
  await screen.findByText(/^Salon of Lyon ·/);

  await act(() => app.network.setOnline(false));
  await restartApp(app);

  expect(await screen.findByText('Salons in Lyon')).toBeVisible();
  expect(screen.getByText('Salon of Lyon')).toBeVisible();
  expect(screen.queryByText('No queue')).toBeNull();
});

it('lists another city while location is on', async () => {
  await renderNearby();

  await pressButton('Choose a city: Near me');
  await pressElement('radio', /Lyon/);

  expect(await screen.findByText('Salon of Lyon · Centre')).toBeVisible();
});

it('returns from a chosen city to the user’s position', async () => {
  await renderNearby();
  await pressButton('Choose a city: Near me');
  await pressElement('radio', /Lyon/);

  await pressButton('Choose a city: Lyon');
  await pressElement('radio', /Near me/);

  expect(await screen.findByText('Nearest salon · Centre')).toBeVisible();
});

it('names the radius that a sort by price covers', async () => {
  const { server } = await renderNearby();
  await pressButton('Sort salons: Nearest');
  server.replies['GET /salons/nearby'] = { ...buildNearbyPage(['Cheap']), radiusKm: 2 };

  await pressElement('radio', /Lowest price/);

  expect(await screen.findByText('Within 2 km')).toBeVisible();
});

it('offers Retry when the cities fail to load', async () => {
  const { server } = await renderNearby({
    permission: 'denied',
    replies: { 'GET /cities': TIMEOUT_REPLY },
  });
  await screen.findByRole('button', { name: 'Retry' });
  server.replies['GET /cities'] = CITIES;

  await pressButton('Retry');

  expect(await screen.findByText(/^Salon of Paris ·/)).toBeVisible();
});

it('keeps the list when the map is unavailable', async () => {
  await renderNearby();

  await fireEvent(await screen.findByTestId('map'), 'unavailable');

  expect(screen.getByText('Map unavailable')).toBeVisible();
  expect(await screen.findByText('Nearest salon · Centre')).toBeVisible();
});

it('opens the salon of a pressed marker', async () => {
  await renderNearby();
  await screen.findByText('350 m · Open until 20:00');

  await fireEvent(screen.getByTestId('map'), 'markerPress', 'branch-1');

  expect(getCurrentRoute()).toMatchObject({
    name: 'SalonDetail',
    params: { salonId: 'salon-1', branchId: 'branch-1' },
  });
});

it('opens the salon that a marker selects on the full map', async () => {
  await renderNearby({ nearestNames: ['First', 'Second'] });
  await pressButton('Open the full map');

  await fireEvent(await screen.findByTestId('map'), 'markerPress', 'branch-2');
  await pressButton(/Second · Centre/);

  expect(getCurrentRoute()).toMatchObject({ name: 'SalonDetail', params: { salonId: 'salon-2' } });
});

it('offers Retry when the full map is unavailable', async () => {
  await renderNearby();
  await pressButton('Open the full map');
  await fireEvent(await screen.findByTestId('map'), 'unavailable');

  await pressButton('Retry');

  expect(screen.getByTestId('map')).toBeVisible();
});
