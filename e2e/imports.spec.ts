import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from './support/actions';
import { createCustomer, createSalon } from './support/api';
import { writeCameraFrame } from './support/camera';
import { expect, test } from './support/fixtures';
import { chooseImportFile, importFile, openMembersTab } from './support/members';

async function importCardHolder(openApp, options) {
  const page = await openMembersTab(openApp, (await createSalon()).owner, options);
  await importFile(page, [
    'Name;Service;Visits Left;Expire On',
    'Inès M.;Cut and blow-dry;4;2037-04-03',
  ]);
  return page;
}

test('an import asks for the date order and lists its refused row', async ({ openApp }) => {
  const page = await openMembersTab(openApp, (await createSalon()).owner);

  await pressButton(page, 'Import');
  await chooseImportFile(page, [
    'First Name;Surname;Mobile;Service;No of Visit(s) Remaining;Expire On',
    'Inès;M.;06 12 34 56 78;Cut and blow-dry;4;03/04/2037',
    'Hugo;Petit;---;---;---;---',
    ';;07 98 76 54 32;;;',
  ]);
  await pressButton(page, 'Continue');
  await selectOption(page, '3 April 2037');
  await pressButton(page, 'Confirm import');

  await expect(findText(page, 'Import finished')).toBeVisible();
  await expect(findText(page, '2 guests')).toBeVisible();
  await expect(findText(page, 'Row 4')).toBeVisible();
});

test('an earlier import is undone', async ({ openApp }) => {
  const page = await importCardHolder(openApp);

  await pressButton(page, 'Import');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Undo import');

  await expect(page.getByText('Removed 1 guest and 1 service card.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findText(page, 'No members yet')).toBeVisible();
});

test('an imported card is corrected', async ({ openApp }) => {
  const page = await importCardHolder(openApp);

  await pressRow(page, 'Inès M.');
  await pressButton(page, 'Correct this service card');
  await fillField(page, 'Visits left', '7');
  await pressButton(page, 'Save');

  await expect(findText(page, 'of 7 left')).toBeVisible();
});

test('an imported guest is deleted', async ({ openApp }) => {
  const page = await importCardHolder(openApp);

  await pressRow(page, 'Inès M.');
  await pressButton(page, 'Delete this guest');
  await pressButton(page, 'Delete guest');

  await expect(findText(page, 'No members yet')).toBeVisible();
});

test('an imported card pays an order', async ({ openApp }) => {
  const page = await importCardHolder(openApp);

  await pressRow(page, 'Inès M.');
  await pressButton(page, 'New bill');
  await pressButton(page, 'Add a service');
  await pressRow(page, 'Cut and blow-dry');
  await pressButton(page, 'Use their service card');
  await pressButton(page, 'Redeem');
  await pressButton(page, 'Use 1 visit');

  await expect(findText(page, 'Paid')).toBeVisible();
});

test('an imported card moves to the account that its guest is linked to', async ({ openApp }) => {
  const customerPage = await openApp(await createCustomer());
  await pressButton(customerPage, 'Show member code');
  const cameraFramePath = await writeCameraFrame(
    customerPage.getByRole('img', { name: 'QR code of your member code' }),
  );
  const page = await importCardHolder(openApp, { cameraFramePath });

  await pressRow(page, 'Inès M.');
  await pressRow(page, 'Link to their app');
  await pressButton(page, 'Link guest');

  await expect(page.getByRole('heading', { name: 'Inès Morel', exact: true })).toBeVisible();
  await pressButton(customerPage, 'Back');
  await openTab(customerPage, 'Member');
  await openTab(customerPage, 'Service cards');
  await expect(findText(customerPage, 'Valid until 3 Apr 2037')).toBeVisible();
});
