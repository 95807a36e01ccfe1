import type { JoinPreviewResponse, QuotedWindowResponse } from '../../../api/generated';
import { radii, sizes, spacing } from '../../../theme';
import { formatBranchTitle } from '../../../utils/text';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Card, Column, Row, Separator, Skeleton, Text } from '../../ui';
import { WaitMetrics } from '../ticket/WaitMetrics';

interface JoinSummaryCardProps {
  preview: JoinPreviewResponse;
  /** Omitted while the queue accepts no joins, and null when there is no estimate. */
  callWindow?: QuotedWindowResponse | null;
}

export function JoinSummaryCard({ preview, callWindow }: JoinSummaryCardProps) {
  return (
    <Card>
      <Row>
        <SalonPhoto
          salonName={preview.salonName}
          photoUrl={preview.coverUrl}
          height={sizes.control}
        />
        <Column grow>
          <Text variant="section" numberOfLines={3}>
            {formatBranchTitle(preview.salonName, preview.branchName)}
          </Text>
          <Text variant="secondary">{preview.branchAddress}</Text>
        </Column>
      </Row>
      {callWindow !== undefined && (
        <>
          <Separator />
          <WaitMetrics aheadCount={preview.waitingCount} callWindow={callWindow} />
        </>
      )}
    </Card>
  );
}

export function JoinSummarySkeleton() {
  return (
    <Card>
      <Row>
        <Skeleton height={sizes.control} width={sizes.control} borderRadius={radii.input} />
        <Column grow gap="sm">
          <Skeleton height={spacing.lg} width="65%" />
          <Skeleton height={spacing.md} width="45%" />
        </Column>
      </Row>
      <Separator />
      <Row justify="space-around">
        <Skeleton height={sizes.touchTarget} width="35%" />
        <Skeleton height={sizes.touchTarget} width="35%" />
      </Row>
    </Card>
  );
}
