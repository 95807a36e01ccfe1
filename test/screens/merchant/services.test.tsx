import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { fillField, pressButton, renderApp } from '../../support/renderApp';
import { ownerUser } from '../../support/users';

const LIST_ROUTE = 'GET /salons/salon-1/services';
const CREATE_ROUTE = 'POST /salons/salon-1/services';

const services = Array.from({ length: 1_000 }, (_, index) => ({
  id: `service-${index}`,
  name: `Dégradé ${index}`,
  category: 'wash_cut_blowdry',
  priceCents: 8000,
  memberPriceCents: 6000,
  isFromPrice: false,
  staffPrices: [],
  durationMin: 45,
  active: true,
}));

function renderAsOwner(route, replies = {}) {
  return renderApp({ user: ownerUser, route, replies: { [LIST_ROUTE]: services, ...replies } });
}

async function submitService(price, memberPrice) {
  await fillField('Service name', 'Short cut');
  await fillField('Standard price', price);
  await fillField('Member price', memberPrice);
  await pressButton('Save');
}

it('reports only the ambiguity of the price "1,200"', async () => {
  await renderAsOwner(['ServiceForm', {}]);

  await submitService('1,200', '60');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could mean two amounts/);
});

it('sends prices in cents and keeps the input after a failed save', async () => {
  const { server } = await renderAsOwner(['ServiceForm', {}], { [CREATE_ROUTE]: TIMEOUT_REPLY });

  await submitService('80,50', '60.5');

  expect(await screen.findByText(/took too long/)).toBeVisible();
  expect(screen.getByLabelText('Standard price')).toHaveDisplayValue('80,50');
  expect(server.getRequests(CREATE_ROUTE)[0].body).toMatchObject({
    priceCents: 8050,
    memberPriceCents: 6050,
  });
});

it('retries a timed-out creation with the same idempotency key', async () => {
  const { server } = await renderAsOwner(['ServiceForm', {}], { [CREATE_ROUTE]: TIMEOUT_REPLY });
  await submitService('80', '60');
  await screen.findByText(/took too long/);

  await pressButton('Save');

  await waitFor(() => expect(server.getRequests(CREATE_ROUTE)).toHaveLength(2));
  const keys = server.getRequests(CREATE_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('reports the removal of a service that an earlier attempt has deleted', async () => {
  await renderAsOwner(['ServiceForm', { serviceId: 'service-0' }], {
    'DELETE /services/service-0': createErrorReply(404, 'not_found'),
  });
  await pressButton('Remove service');

  await userEvent.press(screen.getAllByRole('button', { name: 'Remove service' }).at(-1));

  expect(await screen.findByText('Dégradé 0 was removed')).toBeOnTheScreen();
});

it('mounts only the first rows of 1,000 services', async () => {
  await renderAsOwner(['Services']);

  expect((await screen.findAllByText(/^Dégradé/)).length).toBeLessThan(50);
});

it('finds a service regardless of case and accents', async () => {
  await renderAsOwner(['Services']);

  await fillField('Search services', 'degrade 999');

  expect(await screen.findByText('Dégradé 999')).toBeVisible();
});

it('sends only the changed field and the changed stylist', async () => {
  const staffPrices = ['staff-1', 'staff-2'].map((staffId) => ({
    staffId,
    priceCents: 9000,
    memberPriceCents: 7000,
  }));
  const { server } = await renderAsOwner(['ServiceForm', { serviceId: 'service-0' }], {
    [LIST_ROUTE]: [{ ...services[0], staffPrices }],
    'GET /salons/salon-1/staff': [
      { id: 'staff-1', displayName: 'Camille', active: true },
      { id: 'staff-2', displayName: 'Maya', active: true },
    ],
    'PATCH /services/service-0': services[0],
  });

  await fillField('Duration in minutes', '30');
  await pressButton(/Maya/);
  await pressButton('Use the service’s prices');
  await pressButton('Save');

  await screen.findByText('Service saved');
  expect(server.getRequests('PATCH /services/service-0')[0].body).toEqual({
    durationMin: 30,
    staffPrices: { 'staff-2': null },
  });
});

it('sends a changed tax rate in basis points, without the unchanged number', async () => {
  const settings = { taxNumber: 'FR40303265045', taxRateBasisPoints: 2000 };
  const { server } = await renderAsOwner(['TaxSettings'], {
    'GET /salons/salon-1/tax': settings,
    'PATCH /salons/salon-1/tax': settings,
  });

  await fillField('Tax included in your prices', '5,5');
  await pressButton('Save');

  await screen.findByText('Tax details saved');
  expect(server.getRequests('PATCH /salons/salon-1/tax')[0].body).toEqual({
    taxRateBasisPoints: 550,
  });
});
