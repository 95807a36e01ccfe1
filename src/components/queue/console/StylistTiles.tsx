import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { OpenSheet } from './consoleSheetState';
import { CustomerTile, IdleTile } from './StylistTile';
import { TapGuard } from './TapGuard';
import type {
  QueueEntryResponse,
  QueueResponse,
  QueueStylistResponse,
} from '../../../api/generated';
import { spacing } from '../../../theme';
import { ListRow, RowGroup } from '../../ui';

const TILE_WIDTH = 168;
const MAX_TILE_SCALE = 1.6;

type Tile = { key: string } & ({ entry: QueueEntryResponse } | { stylist: QueueStylistResponse });

interface StylistTilesProps {
  queue: QueueResponse;
  /** The ticket whose tile scrolls into view. */
  revealedTicketId: string | null;
  onRevealed: () => void;
  onOpenSheet: OpenSheet;
}

export function StylistTiles({
  queue,
  revealedTicketId,
  onRevealed,
  onOpenSheet,
}: StylistTilesProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const tiles = listTiles(queue);
  const tileWidth = TILE_WIDTH * Math.min(Math.max(fontScale, 1), MAX_TILE_SCALE);
  const revealedIndex = tiles.findIndex(({ key }) => key === revealedTicketId);

  useEffect(() => {
    if (revealedIndex < 0) return;
    const maxOffset = revealedIndex * (tileWidth + spacing.sm);
    const minOffset = maxOffset + tileWidth + 2 * spacing.gutter - width;
    const x = Math.min(maxOffset, Math.max(minOffset, scrollOffset.current));
    scrollView.current?.scrollTo({ x });
    onRevealed();
  }, [revealedIndex, tileWidth, width, onRevealed]);

  if (tiles.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="people-outline"
          iconTone="warning"
          title={t('queueConsole.shifts.emptyTitle')}
          subtitle={t('queueConsole.shifts.emptyDetail')}
          onPress={() => onOpenSheet({ name: 'shifts' })}
        />
      </RowGroup>
    );
  }
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      scrollEventThrottle={100}
      onScroll={(event) => (scrollOffset.current = event.nativeEvent.contentOffset.x)}
    >
      {tiles.map((tile, index) => (
        <TapGuard
          key={tile.key}
          layoutKey={`${index}:${getActionKey(tile)}`}
          style={{ minWidth: tileWidth }}
        >
          {'entry' in tile ? (
            <CustomerTile entry={tile.entry} queue={queue} onOpenSheet={onOpenSheet} />
          ) : (
            <IdleTile stylist={tile.stylist} queue={queue} onOpenSheet={onOpenSheet} />
          )}
        </TapGuard>
      ))}
    </ScrollView>
  );
}

/** Returns a tile for each called or serving ticket and each idle stylist, in the staff's order. */
function listTiles({ stylists, entries }: QueueResponse): Tile[] {
  // A stylist who has left the branch during a visit is in `entries` only.
  const staffIds = new Set([
    ...stylists.map(({ id }) => id),
    ...entries.flatMap(({ calledStaffId }) => calledStaffId ?? []),
  ]);
  return [...staffIds].flatMap((staffId): Tile[] => {
    const ownEntries = entries.filter(({ calledStaffId }) => calledStaffId === staffId);
    if (ownEntries.length > 0) return ownEntries.map((entry) => ({ key: entry.id, entry }));
    return stylists
      .filter(({ id, isOnShift, categories }) => id === staffId && isOnShift && categories.length)
      .map((stylist) => ({ key: staffId, stylist }));
  });
}

/** Returns a value that changes with the action of the tile's button. */
function getActionKey(tile: Tile): string | null {
  return 'entry' in tile
    ? tile.entry.status
    : (tile.stylist.breakEndsAt ?? tile.stylist.nextTicketId);
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
