import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { Row, RowGroup, Skeleton, SkeletonColumns } from '../../ui';

const TILE_HEIGHT = 62;
const DRAWER_ROW_COUNT = 6;

/** The payment method tiles and the cash drawer. */
export function DayCloseSkeleton() {
  return (
    <>
      <SkeletonColumns columnCount={3} height={TILE_HEIGHT} />
      <Skeleton height={spacing.lg} width="26%" />
      <RowGroup>
        {Array.from({ length: DRAWER_ROW_COUNT }, (_, index) => (
          <Row key={index} justify="space-between" style={styles.row}>
            <Skeleton height={spacing.lg} width="35%" />
            <Skeleton height={spacing.lg} width="20%" />
          </Row>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
});
