import { screen } from '@testing-library/react-native';

import { TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { advanceTime, pressButton, pressElement, renderApp } from '../../support/renderApp';
import { ownerUser } from '../../support/users';

const PREVIEW_ROUTE = 'POST /salons/salon-1/imports/preview';
const STATUS_ROUTE = 'GET /salons/salon-1/imports/import-1';

const file = { uri: 'file:///clients.csv', name: 'clients.csv', uploadPart: 'Inès', sizeBytes: 5 };
const counts = { guestCount: 1, cardCount: 0, skippedCount: 0, refusedCount: 0 };
const runningImport = {
  ...counts,
  id: 'import-1',
  status: 'reading',
  rowCount: 1,
  readRowCount: 0,
};
const preview = {
  ...counts,
  sheetName: null,
  isHeaderRecognized: true,
  columns: [{ header: 'Client', example: 'Inès', field: 'name', isCashBalance: false }],
  ambiguousDate: null,
  unknownServiceNames: [],
  createdCount: 1,
  possibleDuplicateCount: 0,
  createdRows: [{ rowNumber: 2, name: 'Inès', phone: null, note: '', card: null }],
  skippedRows: [],
  refusedRows: [],
};

async function chooseFile(pickDocument = async () => file) {
  const app = await renderApp({
    user: ownerUser,
    route: ['ImportMembers'],
    documentPicker: { pickDocument },
    replies: { [PREVIEW_ROUTE]: preview, 'POST /salons/salon-1/imports': runningImport },
  });
  await pressButton('Choose a file');
  return app;
}

async function confirmImport(statusReply) {
  const app = await chooseFile();
  app.server.replies[STATUS_ROUTE] = statusReply;
  await pressButton('Continue');
  await pressButton('Confirm import');
  return app;
}

it('refuses a file above 10 MB without uploading it', async () => {
  const { server } = await chooseFile(async () => ({ ...file, sizeBytes: 11_000_000 }));

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(server.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

it('reports a file picker that fails', async () => {
  await chooseFile(() => Promise.reject(new Error('Failed to read the document')));

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('does not continue without a name column', async () => {
  await chooseFile();

  await pressButton(/Client/);
  await pressElement('radio', /Ignored/);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('goes back from the preview to the columns', async () => {
  await chooseFile();
  await pressButton('Continue');

  await pressButton('Back');

  expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
});

it('keeps polling after a timeout, and stops at the result', async () => {
  const { server } = await confirmImport(TIMEOUT_REPLY);
  await screen.findByText(/took too long/);

  server.replies[STATUS_ROUTE] = { ...runningImport, status: 'succeeded' };
  await screen.findByText('Import finished');
  const requestCount = server.getRequests(STATUS_ROUTE).length;
  await advanceTime(5_000);

  expect(server.getRequests(STATUS_ROUTE)).toHaveLength(requestCount);
});

it('returns to the preview after a failed import without uploading the file again', async () => {
  const { server } = await confirmImport({ ...runningImport, status: 'failed' });

  await pressButton('Back to the preview');

  expect(await screen.findByRole('button', { name: 'Confirm import' })).toBeEnabled();
  expect(server.getRequests(PREVIEW_ROUTE)).toHaveLength(1);
});
