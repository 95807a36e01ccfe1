import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnVisitNoteResponse, VisitNoteResponse } from '../../../api/generated';
import type { PagedQuery } from '../../../hooks/common/usePagedQuery';
import { useRefetchOnFocus } from '../../../hooks/navigation/useRefetchOnFocus';
import {
  useDeleteOwnVisitNote,
  useMemberVisitNotes,
  useSetVisitNoteSharing,
} from '../../../hooks/queries/hairProfiles';
import { useUserId } from '../../../hooks/queries/profile';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { RemovableItemSheet } from '../../forms/RemovableItemSheet';
import {
  formatNoteTitle,
  VisitNoteRow,
  VisitNotesErrorBanner,
} from '../../orders/visitNotes/VisitNoteRow';
import { Badge, Button, GroupHeading, RowGroup, SwitchRow, Text } from '../../ui';

/** The notes about a member that their salon may read. */
export function MemberVisitNotes({ userId }: { userId: string }) {
  return (
    <NoteList
      query={useMemberVisitNotes(userId)}
      renderNote={(note) => (
        <VisitNoteRow note={note} customerId={userId} detail={formatDate(note.createdAt)} />
      )}
    />
  );
}

export function OwnVisitNotes({ query }: { query: PagedQuery<OwnVisitNoteResponse> }) {
  const { t } = useTranslation();
  return (
    <NoteList
      query={query}
      hint={t('visitNotes.own.privacy')}
      renderNote={(note) => <OwnNoteRow note={note} />}
    />
  );
}

interface NoteListProps<Note> {
  query: PagedQuery<Note>;
  hint?: string;
  renderNote: (note: Note) => ReactElement;
}

/** Renders nothing while there is no note. */
function NoteList<Note extends VisitNoteResponse>({
  query,
  hint,
  renderNote,
}: NoteListProps<Note>) {
  const { t } = useTranslation();
  useRefetchOnFocus(query);
  if (!query.data?.length) return <VisitNotesErrorBanner query={query} />;
  return (
    <>
      <GroupHeading title={t('visitNotes.heading')} />
      <RowGroup>
        {query.data.map((note) => (
          <Fragment key={note.id}>{renderNote(note)}</Fragment>
        ))}
        {query.hasNextPage && (
          <Button
            variant="link"
            label={t('visitNotes.showEarlier')}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </RowGroup>
      {hint ? <Text variant="secondary">{hint}</Text> : null}
      <VisitNotesErrorBanner query={query} />
    </>
  );
}

function OwnNoteRow({ note }: { note: OwnVisitNoteResponse }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const setSharing = useSetVisitNoteSharing(note.id);
  const deleteNote = useDeleteOwnVisitNote(note.id);
  const detail = joinDetails(note.author?.salonName, formatDate(note.createdAt));

  return (
    <>
      <VisitNoteRow
        note={note}
        customerId={userId}
        detail={detail}
        badge={note.isShared && <Badge tone="success" label={t('visitNotes.own.shared')} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RemovableItemSheet
          title={formatNoteTitle(note)}
          subtitle={detail}
          removal={deleteNote}
          confirmation={{
            title: t('visitNotes.own.deleteTitle'),
            message: t('visitNotes.own.deleteMessage'),
            confirmLabel: t('visitNotes.own.delete'),
          }}
          onRemoved={closeSheet}
          onClose={closeSheet}
        >
          <Text selectable>{note.text}</Text>
          {note.userId === userId && (
            <RowGroup>
              <SwitchRow
                title={t('visitNotes.own.share')}
                subtitle={t('visitNotes.own.shareDetail')}
                value={note.isShared}
                pendingValue={setSharing.isPending ? setSharing.variables : undefined}
                onChange={(isShared) => setSharing.mutate(isShared)}
              />
            </RowGroup>
          )}
        </RemovableItemSheet>
      )}
    </>
  );
}
