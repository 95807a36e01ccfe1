import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueEntryResponse, QueueResponse } from '../../../api/generated';
import { useUpdateTicket } from '../../../hooks/queries/queue';
import { useSalonServices } from '../../../hooks/queries/services';
import { showSuccessToast } from '../../../services/toasts';
import { isQualifiedForServices } from '../../../utils/tickets';
import { SubmitButton } from '../../forms/SubmitButton';
import { StylistChips } from '../../orders/StylistChips';
import { convertToStylist } from '../../orders/stylists';
import { QueryFallback } from '../../states/QueryStatus';
import { Banner, Sheet } from '../../ui';
import { ServiceOptions } from '../join/ServiceOptions';

interface EditTicketSheetProps {
  entry: QueueEntryResponse;
  queue: QueueResponse;
  onClose: () => void;
}

/** Edits the services, and the preferred stylist or, after the call, the called one. */
export function EditTicketSheet({ entry, queue, onClose }: EditTicketSheetProps) {
  const { t } = useTranslation();
  const servicesQuery = useSalonServices({ includesInactive: true });
  const updateTicket = useUpdateTicket(entry.id);
  const isWaiting = entry.status === 'waiting';
  const initialServiceIds = entry.services.map(({ id }) => id);
  const initialStaffId = isWaiting ? entry.preferredStaffId : entry.calledStaffId;
  const [serviceIds, setServiceIds] = useState(initialServiceIds);
  const [chosenStaffId, setChosenStaffId] = useState(initialStaffId);

  const services = servicesQuery.data?.filter(
    ({ id, active }) => active || initialServiceIds.includes(id),
  );
  const chosenServices = services?.filter(({ id }) => serviceIds.includes(id)) ?? entry.services;
  const stylists = queue.stylists.filter(
    (stylist) =>
      isQualifiedForServices(stylist, chosenServices) || stylist.id === entry.calledStaffId,
  );
  const staffId = stylists.find(({ id }) => id === chosenStaffId)?.id ?? entry.calledStaffId;

  function saveChanges() {
    const staffChange = isWaiting ? { preferredStaffId: staffId } : { colleagueStaffId: staffId };
    updateTicket.mutate(
      {
        ...(serviceIds.join() !== initialServiceIds.join() && { serviceIds }),
        ...(staffId !== initialStaffId && staffChange),
      },
      {
        onSuccess: ({ number }) => {
          onClose();
          showSuccessToast(t('queueConsole.edit.success', { number }));
        },
      },
    );
  }

  return (
    <Sheet
      title={t('queueConsole.edit.title', { number: entry.number })}
      subtitle={entry.displayName}
      footer={
        <SubmitButton
          label={t('common.save')}
          isLoading={updateTicket.isPending}
          disabled={serviceIds.length === 0}
          errorMessage={updateTicket.error?.message}
          onPress={saveChanges}
        />
      }
      onClose={onClose}
    >
      <StylistChips
        label={t('queueConsole.walkIn.stylistHeading')}
        stylists={stylists.map(convertToStylist)}
        staffId={staffId}
        onChange={(stylist) => setChosenStaffId(stylist.staffId)}
        onClear={isWaiting ? () => setChosenStaffId(null) : undefined}
      />
      {entry.isBilled ? (
        <Banner message={t('queueConsole.edit.hasOrder')} />
      ) : services ? (
        <ServiceOptions
          title={t('queueConsole.walkIn.serviceHeading')}
          services={services}
          staffId={staffId}
          isStandardOnly={entry.isGuest && !entry.holderNumber}
          selectedIds={serviceIds}
          onChange={setServiceIds}
        />
      ) : (
        <QueryFallback query={servicesQuery} />
      )}
    </Sheet>
  );
}
