import { useTranslation } from 'react-i18next';

import type { ImportPreviewResponse } from '../../../api/generated';
import { Banner } from '../../ui';

export function ImportNotices({
  preview: { columns, possibleDuplicateCount, unreadablePhoneCount, cardDifferenceCount },
}: {
  preview: ImportPreviewResponse;
}) {
  const { t } = useTranslation();
  const balanceColumn = columns.find(
    ({ isCashBalance, field }) => isCashBalance && field !== 'note',
  );
  const ignoredHeaders = columns
    .filter(({ header, field, isCashBalance }) => header && !field && !isCashBalance)
    .map((column) => column.header);

  return (
    <>
      {balanceColumn && (
        <Banner
          tone="warning"
          icon="wallet-outline"
          message={t(
            balanceColumn.field === 'uses_left'
              ? 'imports.preview.cashAsVisits'
              : 'imports.preview.cashBalance',
            { header: balanceColumn.header },
          )}
        />
      )}
      {ignoredHeaders.length > 0 && (
        <Banner
          icon="eye-off-outline"
          message={t('imports.preview.ignored', { headers: ignoredHeaders.join(', ') })}
        />
      )}
      {possibleDuplicateCount > 0 && (
        <Banner
          icon="git-merge-outline"
          message={t('imports.preview.duplicates', { count: possibleDuplicateCount })}
        />
      )}
      {unreadablePhoneCount > 0 && (
        <Banner
          icon="call-outline"
          message={t('imports.preview.unreadablePhones', { count: unreadablePhoneCount })}
        />
      )}
      {cardDifferenceCount > 0 && (
        <Banner
          tone="warning"
          icon="albums-outline"
          message={t('imports.preview.differences', { count: cardDifferenceCount })}
        />
      )}
    </>
  );
}
