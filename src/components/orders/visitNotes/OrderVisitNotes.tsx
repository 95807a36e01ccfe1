import { useTranslation } from 'react-i18next';

import { EditableVisitNotes, VisitNoteButton } from './EditableVisitNotes';
import { VisitNoteRow, VisitNotesErrorBanner } from './VisitNoteRow';
import type { VisitNoteEditor } from './VisitNoteSheet';
import type { OrderResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useOrderVisitNotes, useVisitNoteWrites } from '../../../hooks/queries/hairProfiles';
import { Row, RowGroup } from '../../ui';

/** The notes on a customer's receipt. Each opens the hair profile. */
export function ReceiptVisitNotes({ order }: { order: OrderResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useOrderVisitNotes(order.id);
  if (!query.data?.notes.length) return <VisitNotesErrorBanner query={query} />;
  return (
    <RowGroup>
      {query.data.notes.map((note) => (
        <VisitNoteRow
          key={note.id}
          note={note}
          customerId={order.userId}
          detail={t('visitNotes.savedToProfile')}
          onPress={() => navigation.navigate('HairProfile')}
        />
      ))}
    </RowGroup>
  );
}

/** The notes on a sent order, which staff can still add or correct. */
export function StaffVisitNotes({ order }: { order: OrderResponse }) {
  const query = useOrderVisitNotes(order.id);
  const { addNote, updateNote, removeNote } = useVisitNoteWrites(order.id);
  if (!query.data) return <VisitNotesErrorBanner query={query} />;

  const editor: VisitNoteEditor = {
    order,
    notes: query.data.notes,
    visitors: query.data.editableVisitors,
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
  return (
    <>
      <EditableVisitNotes editor={editor} />
      {editor.visitors.length > 0 && (
        <Row>
          <VisitNoteButton editor={editor} />
        </Row>
      )}
    </>
  );
}
