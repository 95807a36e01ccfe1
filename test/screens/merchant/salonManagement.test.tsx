import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { createFakeLocation } from '../../fakes/location';
import {
  fillField,
  getCurrentRoute,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { ownerUser, stylistUser } from '../../support/users';

const BRANCHES_ROUTE = 'GET /salons/salon-1/branches';

const marais = {
  id: 'branch-1',
  name: 'Marais',
  address: '18 Rue des Tresses',
  city: 'Paris',
  lat: 48.8589,
  lng: 2.3622,
  timeZone: 'Europe/Paris',
  avgServiceMin: 30,
  maxWaitingCount: 50,
  hours: [],
  closedDates: ['2026-12-25', '2027-05-01'],
  phone: null,
  photos: [],
  queueCode: 'ABCD2345',
  active: true,
};
const bastille = { ...marais, id: 'branch-2', name: 'Bastille' };

function renderAsOwner(route, { replies, ...options } = {}) {
  return renderApp({
    user: ownerUser,
    route,
    replies: { [BRANCHES_ROUTE]: [marais, bastille], ...replies },
    ...options,
  });
}

it('opens the dashboard when the salon was created but the response was lost', async () => {
  const { server } = await renderApp({ route: ['SalonSetup', { mode: 'create' }] });
  await fillField('Salon name', 'Atelier Lune');
  Object.assign(server.replies, { 'POST /salons': TIMEOUT_REPLY, 'GET /me': ownerUser });

  await pressButton('Create salon');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Dashboard'));
});

it('shows no error for an invitation that an earlier request accepted', async () => {
  const invitation = {
    id: 'invitation-1',
    salonId: 'salon-1',
    salonName: 'Atelier Lune',
    title: 'Stylist',
    expiresAt: '2027-01-18T10:00:00Z',
  };
  const { server } = await renderApp({
    route: ['SalonSetup', { mode: 'join' }],
    replies: {
      'GET /me/invitations': [invitation],
      'POST /invitations/invitation-1/accept': createErrorReply(404, 'not_found', 'Not found'),
    },
  });
  await screen.findByText('Atelier Lune');
  server.replies['GET /me'] = stylistUser;

  await pressButton('Join the team at Atelier Lune');

  await waitFor(() => expect(getCurrentRoute().name).toBe('QueueConsole'));
  expect(screen.queryByText('Not found')).toBeNull();
});

it('marks an invitation whose email was refused', async () => {
  const invitation = { id: 'invitation-1', email: 'lou@example.com', title: 'Stylist' };
  await renderAsOwner(['Staff'], {
    replies: {
      'GET /salons/salon-1/staff': [],
      'GET /salons/salon-1/invitations': [{ ...invitation, hasDeliveryFailed: true }],
    },
  });

  expect(await screen.findByText('Email not sent')).toBeVisible();
});

it('asks before discarding changed opening hours', async () => {
  await renderAsOwner(['BranchForm', { branchId: 'branch-1' }], {
    replies: {
      [BRANCHES_ROUTE]: [
        { ...marais, hours: [{ weekday: 1, opensAt: '09:00', closesAt: '19:00' }] },
      ],
    },
  });
  await pressButton(/^Monday/);
  await pressButton('Copy to all days');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it('sends only the changed fields of a branch', async () => {
  const route = 'PATCH /branches/branch-1';
  const { server } = await renderAsOwner(['BranchForm', { branchId: 'branch-1' }], {
    replies: { [route]: marais },
  });
  await fillField('Average visit in minutes', '45');

  await pressButton('Save');

  await screen.findByText('Branch saved');
  expect(server.getRequests(route)[0].body).toEqual({ avgServiceMin: 45 });
});

it('drops past closed dates when the list changes', async () => {
  const route = 'PATCH /branches/branch-1';
  const { server } = await renderAsOwner(['BranchForm', { branchId: 'branch-1' }], {
    replies: { [route]: marais },
  });
  await pressButton(/^Remove .*May/);

  await pressButton('Save');

  await screen.findByText('Branch saved');
  expect(server.getRequests(route)[0].body).toEqual({ closedDates: [] });
});

it('opens a branch form on cached data while offline', async () => {
  const { network } = await renderAsOwner(['Branches']);
  await screen.findByText('Bastille');
  await act(() => network.setOnline(false));

  await pressButton(/Bastille/);

  expect(await screen.findByLabelText('Branch name')).toHaveDisplayValue('Bastille');
});

it('names what each required field of a branch needs', async () => {
  await renderAsOwner(['BranchForm', {}]);

  await pressButton('Save');

  expect(await screen.findByText('Enter the branch’s address.')).toBeVisible();
  expect(screen.getByText('Enter the latitude.')).toBeVisible();
});

it('shows overlapping_hours on the branch form', async () => {
  const message = 'Monday 09:00 to 13:00 overlaps Monday 12:00 to 19:00.';
  await renderAsOwner(['BranchForm', { branchId: 'branch-1' }], {
    replies: { 'PATCH /branches/branch-1': createErrorReply(422, 'overlapping_hours', message) },
  });

  await pressButton('Save');

  expect(await screen.findByText(message)).toBeVisible();
});

it('shows the server’s refusal of the time zone', async () => {
  const fieldErrors = { timeZone: 'Choose a time zone from the list.' };
  await renderAsOwner(['BranchForm', { branchId: 'branch-1' }], {
    replies: {
      'PATCH /branches/branch-1': createErrorReply(422, 'invalid_input', 'Invalid', {
        fieldErrors,
      }),
    },
  });

  await pressButton('Save');

  expect(await screen.findByText(fieldErrors.timeZone)).toBeVisible();
});

it('fills both coordinates from a pasted pair', async () => {
  await renderAsOwner(['BranchForm', {}]);
  await pressButton(/No position yet/);

  await fillField('Latitude', '51.50720° N, 0.12760° W');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('51.5072');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-0.1276');
});

it.each([
  ['denied', /can’t use your location/],
  ['unavailable', /couldn’t find your location/],
])('asks for typed coordinates when the location is %s', async (status, expectedMessage) => {
  const location = { ...createFakeLocation(), getPosition: async () => ({ status }) };
  await renderAsOwner(['BranchForm', {}], { location });

  await pressButton('Use my location');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it('shows why a photo was refused', async () => {
  await renderAsOwner(['BranchPhotos', { branchId: 'branch-1' }], {
    photoPicker: { pickPhoto: async () => ({ uploadPart: 'content' }) },
    replies: {
      'POST /branches/branch-1/photos': createErrorReply(
        422,
        'unsupported_photo',
        'Unreadable photo',
      ),
    },
  });

  await pressButton('Add photo');

  expect(await screen.findByText('Unreadable photo')).toBeOnTheScreen();
});

it('switches to All branches when the remembered one is deactivated', async () => {
  const app = await renderAsOwner();
  await pressButton(/^Switch branch/);
  await pressElement('radio', /Bastille/);
  await screen.findByRole('button', { name: 'Switch branch: Atelier Lune, Bastille' });
  app.server.replies[BRANCHES_ROUTE] = [marais, { ...bastille, active: false }];

  await restartApp(app);

  expect(
    await screen.findByRole('button', { name: 'Switch branch: Atelier Lune, All branches' }),
  ).toBeVisible();
});

it('shows the unassigned state to a stylist with no branch', async () => {
  await renderApp({ user: stylistUser, replies: { [BRANCHES_ROUTE]: [] } });

  expect(await screen.findByText('Ask the salon’s owner to add you to one.')).toBeVisible();
});

it('shows a stylist the queue code offline, without the option to replace it', async () => {
  const { network } = await renderApp({
    user: stylistUser,
    replies: { [BRANCHES_ROUTE]: [marais] },
  });
  await screen.findByText('Marais');
  await act(() => network.setOnline(false));

  await pressButton('Queue code');

  expect(await screen.findByText('ABCD 2345')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Replace code' })).toBeNull();
});
