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
  const desk = await openConsole(openApp, salon.owner);
  const phone = await openConsole(openApp, stylists[1]);
  await phone.setViewportSize(SMALL_VIEWPORT);
  return { desk, phone };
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
  const { desk, phone } = await openConsoles(openApp);
  await pressRow(phone, '2 Guest B');
  await pressButton(phone, 'Seat now');
  await pressRow(phone, 'Lou Free now');
  await pressButton(desk, 'Complete');
  await pressButton(desk, 'Back');

  await findText(phone, 'Guest A').hover();
  await phone.mouse.wheel(0, 2_000);
  await pressRow(phone, 'Finished today');
  await pressButton(phone, 'Back to waiting: number 2');

  await expect(desk.getByRole('button', { name: 'Call number 2' })).toBeVisible();
});

test('a removal and a break are undone from the small console', async ({ openApp }) => {
  const { desk, phone } = await openConsoles(openApp);
  await pressRow(desk, 'Maya Free now');
  await pressButton(desk, '30 min');
  await pressRow(phone, '1 Guest A');
  await pressButton(phone, 'Remove from the queue');
  await selectOption(phone, 'At your request');
  await pressButton(phone, 'Remove ticket');
  await expectWaitingCount([desk], 11);

  await pressButton(phone, 'Undo');
  await pressButton(phone, 'End break');

  await pressButton(desk, 'Call next for Maya');
  await pressButton(desk, 'Call with Maya');
  await expect(findText(desk, 'Number 1 called with Maya')).toBeVisible();
});
