import { radii } from '../../theme';
import { Skeleton } from '../ui';

const FIGURE_CARD_HEIGHT = 161;
const DETAIL_CARD_HEIGHT = 200;

export function FigureCardSkeleton() {
  return <Skeleton height={FIGURE_CARD_HEIGHT} borderRadius={radii.gradientCard} />;
}

export function ReportSkeleton() {
  return (
    <>
      <FigureCardSkeleton />
      <Skeleton height={DETAIL_CARD_HEIGHT} />
    </>
  );
}
