import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SalonPositionRow } from '../../components/operator/SalonPositionRow';
import { PagedList } from '../../components/states/PagedList';
import { Screen, SearchField, StackHeader, StatusMessage } from '../../components/ui';
import { useOperatorSalons } from '../../hooks/operator';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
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
        getKey={(position) => position.id}
        renderItem={(position) => (
          <SalonPositionRow
            position={position}
            onPress={() => navigation.navigate('OperatorSalon', { salonId: position.id })}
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
