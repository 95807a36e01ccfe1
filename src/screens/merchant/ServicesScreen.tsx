import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceCategory, type ServiceResponse } from '../../api/generated';
import { RecordList } from '../../components/salon/RecordList';
import { ServiceRow } from '../../components/salon/ServiceRow';
import { Button, Screen, SearchField, StackHeader, StatusMessage } from '../../components/ui';
import { useSalonServices } from '../../hooks/queries/services';
import type { RootScreenProps } from '../../types/navigation';
import { matchesSearch } from '../../utils/text';

const MIN_COUNT_FOR_SEARCH = 10;

export function ServicesScreen({ navigation }: RootScreenProps<'Services'>) {
  const { t } = useTranslation();
  const query = useSalonServices({ includesInactive: true });
  const [searchText, setSearchText] = useState('');
  const services = query.data ?? [];
  const matches = services.filter(({ name }) => matchesSearch(name, searchText));
  const addAction = {
    label: t('services.add'),
    onPress: () => navigation.navigate('ServiceForm', {}),
  };

  const renderRow = (service: ServiceResponse) => (
    <ServiceRow
      key={service.id}
      service={service}
      onPress={() => navigation.navigate('ServiceForm', { serviceId: service.id })}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('services.title')}
          trailing={
            <Button
              variant="link"
              label={t('services.tax.link')}
              onPress={() => navigation.navigate('TaxSettings')}
            />
          }
        />
      }
      footer={services.length > 0 && !searchText && <Button icon="add" {...addAction} />}
    >
      <RecordList
        query={query}
        header={
          (services.length >= MIN_COUNT_FOR_SEARCH || searchText !== '') && (
            <SearchField label={t('services.search')} value={searchText} onChange={setSearchText} />
          )
        }
        sections={[
          ...Object.values(ServiceCategory).map((category) => ({
            title: t(`common.category.${category}`),
            data: matches
              .filter((item) => item.active && item.category === category)
              .map(renderRow),
          })),
          {
            title: t('salonSetup.records.deactivatedGroup'),
            data: matches.filter((item) => !item.active).map(renderRow),
          },
        ]}
        emptyState={
          searchText ? (
            <StatusMessage
              icon="search-outline"
              title={t('services.noResults.title')}
              message={t('services.noResults.message')}
            />
          ) : (
            <StatusMessage
              illustration="hair"
              title={t('services.empty.title')}
              message={t('services.empty.message')}
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
