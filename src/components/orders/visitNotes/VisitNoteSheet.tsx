import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { VisitNote } from './VisitNoteRow';
import type { Visitor } from '../../../api/generated';
import { MAX_NOTE_LENGTH } from '../../../config/generatedLimits';
import { useAction } from '../../../hooks/common/useAction';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { i18n } from '../../../i18n';
import { createRequiredTextSchema } from '../../../utils/fieldSchemas';
import { FormTextField } from '../../forms/FormTextField';
import { Banner, Button, ChipGroup, Column, GroupHeading, Sheet, Text } from '../../ui';
import { StylistChips } from '../StylistChips';
import { listDistinctStylists, type Stylist } from '../stylists';

export type AuthoredNote = VisitNote & { author: Stylist };

/** The notes of a new or a sent order, and how to change them. */
export interface VisitNoteEditor {
  order: { userId: string; isGuest: boolean; lines: Stylist[] };
  notes: VisitNote[];
  /** The people whose notes can be changed. */
  visitors: Visitor[];
  saveNote: (note: AuthoredNote, initialNote: AuthoredNote) => Promise<unknown>;
  removeNote: (note: VisitNote) => Promise<unknown>;
}

interface VisitNoteSheetProps {
  editor: VisitNoteEditor;
  /** Has no text for a new note. */
  initialNote: AuthoredNote;
  onClose: () => void;
}

const noteSchema = z.object({
  text: createRequiredTextSchema(i18n.t('visitNotes.editor.textRequired'), MAX_NOTE_LENGTH),
});

export function listVisitorsWithoutNote({ visitors, notes }: VisitNoteEditor): Visitor[] {
  return visitors.filter(({ userId }) => notes.every((note) => note.userId !== userId));
}

export function VisitNoteSheet({ editor, initialNote, onClose }: VisitNoteSheetProps) {
  const { t } = useTranslation();
  const { order } = editor;
  const [note, setNote] = useState(initialNote);
  // Fixed at mount: after a lost response, the reloaded notes include the selected visitor's.
  const [selectableVisitors] = useState(() => listVisitorsWithoutNote(editor));
  const [confirmation, setConfirmation] = useState<'discard' | 'remove' | null>(null);
  const form = useValidatedForm({
    schema: noteSchema,
    defaultValues: { text: initialNote.text },
    onSubmit: ({ text }) => editor.saveNote({ ...note, text }, initialNote).then(onClose),
  });
  const removal = useAction(() => editor.removeNote(initialNote).then(onClose));
  const isNew = initialNote.text === '';
  const stylists = listDistinctStylists([...order.lines, initialNote.author]);
  const reader = note.userId === order.userId && !order.isGuest ? 'payer' : 'visitor';
  const confirmations = {
    discard: {
      message: t('common.discard.title'),
      label: t('common.discard.confirm'),
      onPress: onClose,
    },
    remove: {
      message: t('visitNotes.editor.removeMessage'),
      label: t('visitNotes.editor.remove'),
      isLoading: removal.isPending,
      onPress: removal.runAction,
    },
  };

  const footer = confirmation ? (
    <FooterConfirmation {...confirmations[confirmation]} onCancel={() => setConfirmation(null)} />
  ) : (
    <Column gap="xs">
      {form.errorMessage ? <Banner tone="danger" message={form.errorMessage} /> : null}
      <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      {!isNew && (
        <Button
          variant="dangerLink"
          label={t('visitNotes.editor.remove')}
          onPress={() => setConfirmation('remove')}
        />
      )}
    </Column>
  );

  return (
    <Sheet
      title={t('visitNotes.title')}
      footer={footer}
      onClose={form.isDirty ? () => setConfirmation('discard') : onClose}
    >
      <Banner
        icon="eye-outline"
        message={t(`visitNotes.editor.${reader}Notice`, { name: note.customerName })}
      />
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('visitNotes.editor.text')}
        placeholder={t('visitNotes.editor.placeholder')}
      />
      {isNew && editor.visitors.length > 1 && (
        <VisitorChips
          visitors={selectableVisitors}
          userId={note.userId}
          onChange={(visitor) => setNote({ ...note, ...visitor })}
        />
      )}
      {stylists.length > 1 && (
        <StylistChips
          label={t('visitNotes.editor.author')}
          stylists={stylists}
          staffId={note.author.staffId}
          onChange={(author) => setNote({ ...note, author })}
        />
      )}
    </Sheet>
  );
}

interface VisitorChipsProps {
  visitors: Visitor[];
  userId: string;
  onChange: (visitor: Visitor | undefined) => void;
}

function VisitorChips({ visitors, userId, onChange }: VisitorChipsProps) {
  const label = useTranslation().t('checkout.line.visitor');
  return (
    <Column gap="sm">
      <GroupHeading title={label} />
      <ChipGroup
        label={label}
        options={visitors.map((visitor) => ({
          value: visitor.userId,
          label: visitor.customerName,
        }))}
        value={userId}
        onChange={(selectedId) =>
          onChange(visitors.find((visitor) => visitor.userId === selectedId))
        }
      />
    </Column>
  );
}

interface FooterConfirmationProps {
  message: string;
  label: string;
  isLoading?: boolean;
  onPress: () => void;
  onCancel: () => void;
}

/** Unlike a `ConfirmSheet`, it works offline and keeps the text in view. */
function FooterConfirmation({ message, onCancel, ...buttonProps }: FooterConfirmationProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text aria-live="polite" variant="cardTitle" align="center">
        {message}
      </Text>
      <Button variant="danger" {...buttonProps} />
      <Button variant="link" label={t('common.discard.cancel')} onPress={onCancel} />
    </Column>
  );
}
