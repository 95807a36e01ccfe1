import { pressButton } from './renderApp';

export const customerSummary = {
  balanceCents: 34_000,
  hasPin: true,
  pinLockedUntil: null,
  activeTicket: null,
  otherTickets: [],
  openOrders: [],
  pendingTopup: null,
};

export const succeededTopup = {
  id: 'topup-1',
  type: 'topup',
  status: 'succeeded',
  amountCents: 10_000,
  balanceAfterCents: 44_000,
  postedAt: '2027-01-11T11:00:00Z',
  expiresAt: '2027-01-11T11:30:00Z',
  orderId: null,
  salonName: null,
  code: null,
};

export const walletReplies = {
  'GET /me/summary': customerSummary,
  'GET /wallet/overview': {
    savedCents: 18_600,
    pendingRefundCents: 0,
    firstEntryAt: '2026-11-20T10:00:00Z',
    limitedUntil: null,
  },
  'GET /wallet/transactions': { items: [succeededTopup], nextCursor: null },
};

export async function enterPin(pin) {
  for (const digit of pin) await pressButton(digit);
}
