import { useTranslation } from 'react-i18next';

import type { SummaryResponse } from '../../api/generated';
import { useSecondsUntil } from '../../hooks/common/useServerTime';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { formatTime } from '../../utils/dates';
import { ListRow, RowGroup } from '../ui';

export function WalletSettings({ summary }: { summary: SummaryResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { hasPin, balanceCents } = summary;
  const pinLockedUntil = useSecondsUntil(summary.pinLockedUntil) > 0 && summary.pinLockedUntil;

  return (
    <RowGroup>
      <ListRow
        icon="lock-closed-outline"
        iconTone={hasPin && !pinLockedUntil ? 'accent' : 'warning'}
        title={t('pin.title')}
        subtitle={
          pinLockedUntil
            ? t('wallet.pinLocked', { time: formatTime(pinLockedUntil) })
            : t(hasPin ? 'wallet.pinSet' : 'wallet.pinNotSet')
        }
        onPress={() => navigation.navigate('SetPin')}
      />
      {balanceCents > 0 && (
        <ListRow
          icon="arrow-up"
          title={t('wallet.withdrawal.title')}
          subtitle={t('wallet.withdrawal.subtitle')}
          onPress={() => navigation.navigate('RequestWithdrawal')}
        />
      )}
    </RowGroup>
  );
}
