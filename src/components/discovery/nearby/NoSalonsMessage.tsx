import { useTranslation } from 'react-i18next';

import { useCities } from '../../../hooks/queries/discovery';
import { QueryContent } from '../../states/QueryContent';
import { StatusMessage } from '../../ui';

/** Replaces a salon list that has no city: the cities are loading, failed to load or are none. */
export function NoSalonsMessage() {
  const { t } = useTranslation();
  const citiesQuery = useCities();
  return (
    <QueryContent query={citiesQuery}>
      {() => (
        <StatusMessage
          illustration="salon"
          title={t('discovery.empty.title')}
          message={t('discovery.empty.message')}
          action={{
            variant: 'secondary',
            label: t('discovery.empty.action'),
            onPress: citiesQuery.refetch,
          }}
        />
      )}
    </QueryContent>
  );
}
