import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from '../support/actions';
import { callApi, createSalon, LONG_DISPLAY_NAME } from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  addWalkIn,
  createBusySalon,
  createQueuedCustomer,
  openConsole,
  sendTicketAction,
  startShift,
} from '../support/queue';

test('queue console', async ({ openApp }) => {
  const { salon, maya, colour } = await createBusySalon();
  await createQueuedCustomer(salon, 'Inès Morel', {
    extraServiceIds: [colour.id],
    companions: [{ displayName: 'Tom', serviceId: salon.service.id }],
  });
  await addWalkIn(salon, 'Odile', { phone: '06 12 34 56 78' });
  const { customer, ticket } = await createQueuedCustomer(salon, LONG_DISPLAY_NAME);
  await callApi(customer, `POST /tickets/${ticket.id}/postpone`);
  await sendTicketAction(salon, await addWalkIn(salon, 'Paul'), 'remove', {
    reason: 'At your request',
  });
  await startShift(salon, maya);
  await callApi(maya, `PUT /branches/${salon.branch.id}/breaks/${maya.staffId}`, { breakMin: 15 });
  const page = await openConsole(openApp, maya);
  await captureScreen(page, 'console/queue');

  await pressButton(page, 'Call number 3');
  await pressButton(page, 'Call');
  await captureAfterText(page, /Choose who/, 'console/call-invalid');
  await selectOption(page, 'Maya');
  await captureScreen(page, 'console/call');
  await pressButton(page, 'Call with Maya');
  await captureAfterText(page, 'Undo', 'console/undo');

  await pressRow(page, '4 Inès Morel');
  await pressButton(page, 'Edit ticket');
  await captureAfterText(page, 'Full colour', 'console/edit');
  await pressButton(page, 'Close');

  await pressRow(page, '4 Inès Morel');
  await pressButton(page, 'Seat now');
  await captureScreen(page, 'console/seat');
  await pressButton(page, 'Close');

  await pressRow(page, 'Finished today');
  await findText(page, 'Paul').scrollIntoViewIfNeeded();
  await captureScreen(page, 'console/finished');

  await pressRow(page, 'Camille Called 2');
  await pressRow(page, 'Camille’s break');
  await captureScreen(page, 'console/break');
  await pressButton(page, 'Close');

  await pressRow(page, 'Camille Called 2');
  await captureAfterText(page, 'Sensitive to ammonia.', 'console/entry-actions');
  await pressButton(page, 'Remove from the queue');
  await pressButton(page, 'Remove ticket');
  await captureAfterText(page, 'Choose a reason, or type your own.', 'console/remove-invalid');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Clear the queue');
  await captureAfterText(page, 'Clear the queue?', 'console/clear');
  await pressButton(page, 'Cancel');

  await pressButton(page, '3 on shift');
  await captureAfterText(page, 'Who is on shift?', 'console/shifts');
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await captureAfterText(page, /read-only/, 'console/offline');
  await page.context().setOffline(false);

  await pressButton(page, 'Walk-in');
  await pressButton(page, 'Add to the queue');
  await captureAfterText(page, 'Enter their name.', 'console/walk-in-invalid');
  await fillField(page, 'Name', 'Odi');
  await captureAfterText(page, 'Been here before?', 'console/walk-in');
});

test('empty console and greeting', async ({ openApp }) => {
  const page = await openConsole(openApp, (await createSalon()).owner);
  await pressButton(page, 'Pause');
  await captureAfterText(page, 'Resume', 'console/empty-paused');

  await openTab(page, 'Me');
  await pressRow(page, 'Voice greeting');
  await captureAfterText(page, 'No greeting yet', 'console/greeting-empty');
  await pressButton(page, 'Record');
  await captureAfterText(page, 'Recording…', 'console/greeting-recording');
  // The recording stops by itself after 15 seconds.
  await captureAfterText(page, 'Your recording', 'console/greeting-unsaved');
  await pressButton(page, 'Save greeting');
  await captureAfterText(page, 'Your greeting', 'console/greeting-saved');
});

test('loading, failure and an overdue call', async ({ openApp }) => {
  const { salon, maya } = await createBusySalon();
  const queuePath = `/branches/${salon.branch.id}/queue`;
  const queue = await callApi(maya, `GET ${queuePath}`);
  for (const entry of queue.entries) entry.heldUntil &&= entry.statusChangedAt;
  const page = await openApp(salon.owner);
  // The socket would deliver the real queue.
  await page.routeWebSocket('**/ws', () => {});
  await page.reload();

  const failure = Promise.withResolvers();
  await page.route(`**${queuePath}`, (route) => failure.promise.then(() => route.abort()));
  await openTab(page, 'Queue');
  await captureScreen(page, 'console/loading');
  failure.resolve();
  await captureAfterText(page, 'Retry', 'console/failed');

  await page.route(`**${queuePath}`, (route) => route.fulfill({ json: queue }));
  await page.reload();
  await openTab(page, 'Queue');
  await pressRow(page, 'Camille Called 2');
  await captureScreen(page, 'console/no-show');
});
