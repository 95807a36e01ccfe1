import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type SalonPositionResponse, TransferDirection } from '../../api/generated';
import { useRecordTransfer } from '../../hooks/operator';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import { formatAmountInput } from '../../utils/currency';
import { amountCentsSchema, nameSchema } from '../../utils/fieldSchemas';
import { FormAmountField } from '../forms/FormAmountField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { Banner, Column, OptionRow, RowGroup } from '../ui';
import { SalonPositionRow } from './SalonPositionRow';

const DIRECTION_ICONS = { from_salon: 'arrow-down-outline', to_salon: 'arrow-up-outline' } as const;

const transferSchema = z.object({
  direction: z.enum(TransferDirection),
  amountCents: amountCentsSchema.refine(
    (cents) => cents > 0,
    i18n.t('operator.transfer.zeroAmount'),
  ),
  reference: nameSchema,
});

/** Starts with the transfer that would settle `position`. */
export function TransferForm({ position }: { position: SalonPositionResponse }) {
  const { t } = useTranslation();
  const recordTransfer = useRecordTransfer(position.id);
  const form = useValidatedForm({
    schema: transferSchema,
    defaultValues: {
      direction: position.owedCents > 0 ? 'to_salon' : 'from_salon',
      amountCents: position.owedCents === 0 ? '' : formatAmountInput(Math.abs(position.owedCents)),
      reference: '',
    },
    onSubmit: async (request) => {
      await recordTransfer.mutateAsync(request);
      showSuccessToast(t('operator.transfer.done'));
    },
  });
  const { field: directionField } = useController({ control: form.control, name: 'direction' });

  return (
    <FormScreen
      title={t('operator.transfer.title')}
      form={form}
      submitLabel={t('operator.transfer.submit')}
    >
      <RowGroup>
        <SalonPositionRow position={position} />
      </RowGroup>
      <Column role="radiogroup" aria-label={t('operator.transfer.direction')} gap="sm">
        {Object.values(TransferDirection).map((direction) => (
          <OptionRow
            key={direction}
            icon={DIRECTION_ICONS[direction]}
            title={t(`operator.transfer.${direction}`)}
            isSelected={directionField.value === direction}
            onPress={() => directionField.onChange(direction)}
          />
        ))}
      </Column>
      <FormAmountField
        control={form.control}
        name="amountCents"
        label={t('operator.transfer.amount')}
      />
      <FormTextField
        control={form.control}
        name="reference"
        label={t('operator.reference.label')}
        hint={t('operator.reference.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Banner message={t('operator.transfer.note')} />
    </FormScreen>
  );
}
