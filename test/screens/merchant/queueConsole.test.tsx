import { act, screen, within } from '@testing-library/react-native';

import { createFakeVoiceRecorder } from '../../fakes/audio';
import { createErrorReply } from '../../fakes/FakeHttpServer';
import {
  buildQueue,
  buildQueueEntry,
  buildQueueStylist,
  colourService,
  cutService,
  joinPreview,
} from '../../support/queue';
import {
  advanceTime,
  fillField,
  getCurrentRoute,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';
import { stylistUser } from '../../support/users';

const QUEUE_ROUTE = 'GET /branches/branch-1/queue';
const TAP_GUARD_MS = 800;
const calledEntry = buildQueueEntry(1, {
  status: 'called',
  calledStaffId: 'staff-2',
  calledStaffName: 'Maya',
  heldUntil: '2027-01-11T11:00:30Z',
});

async function renderConsole(entries = [buildQueueEntry(1)], { stylists, ...options } = {}) {
  const replies = {
    'GET /salons/salon-1/branches': [
      { id: 'branch-1', name: 'Marais', active: true, photos: [], queueCode: 'ABCD2345' },
    ],
    'GET /join/ABCD2345': joinPreview,
    [QUEUE_ROUTE]: buildQueue(entries, stylists),
  };
  const app = await renderApp({ user: stylistUser, replies, ...options });
  await screen.findByText(/Customer 1/);
  await advanceTime(TAP_GUARD_MS);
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

it('shows a tile for each customer of a stylist and none for the front desk', async () => {
  const receptionist = buildQueueStylist({ id: 'staff-3', displayName: 'Noor', categories: [] });
  const secondEntry = { ...calledEntry, id: 'ticket-2', displayName: 'Tom', status: 'serving' };

  await renderConsole([calledEntry, secondEntry], {
    stylists: [buildQueueStylist(), receptionist],
  });

  const [firstTile, secondTile] = screen.getAllByLabelText('Maya');
  expect(within(firstTile).getByRole('button', { name: 'Serve' })).toBeOnTheScreen();
  expect(within(secondTile).getByRole('button', { name: 'Complete' })).toBeOnTheScreen();
  expect(screen.queryByText('Noor')).toBeNull();
});

it.each([
  [{ isFromPreviousDay: true }, 'Yesterday'],
  [{ isGuest: true }, 'No app'],
  [{ isGuest: true, holderNumber: 12 }, 'with 12'],
  [{ returnsAt: '2027-01-11T12:10:00+01:00' }, 'Back at 12:10'],
  [{ expectedCallAt: '2027-01-11T12:35:00+01:00' }, '12:35'],
])('marks a waiting row that has %j', async (fields, expectedText) => {
  await renderConsole([buildQueueEntry(1, fields)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('ignores Serve for TAP_GUARD_MS after a live update replaces its ticket', async () => {
  const app = await renderConsole([calledEntry]);
  const route = 'POST /queue/ticket-9/serve';
  await sendEntries(app, [{ ...calledEntry, id: 'ticket-9', number: 9 }]);
  await advanceTime(300);

  await pressButton('Serve');
  expect(app.server.getRequests(route)).toEqual([]);

  await advanceTime(TAP_GUARD_MS);
  await pressButton('Serve');
  expect(app.server.getRequests(route)).toHaveLength(1);
});

it('ignores Complete just after a live update replaces Serve with it', async () => {
  const app = await renderConsole([calledEntry]);
  await sendEntries(app, [{ ...calledEntry, status: 'serving' }]);

  await pressButton('Complete');

  expect(app.server.getRequests('POST /queue/ticket-1/complete')).toEqual([]);
});

it('ignores Call only on the rows that a live update has just moved', async () => {
  const app = await renderConsole([1, 2, 3].map((number) => buildQueueEntry(number)));
  await sendEntries(app, [buildQueueEntry(1), buildQueueEntry(3)]);

  await pressButton('Call number 3');
  expect(screen.queryByText('Who will take them?')).toBeNull();

  await pressButton('Call number 1');
  expect(screen.getByText('Who will take them?')).toBeOnTheScreen();
});

it('sends only the changed field of an edited ticket', async () => {
  const { server } = await renderConsole();
  server.replies['GET /salons/salon-1/services'] = [cutService, colourService];
  await pressButton(/Customer 1/);
  await pressButton('Edit ticket');

  await pressElement('checkbox', /Full colour/);
  await pressButton('Save');

  const [request] = server.getRequests('PATCH /queue/ticket-1');
  expect(request.body).toEqual({ serviceIds: ['service-1', 'service-2'] });
});

it.each([
  ['Name', 'Marie'],
  ['Phone (optional)', '06 39 98 01 42'],
])('queues the fourth member who matches the walk-in’s %s', async (label, search) => {
  const { server } = await renderConsole();
  const members = ['A', 'B', 'C', 'D'].map((id) => ({ userId: id, displayName: `Marie ${id}` }));
  server.replies['GET /salons/salon-1/members'] = ({ params }) => ({
    items: params.search === search ? members : [],
    nextCursor: null,
  });
  await pressButton('Walk-in');

  await fillField(label, search);
  await pressButton(/Marie D/);
  await pressElement('checkbox', /Cut and blow-dry/);
  await pressButton('Add to the queue');

  expect(server.getRequests('POST /branches/branch-1/walk-ins')[0].body.userId).toBe('D');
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
  await renderConsole([calledEntry]);
  await pressButton(/Customer 1/);
  expect(screen.getByRole('button', { name: /No-show in 0:/ })).toBeDisabled();

  await advanceTime(31_000);

  expect(screen.getByRole('button', { name: 'No-show' })).toBeEnabled();
});

it('offers Undo for a no-show whose socket event precedes its response', async () => {
  const app = await renderConsole([{ ...calledEntry, heldUntil: '2027-01-11T11:00:00Z' }]);
  const response = Promise.withResolvers();
  app.server.replies['POST /queue/ticket-1/no-show'] = () => response.promise;
  await pressButton(/Customer 1/);
  await pressButton('No-show');
  await sendEntries(app, []);
  response.resolve({ ...calledEntry, status: 'no_show' });

  await pressButton('Undo');

  const [request] = app.server.getRequests('POST /queue/ticket-1/requeue');
  expect(request.body).toEqual({ expectedStatus: 'no_show' });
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

it('opens the order when the socket removes the card before the response arrives', async () => {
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
