import {
  fillField,
  findText,
  openTab,
  pressButton,
  pressRow,
  selectOption,
} from './support/actions';
import { createCustomer, createSalon, joinQueue } from './support/api';
import { writeCameraFrame } from './support/camera';
import { expect, test } from './support/fixtures';
import { chooseImportFile, createGuest, issueMemberCode, openMembersTab } from './support/members';

/** Imports Inès M. with a card of 4 visits, Hugo Petit without one, and a row without a name. */
async function importGuests(page) {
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
  await findText(page, 'Import finished').waitFor();
}

async function openImportedCardHolder(page) {
  await importGuests(page);
  await pressButton(page, 'Done');
  await pressRow(page, 'Inès M.');
}

async function openListWithMembers(openApp, displayNames) {
  const salon = await createSalon();
  for (const displayName of displayNames)
    await joinQueue(salon, await createCustomer({ displayName }));
  const page = await openMembersTab(openApp, salon.owner);
  await findText(page, displayNames[0]).waitFor();
  return page;
}

test('an import reports its guests and its refused row', async ({ openApp }) => {
  const page = await openMembersTab(openApp, (await createSalon()).owner);

  await importGuests(page);

  await expect(findText(page, '2 guests')).toBeVisible();
  await expect(findText(page, 'Row 4')).toBeVisible();
});

test('an imported card pays an order', async ({ openApp }) => {
  const page = await openMembersTab(openApp, (await createSalon()).owner);
  await openImportedCardHolder(page);

  await pressButton(page, 'New bill');
  await pressButton(page, 'Add a service');
  await pressRow(page, 'Cut and blow-dry');
  await pressButton(page, 'Continue to payment');
  await pressButton(page, 'Redeem');
  await pressButton(page, 'Use 1 visit');

  await expect(findText(page, 'Paid')).toBeVisible();
});

test('an imported card moves to the account whose code is scanned', async ({ openApp }) => {
  const customerPage = await openApp(await createCustomer());
  await pressButton(customerPage, 'Show member code');
  const cameraFramePath = await writeCameraFrame(
    customerPage.getByRole('img', { name: 'QR code of your member code' }),
  );
  await pressButton(customerPage, 'Back');
  const page = await openMembersTab(openApp, (await createSalon()).owner, { cameraFramePath });
  await openImportedCardHolder(page);

  await pressRow(page, 'Move to an account');
  await pressButton(page, 'Move guest');
  await page.getByRole('heading', { name: 'Inès Morel', exact: true }).waitFor();

  await openTab(customerPage, 'Member');
  await openTab(customerPage, 'Service cards');
  await expect(findText(customerPage, 'of 4 left').locator('..')).toHaveText(/^4/);
  await expect(findText(customerPage, 'Valid until 3 Apr 2037')).toBeVisible();
});

test('a typed member code adds a member', async ({ openApp }) => {
  const page = await openMembersTab(openApp, (await createSalon()).owner);

  await pressButton(page, 'Scan a member code');
  await fillField(page, 'Member code', await issueMemberCode(await createCustomer()));
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Inès Morel' })).toBeVisible();
});

test('member search ignores accents, punctuation and word order', async ({ openApp }) => {
  const page = await openListWithMembers(openApp, ['Hugo Petit', 'Hélène Lefèvre']);

  await fillField(page, 'Name or last 4 digits', 'lefevre, helene');

  await expect(findText(page, 'Hugo Petit')).toBeHidden();
  await expect(findText(page, 'Hélène Lefèvre')).toBeVisible();
});

test('a SQL wildcard in member search matches no member', async ({ openApp }) => {
  const page = await openListWithMembers(openApp, ['Hugo Petit']);

  await fillField(page, 'Name or last 4 digits', '%');

  await expect(findText(page, 'Nobody matches “%”')).toBeVisible();
});

test('a guest is added with a phone number pasted from a contacts app', async ({ openApp }) => {
  const page = await openMembersTab(openApp, (await createSalon()).owner);

  await pressButton(page, 'Add a guest');
  await fillField(page, 'Name', 'Mme Blanc');
  await fillField(page, 'Phone (optional)', '\u202d06 12 34 56 78\u202c');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Mme Blanc' })).toBeVisible();
  await expect(page.getByText('+33 6 12 34 56 78')).toBeVisible();
});

test('merging two guests leaves one, with the chosen name and the note', async ({ openApp }) => {
  const salon = await createSalon();
  await createGuest(salon, { displayName: 'Odile Blanc', phone: '+33612345678' });
  await createGuest(salon, { displayName: 'Mme Blanc', phone: '0612345678', note: 'No ammonia' });
  const page = await openMembersTab(openApp, salon.owner);

  await pressRow(page, 'Mme Blanc');
  await pressRow(page, 'Merge guests');
  await pressRow(page, 'Odile Blanc');
  await selectOption(page, 'Odile Blanc');
  await pressButton(page, 'Merge');

  await expect(page.getByRole('heading', { name: 'Odile Blanc' })).toBeVisible();
  await expect(findText(page, 'No ammonia')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Blanc/ })).toHaveCount(1);
});
