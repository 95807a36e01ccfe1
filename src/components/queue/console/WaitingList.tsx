import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { OpenSheet } from './consoleSheetState';
import { ConsoleButton } from './EntryButtons';
import { describeArrivalWait } from './entryLabels';
import { FinishedTickets } from './FinishedTickets';
import { TapGuard } from './TapGuard';
import { WaitingRow } from './WaitingRow';
import type { QueueResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useReloadQueue } from '../../../hooks/queries/queue';
import { sizes, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { Column, Row, RowGroupItem, StatusMessage, Text, useRefreshControl } from '../../ui';

interface WaitingListProps {
  queue: QueueResponse;
  notice: ReactNode;
  onOpenSheet: OpenSheet;
}

export function WaitingList({ queue, notice, onOpenSheet }: WaitingListProps) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(useReloadQueue());
  const entries = queue.entries.filter(({ status }) => status === 'waiting');
  const nextEntry = entries.find(({ returnsAt }) => !returnsAt);

  return (
    <FlatList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
          {/* The notice of a paused or closed queue also moves every row. */}
          <TapGuard layoutKey={[index, queue.paused, queue.isOpen].join()}>
            <WaitingRow entry={item} isNext={item === nextEntry} onOpenSheet={onOpenSheet} />
          </TapGuard>
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {notice}
          <Row wrap gap="xs" justify="space-between">
            <Text role="heading" variant="overline" color="accent">
              {joinDetails(t('ticket.steps.waiting'), String(entries.length))}
            </Text>
            <Text variant="label">{describeArrivalWait(queue.nextCallMin)}</Text>
          </Row>
        </Column>
      }
      ListEmptyComponent={<EmptyQueueMessage branchId={queue.branchId} />}
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          <FinishedTickets queue={queue} />
          {entries.length > 0 && (
            <ConsoleButton
              variant="dangerLink"
              label={t('queueConsole.clear.action')}
              onPress={() => onOpenSheet({ name: 'clear' })}
            />
          )}
        </Column>
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

function EmptyQueueMessage({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <StatusMessage
      illustration="queue"
      title={t('queueConsole.empty.title')}
      message={t('queueConsole.empty.message')}
      action={{
        icon: 'qr-code-outline',
        label: t('queueConsole.empty.action'),
        onPress: () => navigation.navigate('BranchCode', { branchId }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the Undo toast.
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: sizes.control + spacing.gutter,
  },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
