import { act, screen } from '@testing-library/react-native';

import { createErrorReply } from '../../fakes/FakeHttpServer';
import { renderOrder } from '../../support/checkout';
import { openOrder, paidOrder } from '../../support/orders';
import { fillField, pressButton, pressElement } from '../../support/renderApp';

const REFUND_ROUTE = 'POST /orders/order-1/refund';

it('has no counter buttons on a card sale without canTakePayment', async () => {
  await renderOrder({ ...openOrder, kind: 'card_sale' }, { canTakePayment: false });

  await screen.findByText(/Only a cashier can take/);

  expect(screen.queryByRole('button', { name: 'Cash' })).toBeNull();
});

it('shows the server’s reason instead of Refund without canRefund', async () => {
  await renderOrder(paidOrder, { canRefund: false, refundRefusal: 'Only the owner can.' });

  await screen.findByText('Need a refund? Only the owner can.');

  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
});

it('keeps the reason when a refund is refused', async () => {
  await renderOrder(
    paidOrder,
    { canRefund: true },
    { [REFUND_ROUTE]: createErrorReply(409, 'refund_requires_operator', 'Ask Plait.') },
  );

  await pressButton('Refund');
  await pressElement('radio', 'Other');
  await fillField('Reason', 'Uneven fringe');
  await pressButton('Refund €60.00');

  expect(await screen.findByText('Ask Plait.')).toBeVisible();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Uneven fringe');
});

it('omits a line that a colleague refunds while the sheet is open', async () => {
  const [line] = paidOrder.lines;
  const otherLine = { ...line, id: 'line-2', refundableCents: 2400 };
  const { server, socketServer } = await renderOrder(
    { ...paidOrder, lines: [line, otherLine] },
    { canRefund: true },
  );
  await pressButton('Refund');
  await pressElement('radio', 'Wrong bill');

  const lines = [line, { ...otherLine, refundableCents: null }];
  await act(() => socketServer.sendState('order', 'order-1', { ...paidOrder, lines }));
  await pressButton('Refund €60.00');

  expect(server.getRequests(REFUND_ROUTE)[0].body).toMatchObject({
    lineIds: ['line-1'],
    expectedAmountCents: 6000,
  });
});
