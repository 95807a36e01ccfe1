import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerSearch } from '../../components/operator/support/CustomerSearch';
import { ReceiptSearch } from '../../components/operator/support/ReceiptSearch';
import { ChipGroup, Screen, StackHeader, Text } from '../../components/ui';

const TARGETS = ['customer', 'order'] as const;

export function SupportScreen() {
  const { t } = useTranslation();
  const [target, setTarget] = useState<(typeof TARGETS)[number]>('customer');

  return (
    <Screen header={<StackHeader title={t('operatorSupport.title')} />}>
      <ChipGroup
        label={t('operatorSupport.summary')}
        options={TARGETS.map((value) => ({ value, label: t(`operatorSupport.${value}.title`) }))}
        value={target}
        onChange={setTarget}
      />
      {target === 'customer' ? <CustomerSearch /> : <ReceiptSearch />}
      <Text variant="secondary" align="center">
        {t('operatorSupport.search.auditNote')}
      </Text>
    </Screen>
  );
}
