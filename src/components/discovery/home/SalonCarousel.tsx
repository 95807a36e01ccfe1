import { ScrollView, StyleSheet } from 'react-native';

import { selectFirstBranches } from './salonSelection';
import { SalonTile } from './SalonTile';
import type { NearbySalonResponse } from '../../../api/generated';
import { spacing } from '../../../theme';

const MAX_TILE_COUNT = 6;

interface SalonCarouselProps {
  branches: NearbySalonResponse[];
  showsWait: boolean;
}

export function SalonCarousel({ branches, showsWait }: SalonCarouselProps) {
  const salons = selectFirstBranches(branches).slice(0, MAX_TILE_COUNT);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tiles}
    >
      {salons.map((salon) => (
        <SalonTile key={salon.salonId} salon={salon} showsWait={showsWait} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
