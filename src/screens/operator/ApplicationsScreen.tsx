import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/states/PagedList';
import { InitialsCircle, ListRow, Screen, StackHeader, StatusMessage } from '../../components/ui';
import { usePendingApplications } from '../../hooks/queries/operator';
import type { RootScreenProps } from '../../types/navigation';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function ApplicationsScreen({ navigation }: RootScreenProps<'Applications'>) {
  const { t } = useTranslation();
  const applicationsQuery = usePendingApplications();

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('operator.applications.title')} />}>
      <PagedList
        isGrouped
        query={applicationsQuery}
        getKey={(application) => application.id}
        renderItem={({ salonId, salonName, salonStatus, createdAt }) => (
          <ListRow
            leading={<InitialsCircle name={salonName} />}
            title={salonName}
            subtitle={joinDetails(
              t(`operator.applications.${salonStatus === 'pending' ? 'newSalon' : 'change'}`),
              formatDateTime(createdAt),
            )}
            onPress={() => navigation.navigate('SalonReview', { salonId })}
          />
        )}
        emptyState={
          <StatusMessage
            icon="checkmark-done-outline"
            title={t('operator.applications.emptyTitle')}
            message={t('operator.applications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
