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
import { chooseImportFile, createGuest, issueMemberCode, openMembersTab } from './support/members';

test('an imported card is redeemed, then moves with its guest to an account', async ({
  openApp,
}) => {
  const salon = await createSalon();
  const customerPage = await openApp(await createCustomer());
  await pressButton(customerPage, 'Show member code');
  const cameraFramePath = await writeCameraFrame(
    customerPage.getByRole('img', { name: 'QR code of your member code' }),
  );
  const page = await openMembersTab(openApp, salon.owner, { cameraFramePath });

  await test.step('import', async () => {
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
    await pressButton(page, 'Done');
  });

  await test.step('redeem', async () => {
    await pressRow(page, 'Inès M.');
    await pressButton(page, 'New bill');
    await pressButton(page, 'Add a service');
    await pressRow(page, 'Cut and blow-dry');
    await pressButton(page, 'Continue to payment');
    await pressButton(page, 'Redeem');
    await pressButton(page, 'Use 1 visit');
    await expect(findText(page, 'Paid')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('move to the account', async () => {
    await pressRow(page, 'Move to an account');
    await pressButton(page, 'Move guest');
    await expect(page.getByRole('heading', { name: 'Inès Morel', exact: true })).toBeVisible();
  });

  await pressButton(customerPage, 'Back');
  await openTab(customerPage, 'Member');
  await openTab(customerPage, 'Service cards');
  await expect(findText(customerPage, 'of 4 left').locator('..')).toHaveText(/^3/);
  await expect(findText(customerPage, 'Valid until 3 Apr 2037')).toBeVisible();
});

test('a typed member code adds a member, who is then found without accents', async ({
  openApp,
}) => {
  const salon = await createSalon();
  const page = await openMembersTab(openApp, salon.owner);

  await pressButton(page, 'Scan a member code');
  await fillField(page, 'Member code', await issueMemberCode(await createCustomer()));
  await pressButton(page, 'Continue');
  await page.getByRole('heading', { name: 'Inès Morel' }).waitFor();
  await pressButton(page, 'Back');
  await fillField(page, 'Name or last 4 digits', '%');
  await expect(findText(page, 'Nobody matches “%”')).toBeVisible();
  await fillField(page, 'Name or last 4 digits', 'ines');

  await expect(findText(page, 'Inès Morel')).toBeVisible();
});

test('a guest who was added twice is merged', async ({ openApp }) => {
  const salon = await createSalon();
  await createGuest(salon, { displayName: 'Odile Blanc', phone: '+33612345678' });
  const page = await openMembersTab(openApp, salon.owner);

  await pressButton(page, 'Add a guest');
  await fillField(page, 'Name', 'Mme Blanc');
  await fillField(page, 'Phone (optional)', '06 12 34 56 78');
  await fillField(page, 'Note', 'No ammonia');
  await pressButton(page, 'Save');
  await pressRow(page, 'Merge guests');
  await pressRow(page, 'Odile Blanc');
  await selectOption(page, 'Odile Blanc');
  await pressButton(page, 'Merge');

  await expect(page.getByRole('heading', { name: 'Odile Blanc' })).toBeVisible();
  await expect(findText(page, 'No ammonia')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Blanc/ })).toHaveCount(1);
});
