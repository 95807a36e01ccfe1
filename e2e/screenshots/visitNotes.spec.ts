import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from '../support/actions';
import { createCustomer, createOrder, createSalon, createStylist, joinQueue } from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  addVisitNote,
  completeVisit,
  confirmPayment,
  createServingWalkIn,
  FORMULA,
  openPayScreen,
  payOrder,
  VISIT_NOTE_LABEL,
} from '../support/orders';

test('writing a visit note', async ({ openApp }) => {
  const salon = await createSalon();
  await completeVisit(
    salon,
    await createCustomer(),
    await createStylist(salon, { displayName: 'Lou' }),
  );
  await createServingWalkIn(salon, 'Tom', salon.owner);
  const page = await openApp(salon.owner);
  await openTab(page, 'Checkout');
  await pressButton(page, /No\. 1/);
  await pressButton(page, 'Add a ticket');
  await selectOption(page, 'Tom');
  await pressButton(page, 'Done');
  await pressButton(page, 'Visit note');
  await fillField(page, VISIT_NOTE_LABEL, FORMULA);
  await selectOption(page, 'Lou');
  await captureScreen(page, 'visit-notes/editor');

  await pressButton(page, 'Save');
  await captureAfterText(page, 'Lou’s note', 'visit-notes/new-order');

  await pressRow(page, 'Send bill');
  await findText(page, 'Another bill').waitFor();
  await captureAfterText(page, 'Lou’s note', 'visit-notes/order');

  await pressRow(page, 'Lou’s note');
  await pressButton(page, 'Remove note');
  await captureScreen(page, 'visit-notes/remove');
});

test('reading and sharing visit notes', async ({ openApp }) => {
  const customer = await createCustomer({ balanceCents: 34000 });
  const otherSalon = await createSalon({ name: 'Studio Sauge' });
  const earlierOrder = await payOrder(customer, await createOrder(otherSalon, customer));
  await addVisitNote(otherSalon, earlierOrder, 'Patch test behind the left ear: no reaction.');
  const salon = await createSalon();
  await addVisitNote(salon, await createOrder(salon, customer));
  const page = await openPayScreen(openApp, customer);
  await confirmPayment(page, 'Pay €60.00');
  await captureAfterText(page, FORMULA, 'visit-notes/receipt');

  await pressRow(page, 'Camille’s note');
  await pressButton(page, /^Camille’s note.*Atelier Lune/);
  await page.getByRole('switch', { name: 'Share with other salons' }).click();
  await captureScreen(page, 'visit-notes/sharing');

  await pressButton(page, 'Close');
  await captureAfterText(page, 'Shared', 'visit-notes/hair-profile');

  await joinQueue(otherSalon, customer);
  const staffPage = await openApp(otherSalon.owner);
  await openTab(staffPage, 'Queue');
  await findText(staffPage, customer.displayName).click();
  await captureAfterText(staffPage, FORMULA, 'visit-notes/next-visit');
});
