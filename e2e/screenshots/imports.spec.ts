import { findText, pressButton, pressRow, selectOption } from '../support/actions';
import { createSalon } from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseImportFile, openMembersTab } from '../support/members';

const CLIENT_LIST = [
  'Atelier Lune client list',
  'Name;Mobile;Email;Package;No of Visit(s) Remaining;Expire On;Balance',
  'Odile Blanc;06 12 34 56 78;odile@example.com;Cut and blow-dry;4;03/04/2028;40,00',
  'Léa Blanc;+33612345678;;;;;',
  'Hugo Petit;07 98 76 54 32;;Ten-cut pack;7;;',
  'Sami Haddad;unknown;;;;;',
  ';06 00 11 22 33;;;;;',
  'Total;;;;11;;40,00',
];
const STATUS_ROUTE = /\/imports\/[0-9a-f-]{36}$/;

function stubImportStatus(page, json) {
  return page.route(STATUS_ROUTE, (route) => route.fulfill({ json }));
}

test('member import', async ({ openApp }) => {
  test.slow();
  const page = await openMembersTab(openApp, (await createSalon()).owner);

  await pressButton(page, 'Import');
  await captureScreen(page, 'imports/start');

  await chooseImportFile(page, ['Name,Note', 'Odile,"Mornings']);
  await captureAfterText(page, 'Choose another file', 'imports/unusable-file');

  await chooseImportFile(page, CLIENT_LIST, 'Choose another file');
  await captureAfterText(page, 'Never imported', 'imports/columns');
  await pressRow(page, 'Email');
  await captureScreen(page, 'imports/column-choice');
  await selectOption(page, 'Ignored');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'imports/preview-questions');
  await selectOption(page, '3 April 2028');
  await pressRow(page, 'Ten-cut pack');
  await selectOption(page, 'Cut and blow-dry');
  await findText(page, '3 guests').waitFor();
  await findText(page, 'Row 5').scrollIntoViewIfNeeded();
  await captureScreen(page, 'imports/preview-rows');

  // A file this small finishes before its progress can be captured.
  await stubImportStatus(page, { status: 'reading', readRowCount: 12_000, rowCount: 20_000 });
  await pressButton(page, 'Confirm import');
  await captureAfterText(page, '12,000 of 20,000 rows checked', 'imports/progress');

  await page.unrouteAll({ behavior: 'wait' });
  await captureAfterText(page, 'Import finished', 'imports/result');
});

test('failed import', async ({ openApp }) => {
  const page = await openMembersTab(openApp, (await createSalon()).owner);
  await stubImportStatus(page, { status: 'failed' });

  await pressButton(page, 'Import');
  await chooseImportFile(page, ['Name,Note', 'Odile,Mornings']);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Confirm import');
  await captureAfterText(page, 'Back to the preview', 'imports/failed');
});
