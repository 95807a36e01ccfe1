import type { JoinPreviewResponse, QuotedWindowResponse } from '../../../api/generated';
import { sizes } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Card, Column, Row, Separator, Text } from '../../ui';
import { WaitMetrics } from '../ticket/WaitMetrics';

interface JoinSummaryCardProps {
  preview: JoinPreviewResponse;
  /** Omitted while the queue takes no joins, and null when no time can be promised. */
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
            {joinDetails(preview.salonName, preview.branchName)}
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
