import type { NearbySalonResponse, VisitedSalonResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { sizes } from '../../../theme';
import { formatBranchTitle } from '../../../utils/text';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Badge, ListRow } from '../../ui';
import { getWaitBadge } from '../nearby/branchStatus';

interface SalonWaitRowProps {
  salon: NearbySalonResponse | VisitedSalonResponse;
  subtitle: string;
  /** False when the salon's `status` is out of date. */
  showsWait?: boolean;
}

export function SalonWaitRow({ salon, subtitle, showsWait = true }: SalonWaitRowProps) {
  const navigation = useRootNavigation();
  const { salonId, branchId, name } = salon;
  return (
    <ListRow
      leading={<SalonPhoto salonName={name} photoUrl={salon.coverUrl} height={sizes.control} />}
      title={formatBranchTitle(name, salon.branchName)}
      subtitle={subtitle}
      trailing={showsWait && <Badge {...getWaitBadge(salon.status)} />}
      onPress={() => navigation.navigate('SalonDetail', { salonId, branchId })}
    />
  );
}
