import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceCategory, ServiceResponse } from '../../../api/generated';
import { PricePair } from '../../domain/PricePair';
import { formatServiceDetails, getServicePrices } from '../../domain/servicePrices';
import { Banner, ListRow, RowGroup, SectionHeading, Text } from '../../ui';
import { CategoryChips } from '../nearby/CategoryChips';

export function ServiceMenu({ services }: { services: ServiceResponse[] }) {
  const { t } = useTranslation();
  const [selectedCategory, setSelectedCategory] = useState<ServiceCategory>();
  const categories = [...new Set(services.map((service) => service.category))];
  // A refresh can remove the last service of the selected category.
  const category = categories.find((value) => value === selectedCategory);

  if (services.length === 0)
    return <Banner icon="cut-outline" message={t('discovery.detail.noServices')} />;
  return (
    <>
      <SectionHeading title={t('discovery.detail.services')} trailing={<PriceLegend />} />
      {categories.length > 1 && (
        <CategoryChips categories={categories} value={category} onChange={setSelectedCategory} />
      )}
      <RowGroup>
        {services
          .filter((service) => !category || service.category === category)
          .map((service) => (
            <ListRow
              key={service.id}
              title={service.name}
              subtitle={formatServiceDetails(service)}
              trailing={<PricePair {...getServicePrices(service)} />}
            />
          ))}
      </RowGroup>
    </>
  );
}

function PriceLegend() {
  const { t } = useTranslation();
  return (
    <Text variant="secondary" align="right">
      <Text variant="label" color="accent">
        {t('discovery.detail.memberPrice')}
      </Text>
      {` · ${t('discovery.detail.standardPrice')}`}
    </Text>
  );
}
