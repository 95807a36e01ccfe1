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

/** Opens a new note or, when each of `editor.visitors` has one, the first editable note. */
export function VisitNoteButton({ editor, ...buttonProps }: VisitNoteButtonProps) {
  const { t } = useTranslation();
  const { staffId } = useEmployment();
  const { openSheet, sheet } = useNoteSheet(editor);
  const { lines } = editor.order;
  const author = lines.find((line) => line.staffId === staffId) ?? lines[0];
  const [visitor] = listVisitorsWithoutNote(editor);
  const firstEditableNote = editor.notes.find((candidate) => canEditNote(editor, candidate));
  const note = visitor && author ? { ...visitor, author, text: '' } : firstEditableNote;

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
  return (
    <>
      {editor.notes.length > 0 && (
        <RowGroup>
          {editor.notes.map((note) => (
            <VisitNoteRow
              key={note.id ?? note.userId}
              note={note}
              customerId={editor.order.userId}
              onPress={canEditNote(editor, note) ? () => openSheet(note) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {sheet}
    </>
  );
}

function canEditNote({ visitors }: VisitNoteEditor, note: VisitNote): boolean {
  return visitors.some(({ userId }) => userId === note.userId);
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
