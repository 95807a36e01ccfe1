import { openOrder } from './orders';
import { renderApp } from './renderApp';
import { stylistUser } from './users';

export const DRAFT_ROUTE = 'GET /branches/branch-1/order-draft';
export const QUOTE_ROUTE = 'POST /order-quotes';
export const SEND_LABEL = 'Send bill · €60.00';

export const branch = {
  id: 'branch-1',
  name: 'Marais',
  timeZone: 'Europe/Paris',
  active: true,
  photos: [],
};
export const cut = {
  ...openOrder.lines[0],
  id: 'service-1',
  name: 'Cut',
  durationMin: 45,
  staffPrices: [],
  active: true,
};
export const ticket = { id: 'ticket-1', number: 1, userId: 'user-1', customerName: 'Inès Morel' };
export const cutLineRequest = {
  serviceId: cut.id,
  staffId: 'staff-2',
  ticketId: ticket.id,
  priceCents: null,
  priceReason: null,
};
export const draft = {
  existingOrderId: null,
  userId: 'user-1',
  customerName: 'Inès Morel',
  isGuest: false,
  canChangePrices: true,
  canTakePayment: true,
  tickets: [ticket],
  visitNotes: [],
  lines: [{ ...cutLineRequest, name: 'Cut', category: cut.category, staffName: 'Maya' }],
};
export const quote = {
  lines: [{ listedPriceCents: 8000, priceCents: 8000, memberPriceCents: 6000 }],
  totalCents: 6000,
  standardTotalCents: 8000,
  options: [],
};
const staff = { branchIds: [branch.id], categories: [cut.category], active: true };
export const checkoutReplies = {
  'GET /salons/salon-1/branches': [branch],
  'GET /salons/salon-1/services': [cut],
  'GET /salons/salon-1/staff': [
    { ...staff, id: 'staff-2', displayName: 'Maya' },
    { ...staff, id: 'staff-3', displayName: 'Noé', categories: [] },
  ],
  'GET /salons/salon-1/products': [{ name: 'Repair shampoo', priceCents: 2400 }],
  [DRAFT_ROUTE]: draft,
  [QUOTE_ROUTE]: quote,
  'POST /orders': openOrder,
  'GET /orders/order-1': openOrder,
  'GET /orders/order-1/visit-notes': { notes: [], editableVisitors: [] },
};

export function renderNewOrder(replies = {}) {
  return renderApp({
    user: stylistUser,
    route: ['NewOrder', { userId: 'user-1' }],
    replies: { ...checkoutReplies, ...replies },
  });
}

export function renderOrder(order, permissions, replies = {}) {
  return renderApp({
    user: stylistUser,
    route: ['OrderDetail', { orderId: 'order-1' }],
    replies: {
      ...checkoutReplies,
      'GET /orders/order-1': order,
      'GET /orders/order-1/permissions': permissions,
      ...replies,
    },
  });
}
