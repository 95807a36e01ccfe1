import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { filterItems, type RunSectionName, type RunSelection } from './runItems';
import type { RunItemResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { sizes, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/currency';
import { joinDetails } from '../../../utils/text';
import {
  Button,
  GroupHeading,
  Icon,
  InitialsCircle,
  ListRow,
  Row,
  RowGroupItem,
  Text,
  Touchable,
  useRefreshControl,
} from '../../ui';

// Salons that owe come first, because they are the ones that the operator selects by hand.
const SECTION_NAMES = ['incoming', 'outgoing', 'on_hold', 'received', 'paid', 'skipped'] as const;

interface RunItemListProps {
  items: RunItemResponse[];
  selection: RunSelection;
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function RunItemList({ items, selection, header, onRefresh }: RunItemListProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const sections = SECTION_NAMES.map((key) => ({ key, data: filterItems(items, key) }));
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(item) => item.salonId}
      renderSectionHeader={({ section }) => (
        <SectionHeader name={section.key} items={section.data} selection={selection} />
      )}
      renderItem={({ item, index, section }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <RunItemRow item={item} selection={selection} />
        </RowGroupItem>
      )}
      ListHeaderComponent={header}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

interface SectionHeaderProps {
  name: RunSectionName;
  items: readonly RunItemResponse[];
  selection: RunSelection;
}

function SectionHeader({ name, items, selection }: SectionHeaderProps) {
  const { t } = useTranslation();
  const title = t(`operator.run.sections.${name}`);
  const selectableItems = items.filter((item) => item.canMarkPaid);
  const isAllSelected = selectableItems.every(selection.isSelected);
  const label = t(isAllSelected ? 'operator.run.selectNone' : 'operator.run.selectAll');
  return (
    <Row wrap gap="none" align="baseline" justify="space-between" style={styles.sectionHeader}>
      <GroupHeading title={joinDetails(title, String(items.length))} />
      {selectableItems.length > 0 && (
        <Button
          isCompact
          variant="link"
          label={label}
          aria-label={`${label}, ${title}`}
          onPress={() => selection.setSelected(selectableItems, !isAllSelected)}
        />
      )}
    </Row>
  );
}

function RunItemRow({ item, selection }: { item: RunItemResponse; selection: RunSelection }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { salonId, salonName, canMarkPaid } = item;
  const isSelected = selection.isSelected(item);
  const subtitles = {
    due: canMarkPaid ? item.remittanceText : t('operator.run.ownSalon'),
    on_hold: t('operator.run.onHold'),
    paid: item.reference,
    skipped: t('operator.run.skipped'),
  };
  const rowProps = {
    title: salonName,
    subtitle: item.isWithheld ? t('operator.run.withheld') : subtitles[item.status],
    trailing: <Text variant="cardTitle">{formatMoney(Math.abs(item.amountCents))}</Text>,
  };

  if (!canMarkPaid) {
    return (
      <ListRow
        {...rowProps}
        leading={<InitialsCircle name={salonName} />}
        onPress={() => navigation.navigate('OperatorSalon', { salonId })}
      />
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => selection.setSelected([item], !isSelected)}
    >
      <ListRow
        {...rowProps}
        leading={
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            color={isSelected ? 'accent' : 'controlBorder'}
            size={sizes.iconLarge}
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  sectionHeader: { alignContent: 'center', minHeight: sizes.touchTarget, marginTop: spacing.md },
});
