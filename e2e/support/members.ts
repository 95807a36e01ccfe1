import { randomUUID } from 'node:crypto';

import { fillField, openTab, pressButton, pressRow } from './actions';
import { callApi } from './api';

export function createGuest(salon, fields) {
  return callApi(salon.owner, `POST /salons/${salon.id}/guests`, fields);
}

export async function issueMemberCode(customer) {
  return (await callApi(customer, 'POST /me/member-code')).shortCode;
}

export async function openMembersTab(openApp, account, options) {
  const page = await openApp(account, options);
  await openTab(page, 'Members');
  return page;
}

export async function chooseImportFile(
  page,
  lines,
  { buttonName = 'Choose a file', encoding = 'utf8' } = {},
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles({
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n'), encoding),
  });
}

/** Imports `lines` from the Members tab, and returns to it. */
export async function importFile(page, lines) {
  await pressButton(page, 'Import');
  await chooseImportFile(page, lines);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Confirm import');
  await pressButton(page, 'Done');
}

export async function openNewGuest(page, salon) {
  const guest = await createGuest(salon, { displayName: randomUUID() });
  await openTab(page, 'Members');
  await fillField(page, 'Name or last 4 digits', guest.displayName);
  await pressRow(page, guest.displayName);
}
