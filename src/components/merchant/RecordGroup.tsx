import { Fragment, type ReactNode } from 'react';

import { GroupHeading, RowGroup } from '../ui';

interface RecordGroupProps<Item> {
  title: string;
  records: Item[];
  renderRow: (record: Item) => ReactNode;
}

/** A heading with a count above a card of rows. Renders nothing when `records` is empty. */
export function RecordGroup<Item extends { id: string }>({
  title,
  records,
  renderRow,
}: RecordGroupProps<Item>) {
  if (records.length === 0) return null;
  return (
    <>
      <GroupHeading title={`${title} · ${records.length}`} />
      <RowGroup>
        {records.map((record) => (
          <Fragment key={record.id}>{renderRow(record)}</Fragment>
        ))}
      </RowGroup>
    </>
  );
}
