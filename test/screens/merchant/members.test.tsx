import { act, screen } from '@testing-library/react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { paidOrder } from '../../support/orders';
import { advanceTime, fillField, pressButton, renderApp } from '../../support/renderApp';
import { stylistUser } from '../../support/users';

const CODE_ROUTE = 'POST /me/member-code';
const LINK_ROUTE = 'POST /salons/salon-1/guests/guest-1/link';

const member = {
  userId: 'user-1',
  displayName: 'Inès Morel',
  phoneSuffix: '0142',
  guestPhone: null,
  isGuest: false,
  isPossibleDuplicate: false,
  joinedAt: '2027-01-02T10:00:00Z',
  lastVisitAt: null,
  note: '',
  serviceCards: [],
  coupons: [],
  possibleDuplicates: [],
  correctableCardIds: [],
};

function buildCodeReply(shortCode) {
  return () => ({
    shortCode,
    renewsAt: new Date(Date.now() + 120_000).toISOString(),
    expiresAt: new Date(Date.now() + 180_000).toISOString(),
  });
}

async function renderMemberCode() {
  const app = await renderApp({
    route: ['MemberCode'],
    replies: { [CODE_ROUTE]: buildCodeReply('AAAA2222') },
  });
  await screen.findByText('AAAA 2222');
  app.server.replies[CODE_ROUTE] = buildCodeReply('BBBB3333');
  return app;
}

async function confirmLink(reply) {
  const app = await renderApp({
    user: stylistUser,
    route: ['LinkGuest', { guestId: 'guest-1', guestName: 'Odile' }],
    replies: { 'POST /salons/salon-1/members': member, [LINK_ROUTE]: reply },
  });
  await fillField('Member code', 'aaaa 2222');
  await pressButton('Continue');
  await pressButton('Link guest');
  return app;
}

it('renews the member code without a tap', async () => {
  await renderMemberCode();

  await advanceTime(120_000);

  expect(await screen.findByText('BBBB 3333')).toBeOnTheScreen();
});

it('hides a member code that expired offline, and replaces it after reconnecting', async () => {
  const { network } = await renderMemberCode();

  await act(() => network.setOnline(false));
  await advanceTime(181_000);
  expect(screen.getByText('Your code has expired')).toBeOnTheScreen();
  await act(() => network.setOnline(true));

  expect(await screen.findByText('BBBB 3333')).toBeOnTheScreen();
});

it('omits the duplicates filter while the salon has no members', async () => {
  await renderApp({
    user: stylistUser,
    route: ['MerchantTabs', { screen: 'Members' }],
    replies: { 'GET /salons/salon-1/members': { items: [], nextCursor: null } },
  });

  await screen.findByText('No members yet');
  expect(screen.queryByText('Possible duplicates')).toBeNull();
});

it('offers a stylist a new order but no card sale', async () => {
  await renderApp({
    user: stylistUser,
    route: ['MemberDetail', { userId: 'user-1' }],
    replies: { 'GET /salons/salon-1/members/user-1': member },
  });

  expect(await screen.findByRole('button', { name: 'New bill' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Issue a service card' })).toBeNull();
});

it('lists an order of another branch without a link to it', async () => {
  const otherBranchOrder = {
    ...paidOrder,
    id: 'order-2',
    branchId: 'branch-2',
    branchName: 'Bastille',
  };
  await renderApp({
    user: stylistUser,
    route: ['MemberDetail', { userId: 'user-1' }],
    replies: {
      'GET /salons/salon-1/members/user-1': member,
      'GET /salons/salon-1/branches': [
        { id: 'branch-1', name: 'Marais', active: true, photos: [] },
      ],
      'GET /salons/salon-1/orders': { items: [paidOrder, otherBranchOrder], nextCursor: null },
    },
  });

  await screen.findByRole('button', { name: /Cut.*Marais/s });

  expect(screen.getByText(/Bastille/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Bastille/ })).toBeNull();
});

it('shows why a guest could not be linked', async () => {
  await confirmLink(createErrorReply(409, 'both_queued', 'Both have a place in a queue.'));

  expect(await screen.findByText('Both have a place in a queue.')).toBeOnTheScreen();
});

it('repeats a timed-out link with the same idempotency key', async () => {
  const { server } = await confirmLink(TIMEOUT_REPLY);
  await screen.findByText(/took too long/);

  await pressButton('Link guest');

  const [first, second] = server.getRequests(LINK_ROUTE);
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});
