import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type VisitNote, VisitNoteRow } from './VisitNoteRow';
import {
  type AuthoredNote,
  listVisitorsWithoutNote,
  type VisitNoteEditor,
  VisitNoteSheet,
} from './VisitNoteSheet';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { ToolbarButton } from '../../domain/ToolbarButton';
import { RowGroup } from '../../ui';

interface VisitNoteButtonProps {
  editor: VisitNoteEditor;
  isCompact?: boolean;
}

/** Opens a new note or, when everyone on the order has one, the first note. */
export function VisitNoteButton({ editor, ...buttonProps }: VisitNoteButtonProps) {
  const { t } = useTranslation();
  const { staffId } = useEmployment();
  const { openSheet, sheet } = useNoteSheet(editor);
  const { lines } = editor.order;
  const author = lines.find((line) => line.staffId === staffId) ?? lines[0];
  const [visitor] = listVisitorsWithoutNote(editor);
  const note = visitor && author ? { ...visitor, author, text: '' } : editor.notes[0];

  return (
    <>
      <ToolbarButton
        icon="create-outline"
        label={t('visitNotes.title')}
        disabled={!note}
        onPress={() => note && openSheet(note)}
        {...buttonProps}
      />
      {sheet}
    </>
  );
}

export function EditableVisitNotes({ editor }: { editor: VisitNoteEditor }) {
  const { openSheet, sheet } = useNoteSheet(editor);
  const editableIds = editor.visitors.map(({ userId }) => userId);
  return (
    <>
      {editor.notes.length > 0 && (
        <RowGroup>
          {editor.notes.map((note) => (
            <VisitNoteRow
              key={note.id ?? note.userId}
              note={note}
              customerId={editor.order.userId}
              onPress={editableIds.includes(note.userId) ? () => openSheet(note) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {sheet}
    </>
  );
}

/** The sheet keeps the note as it was opened, so that a reload cannot replace typed text. */
function useNoteSheet(editor: VisitNoteEditor) {
  const [note, setNote] = useState<AuthoredNote | null>(null);
  return {
    openSheet: ({ author, ...fields }: VisitNote) => setNote(author && { ...fields, author }),
    sheet: note && (
      <VisitNoteSheet editor={editor} initialNote={note} onClose={() => setNote(null)} />
    ),
  };
}
