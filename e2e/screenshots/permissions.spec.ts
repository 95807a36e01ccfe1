import { openTab, pressButton, pressRow } from '../support/actions';
import { createCustomer, createSalon, joinQueue } from '../support/api';
import { captureAfterText } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function denyPermission(page, name) {
  await page.evaluate(
    (key) => sessionStorage.setItem(key, 'denied'),
    `plait.dev.permission.${name}`,
  );
  await page.reload();
}

test('denied notifications', async ({ openApp }) => {
  const customer = await createCustomer();
  await joinQueue(await createSalon(), customer);
  const page = await openApp(customer);
  await denyPermission(page, 'notifications');

  await page.getByRole('button', { name: /^Ticket \d+ at/ }).click();
  await captureAfterText(page, 'Open Settings', 'permissions/notifications-denied-ticket');
  await pressButton(page, 'Back');
  await openTab(page, 'Me');
  await captureAfterText(page, /^Turned off for Plait/, 'permissions/notifications-denied-me');
});

test('denied microphone', async ({ openApp }) => {
  const page = await openApp((await createSalon()).owner);
  await denyPermission(page, 'microphone');

  await openTab(page, 'Me');
  await pressRow(page, 'Voice greeting');
  await pressButton(page, 'Record');
  await captureAfterText(page, /can’t use your microphone/, 'permissions/microphone-denied');
});
