import { fillField, findText, openTab, pressButton, pressRow } from './support/actions';
import { createCustomer, createSalon, createStylist, joinQueue } from './support/api';
import { expect, test } from './support/fixtures';
import {
  completeVisit,
  confirmPayment,
  FORMULA,
  openPayScreen,
  VISIT_NOTE_LABEL,
} from './support/orders';

test('a note from checkout reaches the receipt, the profile and, once shared, a second salon', async ({
  openApp,
}) => {
  const salon = await createSalon();
  const stylist = await createStylist(salon, { displayName: 'Lou' });
  const customer = await createCustomer({ balanceCents: 10000 });
  await completeVisit(salon, customer, stylist);
  const staffPage = await openApp(stylist);
  await openTab(staffPage, 'Checkout');
  await pressButton(staffPage, /No\. 1/);
  await pressButton(staffPage, 'Visit note');
  await fillField(staffPage, VISIT_NOTE_LABEL, 'Roots 6M');
  await pressButton(staffPage, 'Save');
  await pressButton(staffPage, 'Send bill · €60.00');

  const customerPage = await openPayScreen(openApp, customer);
  await confirmPayment(customerPage, 'Pay €60.00');
  await expect(findText(customerPage, 'Roots 6M')).toBeVisible();

  await pressRow(staffPage, 'Lou’s note');
  await fillField(staffPage, VISIT_NOTE_LABEL, FORMULA);
  await pressButton(staffPage, 'Save');
  await findText(customerPage, FORMULA).click();
  await pressButton(customerPage, /^Lou’s note.*Atelier Lune/);
  await customerPage.getByRole('switch', { name: 'Share with other salons' }).click();
  await pressButton(customerPage, 'Close');
  await expect(findText(customerPage, 'Shared')).toBeVisible();

  const secondSalon = await createSalon({ name: 'Studio Sauge' });
  await joinQueue(secondSalon, customer);
  const secondPage = await openApp(secondSalon.owner);
  await openTab(secondPage, 'Queue');
  await findText(secondPage, customer.displayName).click();
  await expect(findText(secondPage, FORMULA)).toBeVisible();
  await expect(findText(secondPage, 'From another salon')).toBeVisible();
});
