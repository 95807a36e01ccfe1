import type { UseQueryResult } from '@tanstack/react-query';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToApiError } from '../../api/ApiError';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { formatDateTime, formatTime } from '../../utils/dates';
import { Banner, Column, SkeletonRows, StatusMessage } from '../ui';

type QueryState = Pick<UseQueryResult, 'error' | 'dataUpdatedAt' | 'refetch'>;

/** Replaces the content of a query that has no data: offline, failed or loading. */
export function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
}: {
  query: QueryState;
  skeleton?: ReactNode;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offline.title')}
        message={t('common.offline.noData')}
      />
    );
  }
  if (query.error) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.errors.loadFailed')}
        message={convertToApiError(query.error).message}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {skeleton}
    </Column>
  );
}

/** Explains why the data of `query` may be out of date. Renders nothing while it is current. */
export function StaleDataBanner({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error, dataUpdatedAt, refetch } = query;
  const time = isToday(dataUpdatedAt) ? formatTime(dataUpdatedAt) : formatDateTime(dataUpdatedAt);

  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={t('common.offline.lastUpdated', { time })}
      />
    );
  }
  if (!error) return null;
  const { message } = convertToApiError(error);
  return (
    <Banner
      tone="danger"
      // Placeholder data, such as the previous search's results, has no `dataUpdatedAt`.
      message={dataUpdatedAt ? t('common.errors.lastUpdated', { message, time }) : message}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}
