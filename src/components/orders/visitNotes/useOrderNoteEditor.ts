import type { VisitNoteEditor } from './VisitNoteSheet';
import type { OrderResponse } from '../../../api/generated';
import { useOrderVisitNotes, useVisitNoteWrites } from '../../../hooks/queries/hairProfiles';

/** The notes of a sent order, for staff. `editor` is empty until `query` has loaded. */
export function useOrderNoteEditor(order: OrderResponse) {
  const query = useOrderVisitNotes(order.id);
  const { addNote, updateNote, removeNote } = useVisitNoteWrites(order.id);

  const editor: VisitNoteEditor = {
    order,
    notes: query.data?.notes ?? [],
    visitors: query.data?.editableVisitors ?? [],
    saveNote: ({ id, userId, text, author: { staffId } }, initialNote) =>
      id
        ? updateNote({
            id,
            ...(text !== initialNote.text && { text }),
            ...(staffId !== initialNote.author.staffId && { staffId }),
          })
        : addNote({ userId, staffId, text }),
    removeNote: async ({ id }) => id && removeNote(id),
  };
  return { query, editor };
}
