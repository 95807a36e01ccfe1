import { act, screen } from '@testing-library/react-native';

import { TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { colourService, cutService, joinPreview, waitingTicket } from '../../support/queue';
import {
  fillField,
  getCurrentRoute,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';

function renderJoinConfirmation(replies = {}) {
  return renderApp({
    route: ['JoinQueue', { queueCode: 'ABCD2345' }],
    replies: {
      'GET /join/ABCD2345': joinPreview,
      'GET /tickets/ticket-1': waitingTicket,
      ...replies,
    },
  });
}

it('does not open after the user has left Scan', async () => {
  let resolvePreview;
  const preview = new Promise((resolve) => (resolvePreview = resolve));
  await renderApp({ route: ['Scan'], replies: { 'GET /join/ABCD2345': () => preview } });
  await fillField('Salon code', 'ABCD2345');
  await pressButton('Continue');

  await pressButton('Back');
  await act(async () => resolvePreview(joinPreview));

  expect(getCurrentRoute().name).toBe('Home');
});

it('warns when the chosen stylist’s window ends after closing', async () => {
  await renderJoinConfirmation();

  await pressElement('radio', /Maya/);

  expect(await screen.findByText(/The salon closes at 13:00/)).toBeOnTheScreen();
});

it('drops a chosen stylist who does not do an added service', async () => {
  const preview = { ...joinPreview, services: [cutService, colourService] };
  const { server } = await renderJoinConfirmation({ 'GET /join/ABCD2345': preview });
  await pressElement('checkbox', /Cut and blow-dry/);
  await pressElement('radio', /Maya/);

  await pressElement('checkbox', /Full colour/);
  await pressButton('Join queue');

  expect(screen.queryByText('Maya')).toBeNull();
  expect(server.getRequests('POST /tickets')[0].body).toMatchObject({
    serviceId: 'service-1',
    extraServiceIds: ['service-2'],
    preferredStaffId: null,
  });
});

it('adds an earlier companion to the price and the request', async () => {
  const { server } = await renderJoinConfirmation({
    'GET /me/salons/salon-1/companions': [{ displayName: 'Tom' }],
  });
  await pressButton(/Someone with me/);
  await pressElement('radio', 'Tom');
  await pressElement('radio', /Cut and blow-dry/);
  await pressButton('Add');

  await screen.findByText('€120.00 from your balance, otherwise €160.00');
  await pressButton('Join queue');

  const [request] = server.getRequests('POST /tickets');
  expect(request.body.companions).toEqual([{ displayName: 'Tom', serviceId: 'service-1' }]);
});

it('asks for notifications once the ticket is created', async () => {
  const { push } = await renderJoinConfirmation({ 'POST /tickets': waitingTicket });

  await pressButton('Join queue');

  await screen.findByTestId('ticket-number');
  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

it('retries a timed-out join with the same key', async () => {
  const { server } = await renderJoinConfirmation({ 'POST /tickets': TIMEOUT_REPLY });
  await pressButton('Join queue');
  await screen.findByText(/took too long/);

  server.replies['POST /tickets'] = waitingTicket;
  await pressButton('Join queue');

  await screen.findByTestId('ticket-number');
  const [first, second] = server.getRequests('POST /tickets');
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});
