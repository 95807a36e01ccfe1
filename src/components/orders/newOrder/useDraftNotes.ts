import { useState } from 'react';

import type { DraftLine, DraftTicket, OrderDraftResponse } from '../../../api/generated';
import type { VisitNote } from '../visitNotes/VisitNoteRow';
import type { VisitNoteEditor } from '../visitNotes/VisitNoteSheet';

/** Holds a new order's visit notes. It omits those of non-paying visitors without a line. */
export function useDraftNotes(
  draft: OrderDraftResponse,
  tickets: DraftTicket[],
  lines: DraftLine[],
) {
  const [allNotes, setAllNotes] = useState<VisitNote[]>(draft.visitNotes);
  const ticketsWithLines = tickets.filter(({ id }) => lines.some((line) => line.ticketId === id));
  const visitorsById = new Map(
    [draft, ...ticketsWithLines].map(({ userId, customerName }) => [
      userId,
      { userId, customerName },
    ]),
  );
  const notes = allNotes.filter(({ userId }) => visitorsById.has(userId));
  const omitNote = (note: VisitNote) => allNotes.filter(({ userId }) => userId !== note.userId);

  const editor: VisitNoteEditor = {
    order: { ...draft, lines },
    notes,
    visitors: [...visitorsById.values()],
    saveNote: async (note) => setAllNotes([...omitNote(note), note]),
    removeNote: async (note) => setAllNotes(omitNote(note)),
  };
  const requests = notes.flatMap(({ userId, text, author }) =>
    author ? { userId, text, staffId: author.staffId } : [],
  );
  return { editor, requests, isDirty: allNotes !== draft.visitNotes };
}
