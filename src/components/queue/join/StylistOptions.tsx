import { useTranslation } from 'react-i18next';

import type { JoinChoices } from './joinChoices';
import type { JoinPreviewResponse, QuotedWindowResponse } from '../../../api/generated';
import { formatCallWindow } from '../../../utils/tickets';
import { OptionGroup } from '../../domain/Options';
import { StaffAvatar } from '../../domain/StaffAvatar';
import { OptionRow } from '../../ui';

interface StylistOptionsProps {
  title: string;
  preview: JoinPreviewResponse;
  choices: JoinChoices;
  /** Selects the staff's text for the call windows instead of the customer's. */
  isWalkIn?: boolean;
  /** Null selects any stylist. */
  onSelect: (staffId: string | null) => void;
}

/** Lists the stylists who do the chosen services, each with the call window that they give. */
export function StylistOptions({
  title,
  preview,
  choices,
  isWalkIn,
  onSelect,
}: StylistOptionsProps) {
  const { t } = useTranslation();
  const windowKey = isWalkIn ? 'queueConsole.walkIn.window' : 'ticket.join.window';
  const describeWindow = (window: QuotedWindowResponse | null) =>
    window ? t(windowKey, { window: formatCallWindow(window) }) : t('ticket.noWindow');

  return (
    <OptionGroup title={title}>
      <OptionRow
        icon="people-outline"
        title={t('ticket.anyStylist')}
        subtitle={describeWindow(preview.callWindow)}
        isSelected={choices.preferredStaffId === null}
        onPress={() => onSelect(null)}
      />
      {choices.stylists.map(({ id, displayName, photoUrl, isOnShift, callWindow }) => (
        <OptionRow
          key={id}
          leading={<StaffAvatar staff={{ id, displayName, photoUrl }} />}
          title={displayName}
          subtitle={isOnShift ? describeWindow(callWindow) : t('ticket.join.offShift')}
          isSelected={id === choices.preferredStaffId}
          onPress={() => onSelect(id)}
        />
      ))}
    </OptionGroup>
  );
}
