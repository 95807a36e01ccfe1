import { screen, userEvent } from '@testing-library/react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { getCurrentRoute, pressButton, renderApp } from '../../support/renderApp';
import { enterPin } from '../../support/wallet';

const EMPTY_PREVIEW = {
  blockers: [],
  hasPin: true,
  balanceCents: 0,
  pendingOrderRefundCents: 0,
  withdrawalCents: 0,
  pendingWithdrawalCents: 0,
  emailRetentionDays: null,
  serviceCards: [],
  coupons: [],
};

function renderDeletion(previewFields = {}, deletionReply = null) {
  return renderApp({
    route: ['DeleteAccount'],
    replies: {
      'GET /me/deletion': { ...EMPTY_PREVIEW, ...previewFields },
      'POST /me/deletion': deletionReply,
    },
  });
}

async function deleteWithPin(buttonName = 'Delete my account') {
  await pressButton(buttonName);
  await enterPin('246810');
}

it('is disabled by a blocker, which opens its record', async () => {
  await renderDeletion({ blockers: [{ reason: 'open_bill', recordId: 'order-1' }] });
  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await pressButton(/Pay or decline your bill/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Pay', params: { orderId: 'order-1' } });
});

it('asks only for confirmation when the account has no PIN', async () => {
  await renderDeletion({ hasPin: false });

  await pressButton('Delete my account');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete my account' }).at(-1));

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});

it('sends the PIN and the amount that it showed', async () => {
  const amounts = { balanceCents: 1_000, pendingOrderRefundCents: 10_800, withdrawalCents: 11_800 };
  const { server } = await renderDeletion(amounts);

  await deleteWithPin('Request refund and delete');

  expect(server.getRequests('POST /me/deletion')[0].body).toEqual({
    pin: '246810',
    expectedAmountCents: 11_800,
  });
});

it('shows a pending withdrawal and that the address is kept', async () => {
  await renderDeletion({ pendingWithdrawalCents: 7_000, emailRetentionDays: 30 });

  expect(await screen.findByText('Already requested')).toBeVisible();
  expect(screen.getByText('We keep your email address for now')).toBeVisible();
  expect(screen.queryByText(/Name, email address/)).toBeNull();
});

it.each([
  [/amount has changed/, createErrorReply(409, 'amount_changed', 'The amount has changed.')],
  [/took too long/, TIMEOUT_REPLY],
])('shows the failure %s and stays signed in', async (expectedMessage, reply) => {
  const { secureStore } = await renderDeletion({}, reply);

  await deleteWithPin();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(secureStore.values.size).toBe(1);
});

it('confirms a deletion whose response was lost', async () => {
  const { server } = await renderDeletion({}, TIMEOUT_REPLY);
  await screen.findByText('Your details are erased');
  Object.assign(server.replies, {
    'GET /me/deletion': createErrorReply(401, 'unauthenticated'),
    'POST /auth/refresh': createErrorReply(
      401,
      'unauthenticated',
      'Your account has been deleted.',
    ),
  });

  await deleteWithPin();

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});
