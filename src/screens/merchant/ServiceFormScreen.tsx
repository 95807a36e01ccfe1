import { useTranslation } from 'react-i18next';

import { RecordLoader } from '../../components/merchant/RecordLoader';
import { ServiceForm } from '../../components/services/ServiceForm';
import { useSalonServices } from '../../hooks/services';
import type { RootScreenProps } from '../../types/navigation';

export function ServiceFormScreen({ route }: RootScreenProps<'ServiceForm'>) {
  const { t } = useTranslation();
  const { serviceId } = route.params;
  const query = useSalonServices({ includesInactive: true });

  if (!serviceId) return <ServiceForm />;
  return (
    <RecordLoader title={t('services.edit')} query={query} recordId={serviceId}>
      {(service) => <ServiceForm service={service} />}
    </RecordLoader>
  );
}
