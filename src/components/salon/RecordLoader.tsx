import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordKind, SalonRecord } from '../../hooks/queries/salonRecords';
import { FormLoader } from '../forms/FormLoader';
import { QueryContent } from '../states/QueryContent';
import { Screen, StackHeader, StatusMessage } from '../ui';

interface RecordLoaderProps<Item> {
  title: string;
  kind: RecordKind;
  query: UseQueryResult<Item[]>;
  recordId: string;
  /** Renders the whole screen. */
  children: (record: Item) => ReactNode;
}

/** Reloads the list `query` and renders the form of one of its records. */
export function RecordLoader<Item extends SalonRecord>({
  title,
  kind,
  query,
  recordId,
  children,
}: RecordLoaderProps<Item>) {
  const { t } = useTranslation();
  const listedRecord = query.data?.find(({ id }) => id === recordId);
  // Retained after deletion, so that the record's form stays mounted until it closes itself.
  const [record, setRecord] = useState(listedRecord);
  if (listedRecord && listedRecord !== record) setRecord(listedRecord);

  const missingRecordScreen = (
    <Screen header={<StackHeader title={title} />}>
      <QueryContent query={query}>
        {() => (
          <StatusMessage
            icon="help-outline"
            title={t(`salonSetup.records.missingTitle.${kind}`)}
            message={t('salonSetup.records.missingMessage')}
          />
        )}
      </QueryContent>
    </Screen>
  );

  return (
    <FormLoader title={title} query={query}>
      {() => (record ? children(record) : missingRecordScreen)}
    </FormLoader>
  );
}
