import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
  signInByEmail,
} from './support/actions';
import { createAccount, createSalon, createService, createStylist } from './support/api';
import { writeCameraFrame } from './support/camera';
import { expect, test } from './support/fixtures';
import {
  callTicket,
  createQueuedCustomer,
  openConsole,
  openTicket,
  recordClip,
  submitQueueCode,
} from './support/queue';

async function openJoinConfirmation(openApp, customer, salon) {
  const page = await openApp(customer);
  await pressButton(page, 'Scan to queue');
  await submitQueueCode(page, salon.branch.queueCode.toLowerCase());
  return page;
}

/** Queues one customer, and opens their ticket and the owner's console. */
async function openBothSides(openApp, salon) {
  const { customer } = await createQueuedCustomer(salon);
  return {
    customerPage: await openTicket(openApp, customer),
    staffPage: await openConsole(openApp, salon.owner),
  };
}

test('acceptance check 5: a customer who scans behind two tickets gets number 3 with 2 ahead', async ({
  openApp,
}) => {
  const salon = await createSalon();
  const staffPage = await openConsole(openApp, salon.owner);
  await pressButton(staffPage, 'Show the code');
  const cameraFramePath = await writeCameraFrame(staffPage.getByRole('img', { name: /QR code/ }));
  await createQueuedCustomer(salon, 'Hugo Petit');
  await createQueuedCustomer(salon, 'Sami Haddad');
  const page = await openApp(await createAccount('Inès Morel'), { cameraFramePath });

  await pressButton(page, 'Scan to queue');
  await pressButton(page, 'Join queue');

  await expect(page.getByTestId('ticket-number')).toHaveText('3');
  await expect(page.getByLabel('Ahead of you: 2')).toBeVisible();
});

test('acceptance check 6: completing the earlier ticket shows 0 ahead within 3 seconds', async ({
  openApp,
}) => {
  const salon = await createSalon();
  await callTicket(salon, (await createQueuedCustomer(salon, 'Hugo Petit')).ticket);
  const { customerPage, staffPage } = await openBothSides(openApp, salon);
  await expect(customerPage.getByLabel('Ahead of you: 1')).toBeVisible();

  await pressRow(staffPage, 'Camille Called 1');
  await pressButton(staffPage, 'Complete');

  await expect(customerPage.getByLabel('Ahead of you: 0')).toBeVisible({ timeout: 3_000 });
});

test('acceptance check 7: Call needs a colleague, whose name the customer then sees', async ({
  openApp,
}) => {
  const salon = await createSalon();
  await createStylist(salon);
  const { customerPage, staffPage } = await openBothSides(openApp, salon);

  await pressButton(staffPage, 'Call number 1');
  await pressButton(staffPage, 'Call');
  await expect(findText(staffPage, 'Choose who will take them first.')).toBeVisible();
  await expect(findText(customerPage, 'Your number')).toBeVisible();

  await selectOption(staffPage, 'Maya');
  await pressButton(staffPage, 'Call with Maya');
  await expect(customerPage.getByLabel('Step 2 of 4: Called')).toBeVisible();
  await expect(findText(customerPage, 'Maya is ready for you')).toBeVisible();
});

test('a waiting member has an order after 6 staff taps', async ({ openApp }) => {
  const { customerPage, staffPage } = await openBothSides(openApp, await createSalon());

  await pressButton(staffPage, 'Call number 1');
  await selectOption(staffPage, 'Camille');
  await pressButton(staffPage, 'Call with Camille');
  await pressButton(staffPage, 'Serve');
  await pressButton(staffPage, 'Complete');
  await pressButton(staffPage, 'Send bill · €60.00');

  await expect(findText(customerPage, 'All done')).toBeVisible();
  await expect(customerPage.getByRole('button', { name: /€60\.00.*Pay/ })).toBeVisible();
});

test('a customer who was offline during the call sees it after reconnecting', async ({
  openApp,
}) => {
  const salon = await createSalon();
  const { customer, ticket } = await createQueuedCustomer(salon);
  const page = await openTicket(openApp, customer);
  await page.context().setOffline(true);
  await expect(findText(page, 'Reconnecting')).toBeVisible();

  await callTicket(salon, ticket);
  await page.context().setOffline(false);

  await expect(findText(page, 'Camille is ready for you')).toBeVisible();
});

test('a clip recorded in the Call sheet reaches the customer', async ({ openApp }) => {
  const { customerPage, staffPage } = await openBothSides(openApp, await createSalon());
  await pressButton(staffPage, 'Call number 1');
  await selectOption(staffPage, 'Camille');
  await recordClip(staffPage);
  const audioResponse = customerPage.waitForResponse(/\.m4a$/);

  await pressButton(staffPage, 'Call with Camille');

  expect((await audioResponse).status()).toBe(200);
  await expect(findText(customerPage, 'From Camille · 0:03')).toBeVisible();
});

test('a saved greeting is offered in the Call sheet', async ({ openApp }) => {
  const salon = await createSalon();
  await createQueuedCustomer(salon);
  const page = await openApp(salon.owner);
  await openTab(page, 'Me');
  await pressRow(page, 'Voice greeting');

  await recordClip(page);
  await pressButton(page, 'Save greeting');
  await findText(page, 'Your greeting').waitFor();

  await pressButton(page, 'Back');
  await openTab(page, 'Queue');
  await pressButton(page, 'Call number 1');
  await selectOption(page, 'Camille');
  await expect(findText(page, 'Camille’s greeting')).toBeVisible();
});

test('the chosen service survives signing in to join', async ({ openApp }) => {
  const salon = await createSalon();
  await createService(salon, { name: 'Full colour' });
  const page = await openJoinConfirmation(openApp, null, salon);

  await selectOption(page, 'Full colour');
  await pressButton(page, 'Sign in to join');
  await signInByEmail(page, (await createAccount('Inès Morel')).email);
  await pressButton(page, 'Join queue');

  await expect(page.getByTestId('ticket-number')).toHaveText('1');
  await expect(findText(page, 'Full colour')).toBeVisible();
});

test('a refused second join links to the first ticket, which can be cancelled', async ({
  openApp,
}) => {
  const { customer } = await createQueuedCustomer(await createSalon({ name: 'Maison Ocre' }));
  const page = await openJoinConfirmation(openApp, customer, await createSalon());

  await pressButton(page, 'Join queue');
  await pressButton(page, 'View your ticket');
  await expect(findText(page, 'Maison Ocre · Marais')).toBeVisible();

  await pressButton(page, 'Leave the queue');
  await pressButton(page.getByRole('dialog'), 'Leave the queue');
  await expect(findText(page, 'You left the queue.')).toBeVisible();
});

test('a removed customer sees the reason', async ({ openApp }) => {
  const { customerPage, staffPage } = await openBothSides(openApp, await createSalon());

  await pressRow(staffPage, '1 Inès Morel');
  await pressButton(staffPage, 'Remove from the queue');
  await selectOption(staffPage, 'Other');
  await fillField(staffPage, 'Reason', 'Our colourist is ill');
  await pressButton(staffPage, 'Remove ticket');

  await expect(findText(customerPage, /Our colourist is ill/)).toBeVisible();
  await expect(findText(staffPage, 'Nobody is waiting')).toBeVisible();
});

test('a walk-in joins the queue and is offered as a returning guest', async ({ openApp }) => {
  const page = await openConsole(openApp, (await createSalon()).owner);

  await pressButton(page, 'Walk-in');
  await fillField(page, 'Name', 'Odile');
  await selectOption(page, 'Cut and blow-dry');
  await pressButton(page, 'Add to the queue');
  await expect(findText(page, 'No app')).toBeVisible();

  await pressButton(page, 'Walk-in');
  await fillField(page, 'Name', 'od');
  await pressRow(page, 'Odile');
  await selectOption(page, 'Cut and blow-dry');
  await pressButton(page, 'Add to the queue');
  await expect(findText(page, 'Odile already has number 1 at Marais.')).toBeVisible();
});

test('a second stylist on shift halves the estimated wait', async ({ openApp }) => {
  const salon = await createSalon();
  await createStylist(salon);
  await callTicket(salon, (await createQueuedCustomer(salon, 'Hugo Petit')).ticket);
  const { customerPage, staffPage } = await openBothSides(openApp, salon);

  await pressButton(staffPage, '1 on shift');
  await staffPage.getByRole('switch', { name: 'Maya' }).click();

  await expect(findText(customerPage, 'Estimated wait 15 min')).toBeVisible();
});
