import { Skeleton, SkeletonRows } from '../ui';

const FIRST_CARD_HEIGHT = 200;

export function OrderSkeleton() {
  return (
    <>
      <Skeleton height={FIRST_CARD_HEIGHT} />
      <SkeletonRows rowCount={2} />
    </>
  );
}
