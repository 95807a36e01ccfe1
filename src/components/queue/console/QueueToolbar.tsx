import { useTranslation } from 'react-i18next';

import type { OpenSheet } from './consoleSheetState';
import type { QueueResponse } from '../../../api/generated';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useSetQueuePause } from '../../../hooks/queries/queue';
import { ToolbarButton } from '../../domain/ToolbarButton';
import { Row } from '../../ui';

export function QueueToolbar({
  queue,
  onOpenSheet,
}: {
  queue: QueueResponse;
  onOpenSheet: OpenSheet;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { branchId, paused, stylists } = queue;
  const setPause = useSetQueuePause(branchId);
  const isOnline = useIsOnline();
  const onShiftCount = stylists.filter(({ isOnShift }) => isOnShift).length;

  return (
    <Row gap="sm" wrap>
      <ToolbarButton
        icon="people-outline"
        label={t('queueConsole.shifts.summary', { count: onShiftCount })}
        onPress={() => onOpenSheet({ name: 'shifts' })}
      />
      <ToolbarButton
        icon="add"
        disabled={!isOnline}
        label={t('queueConsole.walkIn.action')}
        onPress={() => navigation.navigate('WalkIn', { branchId })}
      />
      <ToolbarButton
        variant={paused ? 'primary' : 'secondary'}
        icon={paused ? undefined : 'pause'}
        disabled={!isOnline}
        label={t(paused ? 'queueConsole.pause.resume' : 'queueConsole.pause.action')}
        isLoading={setPause.isPending}
        onPress={() => setPause.mutate(!paused)}
      />
    </Row>
  );
}
