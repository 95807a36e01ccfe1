import { useTranslation } from 'react-i18next';

import type { JoinPreviewResponse, QuotedWindowResponse } from '../../../api/generated';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatCallWindow } from '../../../utils/tickets';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Column, GradientCard, Row, Text } from '../../ui';
import { GradientMetric } from '../ticket/GradientMetric';

interface JoinSummaryCardProps {
  preview: JoinPreviewResponse;
  /** Omitted while the queue takes no joins. */
  callWindow?: QuotedWindowResponse | null;
}

export function JoinSummaryCard({ preview, callWindow }: JoinSummaryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <GradientCard gradient={callWindow ? 'card' : 'inactive'}>
      <Row>
        <SalonPhoto
          salonName={preview.salonName}
          photoUrl={preview.coverUrl}
          height={sizes.control}
        />
        <Column grow>
          <Text variant="section" color="onPrimary" numberOfLines={3}>
            {joinDetails(preview.salonName, preview.branchName)}
          </Text>
          <Text variant="secondary" color="onGradientMuted">
            {preview.branchAddress}
          </Text>
        </Column>
      </Row>
      {callWindow && (
        <Row align="flex-start" wrap style={styles.metrics}>
          <GradientMetric value={preview.waitingCount} label={t('ticket.ahead')} />
          <GradientMetric
            value={formatCallWindow(callWindow)}
            label={t('ticket.join.likelyCalled')}
          />
        </Row>
      )}
    </GradientCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  metrics: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.onGradientFill },
}));
