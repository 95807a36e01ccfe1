import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import type { ReceiptMatchResponse } from '../../../api/generated';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useFindReceipts } from '../../../hooks/queries/support';
import { i18n } from '../../../i18n';
import { formatMoney } from '../../../utils/currency';
import { formatDateTime } from '../../../utils/dates';
import { createRequiredTextSchema } from '../../../utils/fieldSchemas';
import { joinDetails, normalizeNumericText } from '../../../utils/text';
import { FormTextField } from '../../forms/FormTextField';
import { FormSubmitButton } from '../../forms/SubmitButton';
import { Banner, ListRow, RowGroup, Text } from '../../ui';

const searchSchema = z.object({
  salonName: createRequiredTextSchema(i18n.t('operatorSupport.search.salonRequired')),
  receiptNumber: z
    .string()
    .overwrite(normalizeNumericText)
    .regex(/^\d{1,9}$/, i18n.t('operatorSupport.search.receiptNumberRequired'))
    .transform(Number),
});

export function ReceiptSearch() {
  const { t } = useTranslation();
  const findReceipts = useFindReceipts();
  const form = useValidatedForm({
    schema: searchSchema,
    defaultValues: { salonName: '', receiptNumber: '' },
    onSubmit: (request) => findReceipts.mutateAsync(request).then(Keyboard.dismiss),
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="salonName"
        label={t('salonSetup.name')}
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="receiptNumber"
        label={t('operatorSupport.search.receiptNumber')}
        inputMode="numeric"
      />
      <FormSubmitButton form={form} icon="search" label={t('operatorSupport.search.findOrder')} />
      {findReceipts.data && <ReceiptMatches matches={findReceipts.data} />}
    </>
  );
}

function ReceiptMatches({ matches }: { matches: ReceiptMatchResponse[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  if (matches.length === 0) {
    return <Banner tone="warning" message={t('operatorSupport.search.noReceipt')} />;
  }
  return (
    <RowGroup>
      {matches.map(({ orderId, salonName, branchName, createdAt, paidCents }) => (
        <ListRow
          key={orderId}
          icon="receipt-outline"
          title={salonName}
          subtitle={joinDetails(branchName, formatDateTime(createdAt))}
          trailing={<Text variant="cardTitle">{formatMoney(paidCents)}</Text>}
          onPress={() => navigation.navigate('OperatorOrder', { orderId })}
        />
      ))}
    </RowGroup>
  );
}
