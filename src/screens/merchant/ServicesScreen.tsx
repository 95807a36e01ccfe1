import { useTranslation } from 'react-i18next';

import { ServiceCategory, type ServiceResponse } from '../../api/generated';
import { CATEGORY_ICONS } from '../../components/domain/categoryIcons';
import { PricePair } from '../../components/domain/PricePair';
import { RecordGroup } from '../../components/merchant/RecordGroup';
import { QueryContent } from '../../components/states/QueryContent';
import { Button, ListRow, Screen, StackHeader, StatusMessage } from '../../components/ui';
import { useSalonServices } from '../../hooks/services';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { RootScreenProps } from '../../types/navigation';
import { formatDuration } from '../../utils/dates';

export function ServicesScreen({ navigation }: RootScreenProps<'Services'>) {
  const { t } = useTranslation();
  const query = useSalonServices({ includesInactive: true });
  const addAction = {
    label: t('services.add'),
    onPress: () => navigation.navigate('ServiceForm', {}),
  };

  return (
    <Screen
      header={<StackHeader title={t('services.title')} />}
      footer={Boolean(query.data?.length) && <Button icon="add" {...addAction} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(services) =>
          services.length > 0 ? (
            <ServiceGroups services={services} />
          ) : (
            <StatusMessage
              icon="cut-outline"
              title={t('services.empty.title')}
              message={t('services.empty.message')}
              action={addAction}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function ServiceGroups({ services }: { services: ServiceResponse[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  const renderRow = (service: ServiceResponse) => (
    <ListRow
      icon={CATEGORY_ICONS[service.category]}
      iconTone={service.active ? 'accent' : 'neutral'}
      title={service.name}
      subtitle={formatDuration(service.durationMin)}
      trailing={<PricePair {...service} />}
      onPress={() => navigation.navigate('ServiceForm', { serviceId: service.id })}
    />
  );

  return (
    <>
      {Object.values(ServiceCategory).map((category) => (
        <RecordGroup
          key={category}
          title={t(`common.category.${category}`)}
          records={services.filter((service) => service.active && service.category === category)}
          renderRow={renderRow}
        />
      ))}
      <RecordGroup
        title={t('salonSetup.records.deactivatedGroup')}
        records={services.filter((service) => !service.active)}
        renderRow={renderRow}
      />
    </>
  );
}
