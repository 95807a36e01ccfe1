import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { TimeZoneResponse } from '../../../api/generated';
import { useTimeZones } from '../../../hooks/queries/branches';
import { formatBranchTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { formatZoneCity, getRegionPrefix, searchTimeZones } from '../../../utils/timeZones';
import { QueryContent } from '../../states/QueryContent';
import { Banner, Column, OptionList, OptionRow, SearchField, Sheet, StatusMessage } from '../../ui';

const MAX_VISIBLE_ZONES = 40;

interface SelectionProps {
  selectedName: string;
  onSelect: (zoneName: string) => void;
}

export function TimeZoneSheet({ onClose, ...selection }: SelectionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const zonesQuery = useTimeZones();
  const [searchText, setSearchText] = useState('');
  const filterText = searchText || getRegionPrefix(selection.selectedName);
  // Stops the sheet from collapsing under the search field as the results narrow.
  const minHeight = useWindowDimensions().height / 2;

  return (
    <Sheet title={t('branches.timeZone.title')} onClose={onClose}>
      <SearchField
        label={t('branches.timeZone.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <Column gap="sm" style={{ minHeight }}>
        <QueryContent query={zonesQuery}>
          {(zones) => <ZoneOptions zones={searchTimeZones(zones, filterText)} {...selection} />}
        </QueryContent>
      </Column>
    </Sheet>
  );
}

function ZoneOptions({
  zones,
  selectedName,
  onSelect,
}: SelectionProps & { zones: TimeZoneResponse[] }) {
  const { t } = useTranslation();
  if (zones.length === 0) {
    return (
      <StatusMessage
        icon="search-outline"
        title={t('branches.timeZone.noResults')}
        message={t('branches.timeZone.noResultsHint')}
      />
    );
  }
  const sortedZones = [
    ...zones.filter(({ name }) => name === selectedName),
    ...zones.filter(({ name }) => name !== selectedName),
  ];
  return (
    <>
      <OptionList label={t('branches.timeZone.title')}>
        {sortedZones.slice(0, MAX_VISIBLE_ZONES).map(({ name, country, localTime }) => (
          <OptionRow
            key={name}
            title={formatZoneCity(name)}
            subtitle={joinDetails(country, formatBranchTime(localTime))}
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        ))}
      </OptionList>
      {zones.length > MAX_VISIBLE_ZONES && <Banner message={t('branches.timeZone.moreResults')} />}
    </>
  );
}
