import { fillField, findText, pressButton, pressRow, selectOption } from './support/actions';
import { createCustomer, createSalon, joinQueue } from './support/api';
import { expect, test } from './support/fixtures';
import { createGuest, issueMemberCode, openMembersTab } from './support/members';

async function openListWithMembers(openApp, displayNames) {
  const salon = await createSalon();
  for (const displayName of displayNames)
    await joinQueue(salon, await createCustomer({ displayName }));
  const page = await openMembersTab(openApp, salon.owner);
  await findText(page, displayNames[0]).waitFor();
  return page;
}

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
