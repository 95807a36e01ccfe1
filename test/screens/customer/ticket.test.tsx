import { act, screen } from '@testing-library/react-native';

import { createErrorReply } from '../../fakes/FakeHttpServer';
import { createFakePush } from '../../fakes/push';
import { calledTicket, waitingTicket } from '../../support/queue';
import {
  advanceTime,
  getCurrentRoute,
  navigateTo,
  pressButton,
  renderApp,
  restartApp,
} from '../../support/renderApp';
import { customerUser, stylistUser } from '../../support/users';
import { customerSummary } from '../../support/wallet';

const TICKET_ROUTE = ['Ticket', { ticketId: 'ticket-1' }];
const SPOKEN_CALL = 'Number 12, Maya is ready for you.';
const ticketWithClip = { ...calledTicket, audioUrl: '/voice-clips/1.m4a', audioDurationMs: 6_000 };

async function renderTicket(ticket = waitingTicket, options = {}) {
  const replies = { 'GET /tickets/ticket-1': ticket };
  const app = await renderApp({ route: TICKET_ROUTE, replies, ...options });
  await screen.findByTestId('ticket-number');
  return app;
}

async function sendTicket({ server, socketServer }, ticket) {
  server.replies['GET /tickets/ticket-1'] = ticket;
  await act(() => socketServer.sendState('ticket', ticket.id, ticket));
  await advanceTime(100);
}

describe('ticket', () => {
  it('explains a window that differs from the estimated wait', async () => {
    await renderTicket({ ...waitingTicket, ahead: 0, callWindowReason: 'all_stylists_busy' });

    expect(screen.getByText('12:15–12:30')).toBeOnTheScreen();
    expect(
      screen.getByText('Nobody is ahead of you. Every stylist is with a customer.'),
    ).toBeOnTheScreen();
  });

  it.each([
    [{ etaMin: 20 }, 'Estimated wait 20 min'],
    [{ participating: true }, '€60.00 from your balance, otherwise €80.00'],
    [{ participating: false }, '€80.00'],
    [{ callWindowStart: null, noWindowReason: 'salon_closed' }, 'The salon has closed'],
    [
      { callWindowStart: null, noWindowReason: 'preferred_stylist_off_shift' },
      /Théo isn’t on shift/,
    ],
    [{ status: 'no_show' }, 'You missed your turn'],
    [{ status: 'cancelled', isExpired: true }, 'This ticket closed at the end of the day.'],
  ])('describes %j', async (fields, expectedText) => {
    await renderTicket({ ...waitingTicket, ...fields });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['cancelled', 'no_show'])('omits the price of a %s ticket', async (status) => {
    await renderTicket({ ...waitingTicket, participating: true, status });

    expect(screen.queryByText(/from your balance/)).not.toBeOnTheScreen();
  });

  it('shows Reconnecting only after the socket has closed', async () => {
    const { socketServer } = await renderTicket();
    expect(screen.queryByText('Reconnecting')).toBeNull();

    await act(() => socketServer.closeConnection());

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });

  it('shows the call within 10 seconds when the socket delivers nothing', async () => {
    const { server } = await renderTicket();
    server.replies['GET /tickets/ticket-1'] = calledTicket;

    await advanceTime(10_100);

    expect(screen.getByText('It’s your turn')).toBeOnTheScreen();
  });

  it('keeps the screen awake until service starts when notifications are denied', async () => {
    const app = await renderTicket(waitingTicket, {
      push: createFakePush({ permission: 'denied' }),
    });
    await screen.findByText(/keep this screen open/);
    const releaseLock = app.keepAwake.acquireLock.mock.results[0].value;
    expect(releaseLock).not.toHaveBeenCalled();

    await sendTicket(app, { ...calledTicket, status: 'serving' });

    expect(releaseLock).toHaveBeenCalled();
  });
});

describe('voice reminder', () => {
  it('speaks the called stylist’s name and vibrates when there is no clip', async () => {
    const app = await renderTicket();

    await sendTicket(app, calledTicket);

    expect(app.speech.speakText.mock.calls).toEqual([[SPOKEN_CALL]]);
    expect(app.haptics.playVibration).toHaveBeenCalled();
  });

  it('shows the text and speaks when the clip fails to play', async () => {
    const app = await renderTicket();
    app.audioPlayer.playAudio.mockRejectedValue(new Error('Response code: 404'));

    await sendTicket(app, ticketWithClip);

    expect(screen.getByText('Maya is ready for you')).toBeOnTheScreen();
    expect(app.speech.speakText).toHaveBeenCalledWith(SPOKEN_CALL);
  });

  it('refreshes an expired access token before playing the clip', async () => {
    const app = await renderTicket();
    Object.assign(app.server.replies, {
      'GET /me': ({ headers }) =>
        headers.Authorization === 'Bearer access-2'
          ? customerUser
          : createErrorReply(401, 'unauthenticated'),
      'POST /auth/refresh': { accessToken: 'access-2', refreshToken: 'refresh-2' },
    });

    await sendTicket(app, ticketWithClip);

    expect(app.audioPlayer.playAudio).toHaveBeenCalledWith({
      uri: 'https://api.example.com/voice-clips/1.m4a',
      headers: { Authorization: 'Bearer access-2' },
    });
    expect(app.speech.speakText).not.toHaveBeenCalled();
  });

  it('does not play again after a reconnect or a restart', async () => {
    const app = await renderTicket(calledTicket);

    await act(() => app.socketServer.closeConnection());
    await advanceTime(2_000);
    await sendTicket(app, calledTicket);
    await restartApp(app);
    await navigateTo(...TICKET_ROUTE);
    await screen.findByText('It’s your turn');

    expect(app.speech.speakText).toHaveBeenCalledTimes(1);
  });

  it('plays again for a new call', async () => {
    const app = await renderTicket(calledTicket);

    await sendTicket(app, { ...calledTicket, reminderId: 'reminder-2' });

    expect(app.speech.speakText).toHaveBeenCalledTimes(2);
  });

  it('plays again on request', async () => {
    const { speech } = await renderTicket(calledTicket);

    await pressButton('Play again');

    expect(speech.speakText).toHaveBeenCalledTimes(2);
  });
});

describe('a call on another screen', () => {
  async function receiveCallOnMeTab() {
    const summary = { ...customerSummary, activeTicket: calledTicket };
    const app = await renderApp({
      route: ['CustomerTabs', { screen: 'Me' }],
      replies: { 'GET /me/summary': customerSummary, 'GET /tickets/ticket-1': calledTicket },
    });
    await advanceTime(100);
    app.server.replies['GET /me/summary'] = summary;
    await act(() => app.socketServer.sendState('summary', customerUser.id, summary));
    await screen.findByText('It’s your turn');
    return app;
  }

  it('opens the ticket and plays the reminder', async () => {
    const { speech } = await receiveCallOnMeTab();

    expect(speech.speakText.mock.calls).toEqual([[SPOKEN_CALL]]);
  });

  it('does not open the ticket again after a restart', async () => {
    await restartApp(await receiveCallOnMeTab());
    await advanceTime(1_000);

    expect(getCurrentRoute().name).toBe('Home');
  });
});

it.each([
  ['a stylist in the salon view', stylistUser, { activeTicket: calledTicket }],
  ['the holder of a companion’s ticket', customerUser, { otherTickets: [calledTicket] }],
])('plays the call for %s', async (_description, user, tickets) => {
  const summary = { ...customerSummary, ...tickets };
  const replies = { 'GET /me/summary': summary, 'GET /tickets/ticket-1': calledTicket };

  const { speech } = await renderApp({ user, replies });

  await screen.findByText('It’s your turn');
  expect(speech.speakText.mock.calls).toEqual([[SPOKEN_CALL]]);
});

describe('Home', () => {
  it('keeps the latest count after an offline restart', async () => {
    const ticket = { ...waitingTicket, ahead: 6 };
    const summary = { ...customerSummary, activeTicket: ticket };
    const app = await renderApp({
      replies: { 'GET /me/summary': summary, 'GET /tickets/ticket-1': ticket },
    });
    await screen.findByText('6 ahead · 12:15–12:30');
    await advanceTime(100);
    await sendTicket(app, { ...ticket, ahead: 4 });

    await act(() => app.network.setOnline(false));
    await restartApp(app);

    expect(await screen.findByText('4 ahead · 12:15–12:30')).toBeOnTheScreen();
  });

  it('shows the reason for a removal, which can be dismissed', async () => {
    const ticket = { ...waitingTicket, status: 'cancelled', removalReason: 'Power cut' };
    const summary = { ...customerSummary, otherTickets: [ticket] };
    const { server } = await renderApp({ replies: { 'GET /me/summary': summary } });
    await screen.findByText('Atelier Lune removed this ticket: “Power cut”');

    await pressButton('Dismiss');

    expect(server.getRequests('POST /tickets/ticket-1/dismiss')).toHaveLength(1);
  });
});
