import { fillField, openTab, pressButton, pressRow, selectOption } from '../support/actions';
import {
  callApi,
  createOrder,
  createCustomer,
  createSalon,
  LONG_DISPLAY_NAME,
} from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { createGuest, issueMemberCode, openMembersTab } from '../support/members';
import { issueCard } from '../support/orders';

async function createSalonWithMembers() {
  const salon = await createSalon();
  const customer = await createCustomer();
  await callApi(customer, 'PATCH /me', { phone: '06 55 50 01 42' });
  await callApi(customer, 'PUT /me/hair-profile', {
    length: 'long',
    scalp: 'dry',
    notes: 'Balayage in October.',
  });
  await createOrder(salon, customer);
  await issueCard(salon, customer.id);
  const guest = await createGuest(salon, {
    displayName: 'Odile Blanc',
    phone: '06 12 34 56 78',
    note: 'Prefers mornings. No ammonia.',
  });
  await issueCard(salon, guest.userId);
  await createGuest(salon, { displayName: LONG_DISPLAY_NAME, phone: '+33612345678' });
  await createGuest(salon, { displayName: 'Hugo Petit', phone: '07 98 76 54 32' });
  await createGuest(salon, { displayName: 'Clara Roux' });
  return { salon, customer };
}

test('member list and page', async ({ openApp }) => {
  const { salon } = await createSalonWithMembers();
  const page = await openMembersTab(openApp, salon.owner);

  await captureAfterText(page, 'Clara Roux', 'members/list');

  await pressRow(page, 'Inès Morel');
  await captureAfterText(page, 'Balayage in October.', 'members/account');

  await pressButton(page, 'Edit');
  await page.context().setOffline(true);
  await captureScreen(page, 'members/note-offline');
});

test('guest page, merge and link', async ({ openApp }) => {
  const { salon, customer } = await createSalonWithMembers();
  const page = await openMembersTab(openApp, salon.owner);

  await pressRow(page, LONG_DISPLAY_NAME);
  await captureAfterText(page, 'History at this salon', 'members/guest-long-name');
  await pressButton(page, 'Back');

  await pressRow(page, 'Odile Blanc');
  await captureAfterText(page, 'Service cards', 'members/guest');

  await pressButton(page, 'Edit');
  await captureAfterText(page, 'Edit guest', 'members/edit-guest');
  await pressButton(page, 'Back');

  await pressRow(page, 'Merge guests');
  await captureAfterText(page, 'Clara Roux', 'members/merge');
  await pressRow(page, LONG_DISPLAY_NAME);
  await captureScreen(page, 'members/merge-confirm');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressRow(page, 'Link to their app');
  await fillField(page, 'Member code', await issueMemberCode(customer));
  await pressButton(page, 'Continue');
  await captureAfterText(page, 'Link guest', 'members/link-confirm');
});

test('empty and invalid states', async ({ openApp }) => {
  const salon = await createSalon();
  const page = await openMembersTab(openApp, salon.owner);

  await captureAfterText(page, 'No members yet', 'members/list-empty');
  await createGuest(salon, { displayName: 'Clara Roux' });
  await page.reload();
  await openTab(page, 'Members');
  await selectOption(page, 'Possible duplicates');
  await captureAfterText(page, 'No possible duplicates', 'members/no-duplicates');
  await fillField(page, 'Name or last 4 digits', 'Zoé');
  await captureAfterText(page, /Nobody matches/, 'members/no-results');
  await fillField(page, 'Name or last 4 digits', '');

  await pressButton(page, 'Scan a member code');
  await fillField(page, 'Member code', 'ABCD 2345');
  await pressButton(page, 'Continue');
  await page.getByText('That member code is wrong').waitFor();
  await captureScreen(page, 'members/scan-invalid');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add a guest');
  await fillField(page, 'Phone (optional)', '06 12');
  await pressButton(page, 'Save');
  await captureAfterText(page, 'Enter the guest’s name.', 'members/add-guest-invalid');
});

test('member code', async ({ openApp }) => {
  const page = await openApp(await createCustomer());

  await pressButton(page, 'Show member code');
  await page.getByTestId('short-code').waitFor();
  await captureScreen(page, 'members/code');
});
