import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SummaryResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useSummary } from '../../../hooks/queries/summary';
import { QueryFallback } from '../../states/QueryStatus';
import { Screen, StackHeader, StatusMessage } from '../../ui';

interface PinGuardProps {
  title: string;
  children: (summary: SummaryResponse) => ReactNode;
}

/** Renders its screen once the user has a PIN, and until then a screen that asks for one. */
export function PinGuard({ title, children }: PinGuardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const summary = useSummary();
  if (summary.data?.hasPin) return children(summary.data);

  return (
    <Screen header={<StackHeader title={title} />}>
      {summary.data ? (
        <StatusMessage
          illustration="lock"
          title={t('pin.requiredTitle')}
          message={t('pin.requiredMessage')}
          action={{ label: t('pin.set'), onPress: () => navigation.navigate('SetPin') }}
        />
      ) : (
        <QueryFallback query={summary} />
      )}
    </Screen>
  );
}
