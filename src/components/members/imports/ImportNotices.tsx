import { useTranslation } from 'react-i18next';

import type { ImportPreviewResponse } from '../../../api/generated';
import { Banner, Card, Column, Icon, type IconName, Row, Text } from '../../ui';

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
      {cardDifferenceCount > 0 && (
        <Banner
          tone="warning"
          icon="albums-outline"
          message={t('imports.preview.differences', { count: cardDifferenceCount })}
        />
      )}
      {ignoredHeaders.length + possibleDuplicateCount + unreadablePhoneCount > 0 && (
        <Card>
          {ignoredHeaders.length > 0 && (
            <Notice
              icon="eye-off-outline"
              message={t('imports.preview.ignored', { headers: ignoredHeaders.join(', ') })}
            />
          )}
          {possibleDuplicateCount > 0 && (
            <Notice
              icon="git-merge-outline"
              message={t('imports.preview.duplicates', { count: possibleDuplicateCount })}
            />
          )}
          {unreadablePhoneCount > 0 && (
            <Notice
              icon="call-outline"
              message={t('imports.preview.unreadablePhones', { count: unreadablePhoneCount })}
            />
          )}
        </Card>
      )}
    </>
  );
}

function Notice({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} color="accent" />
      <Column grow>
        <Text variant="secondary">{message}</Text>
      </Column>
    </Row>
  );
}
