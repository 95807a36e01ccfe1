import { useTranslation } from 'react-i18next';

import type { JoinPreviewResponse, QuotedWindowResponse } from '../../../api/generated';
import { joinDetails } from '../../../utils/text';
import { formatCallWindow } from '../../../utils/tickets';
import { OptionGroup, PersonOption } from '../../domain/Options';
import { OptionRow } from '../../ui';

interface StylistOptionsProps {
  preview: JoinPreviewResponse;
  /** Undefined selects any stylist. */
  selectedId: string | undefined;
  onSelect: (staffId: string | undefined) => void;
}

export function StylistOptions({ preview, selectedId, onSelect }: StylistOptionsProps) {
  const { t } = useTranslation();
  const describeWindow = (window: QuotedWindowResponse | null) =>
    window && t('ticket.likelyCalled', { window: formatCallWindow(window) });

  return (
    <OptionGroup title={t('ticket.join.stylistHeading')}>
      <OptionRow
        icon="people-outline"
        title={t('ticket.anyStylist')}
        subtitle={describeWindow(preview.callWindow)}
        isSelected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {preview.stylists.map(({ id, displayName, isOnShift, callWindow }) => (
        <PersonOption
          key={id}
          name={displayName}
          detail={joinDetails(!isOnShift && t('ticket.join.offShift'), describeWindow(callWindow))}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </OptionGroup>
  );
}
