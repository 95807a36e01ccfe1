import { useTranslation } from 'react-i18next';

import { describeUndo, formatGuestsAndCards, UndoImportButton } from './UndoImportButton';
import type { ImportResponse } from '../../../api/generated';
import { useImports } from '../../../hooks/queries/imports';
import { useCalendar } from '../../../hooks/queries/selectedBranch';
import { i18n } from '../../../i18n';
import { formatDateTime } from '../../../utils/dates';
import { Banner, Button, GroupHeading, ListRow, RowGroup } from '../../ui';

/** Renders nothing while it loads, because most salons have no earlier import. */
export function ImportHistory() {
  const { t } = useTranslation();
  const { timeZone } = useCalendar();
  const importsQuery = useImports();
  const memberImports = importsQuery.data ?? [];

  return (
    <>
      {memberImports.length > 0 && (
        <>
          <GroupHeading title={t('imports.history.heading')} />
          <RowGroup>
            {memberImports.map((memberImport) => (
              <ListRow
                key={memberImport.id}
                title={memberImport.fileName}
                subtitle={`${formatDateTime(memberImport.updatedAt, timeZone)}\n${describeImport(memberImport)}`}
                trailing={
                  memberImport.canUndo && (
                    <UndoImportButton memberImport={memberImport} label={t('imports.undo.short')} />
                  )
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {importsQuery.isError && (
        <Banner
          tone="warning"
          message={t('imports.history.failed')}
          action={{ label: t('common.retry'), onPress: () => void importsQuery.refetch() }}
        />
      )}
      {importsQuery.hasNextPage && (
        <Button
          variant="link"
          label={t('imports.history.more')}
          isLoading={importsQuery.isFetchingNextPage}
          onPress={() => void importsQuery.fetchNextPage()}
        />
      )}
    </>
  );
}

function describeImport(memberImport: ImportResponse): string {
  const { status, undoneAt, guestCount, cardCount } = memberImport;
  if (status !== 'succeeded') return i18n.t(`imports.status.${status}`);
  return undoneAt ? describeUndo(memberImport) : formatGuestsAndCards(guestCount, cardCount);
}
