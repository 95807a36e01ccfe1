import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { PublicStylistResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { sizes, spacing } from '../../../theme';
import { formatDuration } from '../../../utils/dates';
import { StaffAvatar } from '../../domain/StaffAvatar';
import { Badge, Card, Column, ListRow, RowGroup, SectionHeading, Text } from '../../ui';
import type { StatusBadge } from '../nearby/branchStatus';

// Gives equal widths to cards with short names, of which three fill a 390 dp screen.
const MIN_CAPTION_WIDTH = 88;
const MAX_CARD_WIDTH = 200;

export function StylistCards({ stylists }: { stylists: PublicStylistResponse[] }) {
  const { t } = useTranslation();
  const [firstStylist] = stylists;
  if (!firstStylist) return null;
  return (
    <>
      <SectionHeading title={t('discovery.stylists.title')} />
      {stylists.length === 1 ? (
        <SoleStylistRow stylist={firstStylist} />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.cards}
        >
          {sortByAvailability(stylists).map((stylist) => (
            <StylistCard key={stylist.id} stylist={stylist} />
          ))}
        </ScrollView>
      )}
    </>
  );
}

function StylistCard({ stylist }: { stylist: PublicStylistResponse }) {
  const { displayName, title } = stylist;
  const badge = getAvailabilityBadge(stylist);
  return (
    <Card
      accessible
      role="group"
      aria-label={[displayName, title, badge.label].join(', ')}
      style={styles.card}
    >
      <StaffAvatar staff={stylist} size={sizes.header} />
      <Column style={styles.caption}>
        <Text variant="cardTitle" align="center" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="secondary" align="center" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      <Badge {...badge} />
    </Card>
  );
}

function SoleStylistRow({ stylist }: { stylist: PublicStylistResponse }) {
  return (
    <RowGroup>
      <ListRow
        leading={<StaffAvatar staff={stylist} size={sizes.control} />}
        title={stylist.displayName}
        subtitle={stylist.title}
        trailing={<Badge {...getAvailabilityBadge(stylist)} />}
      />
    </RowGroup>
  );
}

/** Moves the stylists with no `nextCallMin` to the end, and otherwise keeps the order. */
function sortByAvailability(stylists: PublicStylistResponse[]): PublicStylistResponse[] {
  return [...stylists].sort(
    (first, second) => Number(first.nextCallMin === null) - Number(second.nextCallMin === null),
  );
}

function getAvailabilityBadge({ nextCallMin }: PublicStylistResponse): StatusBadge {
  if (nextCallMin === null) return { label: i18n.t('discovery.stylists.absent'), tone: 'neutral' };
  if (nextCallMin === 0) return { label: i18n.t('discovery.stylists.free'), tone: 'success' };
  return { label: formatDuration(nextCallMin), tone: 'warning' };
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  cards: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: MAX_CARD_WIDTH,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  caption: { alignSelf: 'stretch', minWidth: MIN_CAPTION_WIDTH },
});
