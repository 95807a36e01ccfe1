import { sizes, spacing } from '../../../theme';
import { Row, Skeleton, SkeletonColumns, SkeletonRows } from '../../ui';

const TILE_HEIGHT = 146;

/** The toolbar, two stylist tiles and the waiting list. */
export function QueueSkeleton() {
  return (
    <>
      <SkeletonColumns columnCount={3} height={sizes.touchTarget} />
      <SkeletonColumns columnCount={2} height={TILE_HEIGHT} />
      <Row justify="space-between">
        <Skeleton height={spacing.lg} width="22%" />
        <Skeleton height={spacing.lg} width="55%" />
      </Row>
      <SkeletonRows />
    </>
  );
}
