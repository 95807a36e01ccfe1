import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ConsoleButton } from './ConsoleButton';
import { ShiftSheet } from './ShiftSheet';
import type { QueueResponse } from '../../api/generated';
import { useSetQueuePause } from '../../hooks/queue';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button, Row } from '../ui';

// On a narrower screen, the three buttons fit in one row only without their icons.
const MIN_WIDTH_WITH_ICONS = 375;

export function QueueToolbar({ queue }: { queue: QueueResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { branchId, paused, stylists } = queue;
  const setPause = useSetQueuePause(branchId);
  const [isShiftSheetOpen, setIsShiftSheetOpen] = useState(false);
  const showsIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  const onShiftCount = stylists.filter(({ isOnShift }) => isOnShift).length;

  return (
    <Row gap="sm" wrap>
      <Button
        grow
        isCompact
        variant="secondary"
        icon={showsIcons ? 'people-outline' : undefined}
        label={t('queueConsole.shifts.summary', { count: onShiftCount })}
        onPress={() => setIsShiftSheetOpen(true)}
      />
      <ConsoleButton
        grow
        variant="secondary"
        icon={showsIcons ? 'add' : undefined}
        label={t('queueConsole.walkIn.action')}
        onPress={() => navigation.navigate('WalkIn', { branchId })}
      />
      <ConsoleButton
        grow
        variant={paused ? 'primary' : 'secondary'}
        icon={showsIcons && !paused ? 'pause' : undefined}
        label={t(paused ? 'queueConsole.pause.resume' : 'queueConsole.pause.action')}
        isLoading={setPause.isPending}
        onPress={() => setPause.mutate(!paused)}
      />
      {isShiftSheetOpen && <ShiftSheet queue={queue} onClose={() => setIsShiftSheetOpen(false)} />}
    </Row>
  );
}
