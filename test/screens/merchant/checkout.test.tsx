import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorReply } from '../../fakes/FakeHttpServer';
import { branch, checkoutReplies, draft, ticket } from '../../support/checkout';
import { openOrder } from '../../support/orders';
import { buildQueue, buildQueueEntry } from '../../support/queue';
import { fillField, getCurrentRoute, pressButton, renderApp } from '../../support/renderApp';
import { ownerUser, stylistUser } from '../../support/users';

const UNBILLED_TICKETS_ROUTE = 'GET /branches/branch-1/unbilled-tickets';

async function typeCheckoutCode(topupReply) {
  await renderApp({
    user: ownerUser,
    route: ['ScanMember', { destination: 'NewOrder' }],
    replies: {
      ...checkoutReplies,
      'POST /salons/salon-1/members': createErrorReply(409, 'invalid_member_code'),
      'POST /branches/branch-1/topups/preview': topupReply,
    },
  });
  await fillField('Member or top-up code', 'ABCD2345');
  await pressButton('Continue');
}

it('lists a completed ticket on Checkout as soon as the queue changes', async () => {
  const { server, socketServer } = await renderApp({
    user: stylistUser,
    route: ['MerchantTabs', { screen: 'Checkout' }],
    replies: {
      'GET /salons/salon-1/branches': [branch],
      'GET /branches/branch-1/queue': buildQueue([buildQueueEntry(1)]),
      'GET /salons/salon-1/orders': { items: [openOrder], nextCursor: null },
      [UNBILLED_TICKETS_ROUTE]: [],
    },
  });
  await screen.findByText('Unpaid bills');
  server.replies[UNBILLED_TICKETS_ROUTE] = [{ ...ticket, lines: draft.lines }];

  await act(() => socketServer.sendState('queue', 'branch-1', buildQueue([])));

  expect(await screen.findByText('Ready to bill · 1')).toBeVisible();
});

it('opens the top-up confirmation for a typed top-up code', async () => {
  await typeCheckoutCode({ customerName: 'Inès Morel', amountCents: 5000 });

  await waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({ name: 'CounterTopup', params: { code: 'ABCD2345' } }),
  );
});

it('names both kinds of code when a typed one is neither', async () => {
  await typeCheckoutCode(createErrorReply(404, 'topup_code_not_found'));

  expect(await screen.findByText(/isn’t a current member or top-up code/)).toBeVisible();
});
