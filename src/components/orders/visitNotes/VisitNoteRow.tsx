import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Visitor } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { Banner, Column, Icon, IconCircle, Row, Text, Touchable } from '../../ui';
import { StylistAvatar } from '../StylistAvatar';
import type { Stylist } from '../stylists';

/** A stored note, or one on an order that is not sent yet, which has no `id`. */
export interface VisitNote extends Visitor {
  id?: string;
  text: string;
  author: Stylist | null;
}

interface VisitNoteRowProps {
  note: VisitNote;
  /** The person whom the screen is about. A note about anyone else names them. */
  customerId: string | null;
  detail?: string;
  badge?: ReactNode;
  onPress?: () => void;
}

export function VisitNoteRow({ note, customerId, detail, badge, onPress }: VisitNoteRowProps) {
  const { t } = useTranslation();
  const caption = joinDetails(
    note.userId !== customerId && t('visitNotes.forVisitor', { name: note.customerName }),
    detail,
  );
  const content = (
    <Row style={styles.row}>
      <Row grow align="flex-start">
        {note.author ? (
          <StylistAvatar stylist={note.author} />
        ) : (
          <IconCircle icon="storefront-outline" />
        )}
        <Column grow>
          <Row wrap gap="sm" lineGap="none">
            <Text variant="cardTitle">{formatNoteTitle(note)}</Text>
            {badge}
          </Row>
          <Text selectable={!onPress}>{note.text}</Text>
          {caption ? <Text variant="secondary">{caption}</Text> : null}
        </Column>
      </Row>
      {onPress && <Icon name="chevron-forward" color="text" />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

export function formatNoteTitle({ author }: VisitNote): string {
  return author
    ? i18n.t('visitNotes.byAuthor', { name: author.staffName })
    : i18n.t('visitNotes.fromOtherSalon');
}

/** Renders nothing unless `query` failed. */
export function VisitNotesErrorBanner({
  query,
}: {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
}) {
  const { t } = useTranslation();
  if (!query.isError) return null;
  const action = { label: t('common.retry'), onPress: query.refetch };
  return <Banner tone="danger" message={t('visitNotes.loadFailed')} action={action} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
