import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { MemberCodeResponse } from '../../api/generated';
import { useSecondsUntil } from '../../hooks/common/useServerTime';
import { durations } from '../../theme';
import { formatCountdown } from '../../utils/dates';
import { ShortCodeDisplay } from '../domain/ShortCodeDisplay';
import { Badge, Card, Column, StatusMessage, Text } from '../ui';

export function MemberCodeCard({ memberCode }: { memberCode: MemberCodeResponse }) {
  const { t } = useTranslation();
  const secondsUntilRenewal = useSecondsUntil(memberCode.renewsAt);
  const isExpired = useSecondsUntil(memberCode.expiresAt) === 0;

  if (isExpired) {
    return (
      <Card>
        <StatusMessage
          icon="time-outline"
          tone="neutral"
          title={t('members.code.expired')}
          message={t('members.code.expiredHint')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="section" align="center">
        {t('members.code.instruction')}
      </Text>
      <Animated.View key={memberCode.shortCode} entering={FadeIn.duration(durations.medium)}>
        <ShortCodeDisplay
          kind="member"
          code={memberCode.shortCode}
          label={t('members.code.qrLabel')}
        />
      </Animated.View>
      <Column align="center">
        <Badge
          label={
            secondsUntilRenewal > 0
              ? t('members.code.renewsIn', { time: formatCountdown(secondsUntilRenewal) })
              : t('members.code.renewing')
          }
        />
      </Column>
    </Card>
  );
}
