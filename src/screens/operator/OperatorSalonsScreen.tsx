import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettlementBalanceRow } from '../../components/operator/salons/SettlementBalanceRow';
import { PagedList } from '../../components/states/PagedList';
import { Screen, SearchField, StackHeader, StatusMessage } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/common/useDebouncedValue';
import { useOperatorSalons } from '../../hooks/queries/operator';
import type { RootScreenProps } from '../../types/navigation';

export function OperatorSalonsScreen({ navigation }: RootScreenProps<'OperatorSalons'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const salonsQuery = useOperatorSalons(search);
  const emptyReason = search ? 'noResults' : 'empty';

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('operator.salons.title')} />}>
      <PagedList
        isGrouped
        query={salonsQuery}
        header={
          <SearchField
            label={t('operator.salons.search')}
            value={searchText}
            onChange={setSearchText}
          />
        }
        getKey={(settlementBalance) => settlementBalance.id}
        renderItem={(settlementBalance) => (
          <SettlementBalanceRow
            settlementBalance={settlementBalance}
            onPress={() => navigation.navigate('OperatorSalon', { salonId: settlementBalance.id })}
          />
        )}
        emptyState={
          <StatusMessage
            icon={search ? 'search-outline' : 'storefront-outline'}
            title={t(`operator.salons.${emptyReason}.title`)}
            message={t(`operator.salons.${emptyReason}.message`)}
          />
        }
      />
    </Screen>
  );
}
