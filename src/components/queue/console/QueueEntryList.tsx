import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntrySheetState } from './EntryActionsSheet';
import { EntrySheet } from './EntrySheet';
import { QueueEntryCard } from './QueueEntryCard';
import type { QueueResponse } from '../../../api/generated';
import { joinDetails } from '../../../utils/text';
import { Column, GroupHeading } from '../../ui';

const GROUP_STATUSES = ['waiting', 'called', 'serving'] as const;

export function QueueEntryList({ queue }: { queue: QueueResponse }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<EntrySheetState | null>(null);
  const groups = GROUP_STATUSES.map((status) => ({
    status,
    entries: queue.entries.filter((entry) => entry.status === status),
  })).filter(({ entries }) => entries.length > 0);

  return (
    <>
      {groups.map(({ status, entries }) => (
        <Column key={status} gap="sm">
          <GroupHeading
            title={joinDetails(t(`queueConsole.groups.${status}`), String(entries.length))}
          />
          {entries.map((entry, index) => (
            <QueueEntryCard
              key={entry.id}
              {...entry}
              isNext={status === 'waiting' && index === 0}
              onOpenSheet={setSheet}
            />
          ))}
        </Column>
      ))}
      {sheet && <EntrySheet {...sheet} queue={queue} onChange={setSheet} />}
    </>
  );
}
