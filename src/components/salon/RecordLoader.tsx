import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SalonRecord } from '../../hooks/queries/salonRecords';
import { QueryContent } from '../states/QueryContent';
import { Screen, StackHeader, StatusMessage } from '../ui';

interface RecordLoaderProps<Item> {
  title: string;
  query: UseQueryResult<Item[]>;
  recordId: string;
  /** Renders the whole screen. */
  children: (record: Item) => ReactNode;
}

/** Finds one record in the list `query`, and renders a fallback screen until it has been found. */
export function RecordLoader<Item extends SalonRecord>({
  title,
  query,
  recordId,
  children,
}: RecordLoaderProps<Item>) {
  const { t } = useTranslation();
  const listedRecord = query.data?.find(({ id }) => id === recordId);
  // Retained after deletion, so that the record's form stays mounted until it closes itself.
  const [record, setRecord] = useState(listedRecord);
  if (listedRecord && listedRecord !== record) setRecord(listedRecord);

  if (record) return children(record);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryContent query={query}>
        {() => (
          <StatusMessage
            icon="help-outline"
            title={t('salonSetup.records.missingTitle')}
            message={t('salonSetup.records.missingMessage')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
