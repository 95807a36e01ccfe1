import { screen, waitFor } from '@testing-library/react-native';

import { createErrorReply, TIMEOUT_REPLY } from '../../fakes/FakeHttpServer';
import {
  draft,
  DRAFT_ROUTE,
  renderNewOrder,
  renderOrder,
  SEND_LABEL,
} from '../../support/checkout';
import { paidOrder } from '../../support/orders';
import { fillField, pressButton, pressElement } from '../../support/renderApp';
import { FORMULA, visitNote } from '../../support/visitNotes';

const TEXT_LABEL = 'Formula, timing, patch test';
const UPDATE_ROUTE = 'PATCH /visit-notes/note-1';

const noteRequest = { userId: 'user-1', staffId: 'staff-2', text: FORMULA };

async function typeNote() {
  await pressButton('Visit note');
  await fillField(TEXT_LABEL, FORMULA);
}

async function sendOrder(server) {
  await pressButton(SEND_LABEL);
  return server.getRequests('POST /orders')[0].body;
}

function renderPaidOrder({ editableVisitors = [visitNote], replies = {} } = {}) {
  const notes = { notes: [visitNote], editableVisitors };
  return renderOrder(paidOrder, {}, { 'GET /orders/order-1/visit-notes': notes, ...replies });
}

async function correctNote(text) {
  await pressButton(/Maya’s note/);
  await fillField(TEXT_LABEL, text);
  await pressButton('Save');
}

it('says that the customer will read the note', async () => {
  await renderNewOrder();

  await pressButton('Visit note');

  expect(screen.getByText(/^Inès Morel will read this/)).toBeVisible();
});

it('sends a note about the chosen person with the order', async () => {
  const ticket = { id: 'ticket-2', number: 2, userId: 'guest-1', customerName: 'Tom' };
  const lines = [{ ...draft.lines[0], ticketId: ticket.id }];
  const { server } = await renderNewOrder({
    [DRAFT_ROUTE]: { ...draft, tickets: [ticket], lines },
  });

  await typeNote();
  await pressElement('radio', 'Tom');
  await pressButton('Save');

  expect((await sendOrder(server)).visitNotes).toEqual([{ ...noteRequest, userId: 'guest-1' }]);
});

it('sends the note that the draft copied from a cancelled order', async () => {
  const { server } = await renderNewOrder({ [DRAFT_ROUTE]: { ...draft, visitNotes: [visitNote] } });

  expect((await sendOrder(server)).visitNotes).toEqual([noteRequest]);
});

it.each([[['Close']], [['Save', 'Back']]])('asks before %j discards a note', async (names) => {
  await renderNewOrder();
  await typeNote();

  for (const name of names) await pressButton(name);

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it('patches only the corrected text of a paid order’s note', async () => {
  const { server } = await renderPaidOrder({ replies: { [UPDATE_ROUTE]: null } });

  await correctNote('Roots 7N');

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ text: 'Roots 7N' });
});

it('keeps the text when a correction is refused', async () => {
  const refusal = createErrorReply(409, 'visit_notes_closed', 'Too late.');
  await renderPaidOrder({ replies: { [UPDATE_ROUTE]: refusal } });

  await correctNote('Roots 7N');

  expect(await screen.findByText('Too late.')).toBeVisible();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('Roots 7N');
});

it('removes a note after a confirmation', async () => {
  const { server } = await renderPaidOrder({ replies: { 'DELETE /visit-notes/note-1': null } });
  await pressButton(/Maya’s note/);

  await pressButton('Remove note');
  await pressButton('Remove note');

  expect(server.getRequests('DELETE /visit-notes/note-1')).toHaveLength(1);
});

it('closes the sheet when the removed note is already gone', async () => {
  const replies = { 'DELETE /visit-notes/note-1': createErrorReply(404, 'not_found') };
  await renderPaidOrder({ replies });
  await pressButton(/Maya’s note/);

  await pressButton('Remove note');
  await pressButton('Remove note');

  await waitFor(() => expect(screen.queryByLabelText(TEXT_LABEL)).toBeNull());
});

it('keeps the selected visitor after a lost response', async () => {
  const guest = { userId: 'guest-1', customerName: 'Tom' };
  const notes = [visitNote];
  const replies = {
    'GET /orders/order-1/visit-notes': () => ({
      notes: [...notes],
      editableVisitors: [visitNote, guest],
    }),
    'POST /orders/order-1/visit-notes': () => {
      notes.push({ ...visitNote, ...guest, id: 'note-2' });
      return TIMEOUT_REPLY;
    },
  };
  await renderPaidOrder({ replies });
  await typeNote();

  await pressButton('Save');
  await screen.findByText(/For Tom/, { includeHiddenElements: true });

  expect(screen.getByRole('radio', { name: 'Tom' })).toBeChecked();
});

it('has no note buttons without editableVisitors', async () => {
  await renderPaidOrder({ editableVisitors: [] });

  await screen.findByText(FORMULA);

  expect(screen.queryByRole('button', { name: /note/ })).toBeNull();
});

it('opens the first note of editableVisitors from the Visit note button', async () => {
  const guestNote = { ...visitNote, id: 'note-2', userId: 'guest-1', text: 'Clippers, grade 3' };
  const notes = { notes: [visitNote, guestNote], editableVisitors: [guestNote] };
  await renderPaidOrder({ replies: { 'GET /orders/order-1/visit-notes': notes } });

  await pressButton('Visit note');

  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(guestNote.text);
});
