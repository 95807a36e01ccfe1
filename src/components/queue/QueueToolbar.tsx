import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsoleButton } from './ConsoleButton';
import { ShiftSheet } from './ShiftSheet';
import type { QueueResponse } from '../../api/generated';
import { useSetQueuePause } from '../../hooks/queue';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button, Row } from '../ui';

export function QueueToolbar({ queue }: { queue: QueueResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { branchId, paused, stylists } = queue;
  const setPause = useSetQueuePause(branchId);
  const [isShiftSheetOpen, setIsShiftSheetOpen] = useState(false);
  const onShiftCount = stylists.filter(({ isOnShift }) => isOnShift).length;

  return (
    <Row gap="sm" wrap>
      <Button
        grow
        isCompact
        variant="secondary"
        icon="people-outline"
        label={t('queueConsole.shifts.summary', { count: onShiftCount })}
        onPress={() => setIsShiftSheetOpen(true)}
      />
      <ConsoleButton
        grow
        variant="secondary"
        icon="add"
        label={t('queueConsole.walkIn.action')}
        onPress={() => navigation.navigate('WalkIn', { branchId })}
      />
      <ConsoleButton
        grow
        variant={paused ? 'primary' : 'secondary'}
        icon={paused ? undefined : 'pause'}
        label={t(paused ? 'queueConsole.pause.resume' : 'queueConsole.pause.action')}
        isLoading={setPause.isPending}
        onPress={() => setPause.mutate(!paused)}
      />
      {isShiftSheetOpen && <ShiftSheet queue={queue} onClose={() => setIsShiftSheetOpen(false)} />}
    </Row>
  );
}
