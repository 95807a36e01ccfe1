import { act, screen } from '@testing-library/react-native';

import { i18n } from '../../../src/i18n';
import { createFakeVoiceRecorder } from '../../fakes/audio';
import { createErrorReply } from '../../fakes/FakeHttpServer';
import { buildQueue, buildQueueEntry } from '../../support/queue';
import {
  advanceTime,
  getCurrentRoute,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';
import { stylistUser } from '../../support/users';

const QUEUE_ROUTE = 'GET /branches/branch-1/queue';
const calledEntry = buildQueueEntry(1, {
  status: 'called',
  calledStaffId: 'staff-2',
  calledStaffName: 'Maya',
  heldUntil: '2027-01-11T11:00:30Z',
});

async function renderConsole(entries = [buildQueueEntry(1)], options = {}) {
  const replies = {
    'GET /salons/salon-1/branches': [{ id: 'branch-1', name: 'Marais', active: true, photos: [] }],
    [QUEUE_ROUTE]: buildQueue(entries),
  };
  const app = await renderApp({ user: stylistUser, replies, ...options });
  await screen.findByText(/Customer 1/);
  return app;
}

async function sendEntries({ server, socketServer }, entries) {
  server.replies[QUEUE_ROUTE] = buildQueue(entries);
  await act(() => socketServer.sendState('queue', 'branch-1', buildQueue(entries)));
  await advanceTime(100);
}

async function startRecording(options) {
  const app = await renderConsole(undefined, options);
  await pressButton('Call number 1');
  await pressButton('Record');
  return app;
}

it('re-renders only the cards that a queue event changes', async () => {
  const entries = [1, 2, 3, 4].map((number) => buildQueueEntry(number, { isGuest: true }));
  const app = await renderConsole(entries);
  // Each render of a guest's card translates the guest's name.
  const translateSpy = jest.spyOn(i18n, 't');

  await sendEntries(app, entries.slice(1));

  const renderedNames = translateSpy.mock.calls
    .filter(([key]) => key === 'queueConsole.entry.guestName')
    .map(([, { name }]) => name);
  translateSpy.mockRestore();
  expect(renderedNames).toEqual(['Customer 2']);
});

it('plays a haptic for an arrival, but not for the first load or a call', async () => {
  const app = await renderConsole();
  await sendEntries(app, [calledEntry]);
  expect(app.haptics.playFeedback).not.toHaveBeenCalled();

  await sendEntries(app, [calledEntry, buildQueueEntry(2)]);

  expect(app.haptics.playFeedback).toHaveBeenCalledTimes(1);
});

it('is read-only while offline', async () => {
  const { network } = await renderConsole([calledEntry, buildQueueEntry(2)]);

  await act(() => network.setOnline(false));

  for (const name of ['Call number 2', 'Serve', 'Walk-in', 'Pause']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

it('polls for arrivals while the socket delivers nothing', async () => {
  const { server } = await renderConsole();
  server.replies[QUEUE_ROUTE] = buildQueue([buildQueueEntry(2)]);

  await advanceTime(11_000);

  expect(screen.getByText('Customer 2')).toBeOnTheScreen();
});

it('enables No-show when its countdown ends', async () => {
  const { server } = await renderConsole([calledEntry]);
  expect(screen.getByRole('button', { name: /No-show in 0:/ })).toBeDisabled();

  await advanceTime(31_000);
  await pressButton('No-show');
  await pressButton('Mark as no-show');

  expect(server.getRequests('POST /queue/ticket-1/no-show')).toHaveLength(1);
});

it('shows who called first when a colleague calls while the sheet is open', async () => {
  const app = await renderConsole();
  const message = 'Lou has already called number 1.';
  app.server.replies['POST /queue/ticket-1/call'] = createErrorReply(
    409,
    'ticket_already_called',
    message,
  );
  await pressButton('Call number 1');
  await pressElement('radio', /Maya/);

  await sendEntries(app, [calledEntry]);
  await pressButton('Call with Maya');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('replaces the actions sheet with the Call sheet', async () => {
  await renderConsole([calledEntry]);
  await pressButton(/Customer 1/);

  await pressButton('Call again');

  expect(screen.getByText('Call number 1 again')).toBeOnTheScreen();
  expect(screen.queryByText('View member', { includeHiddenElements: true })).toBeNull();
});

it('closes the Call sheet when its customer leaves the queue', async () => {
  const app = await renderConsole();
  await pressButton('Call number 1');

  await sendEntries(app, [buildQueueEntry(2)]);

  expect(screen.queryByText('Who will take them?')).toBeNull();
});

it('opens the bill when the socket removes the card before the response arrives', async () => {
  const app = await renderConsole([{ ...calledEntry, status: 'serving' }]);
  const response = Promise.withResolvers();
  app.server.replies['POST /queue/ticket-1/complete'] = () => response.promise;
  await pressButton('Complete');

  await sendEntries(app, []);
  response.resolve({});
  await advanceTime(100);

  expect(getCurrentRoute()).toMatchObject({
    name: 'NewOrder',
    params: {
      userId: 'customer-1',
      ticketId: 'ticket-1',
      serviceId: 'service-1',
      staffId: 'staff-2',
    },
  });
});

it('stops a recording after 15 seconds', async () => {
  const { voiceRecorder } = await startRecording();

  await advanceTime(14_000);
  expect(voiceRecorder.stopRecording).not.toHaveBeenCalled();
  await advanceTime(1_100);

  expect(screen.getByText('0:15')).toBeOnTheScreen();
  expect(voiceRecorder.stopRecording).toHaveBeenCalledTimes(1);
});

it('releases the microphone when the sheet closes during a recording', async () => {
  const { voiceRecorder } = await startRecording();

  await pressButton('Close');
  await advanceTime(200);

  expect(voiceRecorder.stopRecording).toHaveBeenCalledTimes(1);
});

it('links to Settings when the microphone is denied', async () => {
  const voiceRecorder = createFakeVoiceRecorder({ permission: 'denied' });
  const { openSettings } = await startRecording({ voiceRecorder });

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalled();
  expect(voiceRecorder.startRecording).not.toHaveBeenCalled();
});
