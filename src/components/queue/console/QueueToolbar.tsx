import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftSheet } from './ShiftSheet';
import type { QueueResponse } from '../../../api/generated';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useSetQueuePause } from '../../../hooks/queries/queue';
import { ToolbarButton } from '../../domain/ToolbarButton';
import { Row } from '../../ui';

export function QueueToolbar({ queue }: { queue: QueueResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { branchId, paused, stylists } = queue;
  const setPause = useSetQueuePause(branchId);
  const [isShiftSheetOpen, setIsShiftSheetOpen] = useState(false);
  const isOnline = useIsOnline();
  const onShiftCount = stylists.filter(({ isOnShift }) => isOnShift).length;

  return (
    <Row gap="sm" wrap>
      <ToolbarButton
        icon="people-outline"
        label={t('queueConsole.shifts.summary', { count: onShiftCount })}
        onPress={() => setIsShiftSheetOpen(true)}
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
      {isShiftSheetOpen && <ShiftSheet queue={queue} onClose={() => setIsShiftSheetOpen(false)} />}
    </Row>
  );
}
