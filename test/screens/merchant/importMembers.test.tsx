import { screen } from '@testing-library/react-native';

import { TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import { advanceTime, pressButton, pressElement, renderApp } from '../../support/renderApp';
import { ownerUser } from '../../support/users';

const PREVIEW_ROUTE = 'POST /salons/salon-1/imports/preview';
const HISTORY_ROUTE = 'GET /salons/salon-1/imports';
const STATUS_ROUTE = 'GET /salons/salon-1/imports/import-1';

const file = { uri: 'file:///clients.csv', name: 'clients.csv', uploadPart: 'Inès', sizeBytes: 5 };
const counts = {
  guestCount: 1,
  cardCount: 0,
  skippedCount: 0,
  refusedCount: 0,
  createdCount: 1,
  addedCount: 0,
  layoutCount: 0,
};
const runningImport = {
  ...counts,
  id: 'import-1',
  status: 'reading',
  rowCount: 1,
  fileName: 'clients.csv',
  updatedAt: '2027-01-09T10:00:00Z',
};
const preview = {
  ...counts,
  sheetName: null,
  sheetNames: [],
  codePage: null,
  spellings: [],
  headerRowNumber: 1,
  headerCandidates: [{ rowNumber: 1, text: 'Nom' }],
  cardDifferenceCount: 0,
  cardDifferences: [],
  columns: [{ header: 'Client', example: 'Inès', field: 'name', isCashBalance: false }],
  ambiguousDate: null,
  unknownServiceNames: [],
  possibleDuplicateCount: 0,
  createdRows: [
    { rowNumber: 2, name: 'Inès', phone: null, note: '', card: null, isExistingMember: false },
  ],
  skippedRows: [],
  refusedRows: [],
};

async function chooseFile(pickDocument = async () => file, previewFields = {}) {
  const app = await renderApp({
    user: ownerUser,
    route: ['ImportMembers'],
    documentPicker: { pickDocument },
    replies: {
      [HISTORY_ROUTE]: { items: [], nextCursor: null },
      [PREVIEW_ROUTE]: { ...preview, ...previewFields },
      'POST /salons/salon-1/imports': runningImport,
    },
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

it('discards column corrections when the header row changes', async () => {
  const { server } = await chooseFile();
  await pressButton(/Client/);
  await pressElement('radio', /Ignored/);
  server.replies[PREVIEW_ROUTE] = { ...preview, headerRowNumber: null };

  await pressButton(/Header row/);
  await pressElement('radio', /None/);

  await screen.findByText('The first row is a client.');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('names both counts of a card that differs from the imported one', async () => {
  const card = { serviceName: 'Cut', usesLeft: 8, expiresAt: null };
  const difference = {
    rowNumber: 2,
    name: 'Inès',
    card,
    currentUsesLeft: 10,
    currentExpiresAt: null,
  };
  await chooseFile(undefined, { cardDifferenceCount: 1, cardDifferences: [difference] });

  await pressButton('Continue');

  expect(await screen.findByText(/Row 2: 8 × Cut\sIn Plait: 10 × Cut/)).toBeOnTheScreen();
});

it('says what an undo removed and kept', async () => {
  const finishedImport = { ...runningImport, status: 'succeeded', guestCount: 3, canUndo: true };
  const { server } = await confirmImport(finishedImport);
  await pressButton('Undo this import');
  server.replies[STATUS_ROUTE] = server.replies['POST /salons/salon-1/imports/import-1/undo'] = {
    ...finishedImport,
    canUndo: false,
    undoneAt: '2027-01-09T10:05:00Z',
    removedGuestCount: 2,
    removedCardCount: 0,
  };

  await pressButton('Undo import');

  expect(await screen.findByText(/Removed 2 guests .* Kept 1 guest/)).toBeOnTheScreen();
});
