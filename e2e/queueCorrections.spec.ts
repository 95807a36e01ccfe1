import { findText, pressButton, pressRow, selectOption } from './support/actions';
import { createSalon, createStylist } from './support/api';
import { expect, test } from './support/fixtures';
import { addWalkIn, openConsole, startShift } from './support/queue';

const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Opens a queue of 12 with 5 stylists on two consoles, the second of them 320 wide. */
async function openConsoles(openApp) {
  const salon = await createSalon();
  const stylists = [salon.owner];
  for (const displayName of ['Maya', 'Lou', 'Théo', 'Jade']) {
    stylists.push(await createStylist(salon, { displayName }));
  }
  for (const stylist of stylists) await startShift(salon, stylist);
  for (const letter of 'ABCDEFGHIJKL') await addWalkIn(salon, `Guest ${letter}`);
  const ownerPage = await openConsole(openApp, salon.owner);
  const stylistPage = await openConsole(openApp, stylists[1]);
  await stylistPage.setViewportSize(SMALL_VIEWPORT);
  return { ownerPage, stylistPage };
}

async function callNumber(page, number, stylistName) {
  await pressButton(page, `Call number ${number}`);
  await selectOption(page, stylistName);
  await pressButton(page, `Call with ${stylistName}`);
}

async function expectWaitingCount(pages, count) {
  for (const page of pages) await expect(findText(page, `Waiting · ${count}`)).toBeAttached();
}

test('a call brings its Serve into view, and Undo reverts it on both consoles', async ({
  openApp,
}) => {
  const pages = Object.values(await openConsoles(openApp));

  for (const page of pages) {
    await callNumber(page, 12, 'Jade');
    await expect(page.getByRole('button', { name: 'Serve' })).toBeInViewport({ ratio: 1 });
    await expectWaitingCount(pages, 11);

    await pressButton(page, 'Undo');
    await expectWaitingCount(pages, 12);
  }
});

test('a visit that one console completes by mistake is requeued from the other', async ({
  openApp,
}) => {
  const { ownerPage, stylistPage } = await openConsoles(openApp);
  await pressRow(stylistPage, '2 Guest B');
  await pressButton(stylistPage, 'Seat now');
  await pressRow(stylistPage, 'Lou Free now');
  await pressButton(ownerPage, 'Complete');
  await pressButton(ownerPage, 'Back');

  await findText(stylistPage, 'Guest A').hover();
  await stylistPage.mouse.wheel(0, 2_000);
  await pressRow(stylistPage, 'Finished today');
  await pressButton(stylistPage, 'Back to waiting: number 2');

  await expect(ownerPage.getByRole('button', { name: 'Call number 2' })).toBeVisible();
});

test('a removal and a break are undone from the small console', async ({ openApp }) => {
  const { ownerPage, stylistPage } = await openConsoles(openApp);
  await pressRow(ownerPage, 'Maya Free now');
  await pressButton(ownerPage, '30 min');
  await pressRow(stylistPage, '1 Guest A');
  await pressButton(stylistPage, 'Remove from the queue');
  await selectOption(stylistPage, 'At your request');
  await pressButton(stylistPage, 'Remove ticket');
  await expectWaitingCount([ownerPage], 11);

  await pressButton(stylistPage, 'Undo');
  await pressButton(stylistPage, 'End break');

  await pressButton(ownerPage, 'Call next for Maya');
  await pressButton(ownerPage, 'Call with Maya');
  await expect(findText(ownerPage, 'Number 1 called with Maya')).toBeVisible();
});
