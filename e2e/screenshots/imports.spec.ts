import { findText, pressButton, pressRow, selectOption } from '../support/actions';
import { createSalon } from '../support/api';
import { captureAfterText, captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseImportFile, importFile, openMembersTab } from '../support/members';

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
const CARD_HEADER = 'Name,Service,Visits Left';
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

  await chooseImportFile(page, CLIENT_LIST, { buttonName: 'Choose another file' });
  await captureAfterText(page, 'Header row', 'imports/columns');
  await pressRow(page, 'Header row');
  await captureScreen(page, 'imports/header-choice');
  await selectOption(page, 'Row 2');
  await pressRow(page, 'Email');
  await captureScreen(page, 'imports/column-choice');
  await selectOption(page, 'Ignored');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'imports/preview-questions');
  await selectOption(page, '3 April 2028');
  await pressRow(page, 'Ten-cut pack');
  await selectOption(page, 'Cut and blow-dry');
  await findText(page, '4 guests').waitFor();
  await findText(page, 'Row 5').scrollIntoViewIfNeeded();
  await captureScreen(page, 'imports/preview-rows');

  // A file this small finishes before its progress can be captured.
  await stubImportStatus(page, { status: 'saving', rowCount: 20_000 });
  await pressButton(page, 'Confirm import');
  await captureAfterText(page, 'Saving your members', 'imports/progress');

  await page.unrouteAll({ behavior: 'wait' });
  await captureAfterText(page, 'Import finished', 'imports/result');

  await pressButton(page, 'Undo this import');
  await captureScreen(page, 'imports/undo-confirm');
  await pressButton(page, 'Undo import');
  await captureAfterText(page, 'Import undone', 'imports/undone');
});

test('second import', async ({ openApp }) => {
  test.slow();
  const page = await openMembersTab(openApp, (await createSalon()).owner);
  await importFile(page, [CARD_HEADER, 'Hélène Lefèvre,Cut and blow-dry,10']);

  await pressButton(page, 'Import');
  await captureAfterText(page, 'Earlier imports', 'imports/history');
  await chooseImportFile(page, [CARD_HEADER, 'Hélène Lefèvre,Cut and blow-dry,8'], {
    encoding: 'latin1',
  });
  await pressButton(page, 'Continue');
  await captureAfterText(page, 'Same service card', 'imports/card-difference');
});

test('imported card and guest deletion', async ({ openApp }) => {
  test.slow();
  const page = await openMembersTab(openApp, (await createSalon()).owner);
  await importFile(page, [CARD_HEADER, 'Hélène Lefèvre,Cut and blow-dry,10']);

  await pressRow(page, 'Hélène Lefèvre');
  await captureAfterText(page, 'Service cards', 'imports/guest');
  await pressButton(page, 'Correct this service card');
  await captureScreen(page, 'imports/correct-card');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete this guest');
  await captureScreen(page, 'imports/delete-guest');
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
