import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderForm } from './useOrderForm';
import { useStylists } from './useStylists';
import type { DraftLine } from '../../../api/generated';
import { Button, Column, Sheet } from '../../ui';
import { StylistChips } from '../StylistChips';
import type { Stylist } from '../stylists';

export interface LineEditorProps {
  form: OrderForm;
  line: DraftLine;
  onSave: (line: DraftLine) => void;
  /** Omitted for a line that is not on the order yet. */
  onRemove?: () => void;
  onClose: () => void;
}

interface LineSheetProps extends Pick<LineEditorProps, 'onRemove' | 'onClose'> {
  title: string;
  subtitle?: string;
  onSubmit: () => void;
}

export function LineSheet({
  onSubmit,
  onRemove,
  onClose,
  ...sheetProps
}: PropsWithChildren<LineSheetProps>) {
  const { t } = useTranslation();
  const footer = (
    <Column gap="xs">
      <Button label={t(onRemove ? 'common.save' : 'checkout.line.add')} onPress={onSubmit} />
      {onRemove && (
        <Button
          variant="dangerLink"
          label={t('checkout.line.remove')}
          onPress={() => {
            onRemove();
            onClose();
          }}
        />
      )}
    </Column>
  );
  return <Sheet footer={footer} onClose={onClose} {...sheetProps} />;
}

interface LineStylistFieldProps extends Pick<LineEditorProps, 'form' | 'line'> {
  label: string;
  staffId: string;
  onChange: (stylist: Stylist) => void;
}

/** Offers the staff who do the line's category, and the line's own stylist even if removed. */
export function LineStylistField({ form, line, ...chipProps }: LineStylistFieldProps) {
  const stylists = useStylists(form.branchId).listStylists(line.category);
  const { staffId, staffName, staffPhotoUrl } = line;
  const isListed = stylists.some((stylist) => stylist.staffId === staffId);
  return (
    <StylistChips
      stylists={isListed ? stylists : [{ staffId, staffName, staffPhotoUrl }, ...stylists]}
      {...chipProps}
    />
  );
}
