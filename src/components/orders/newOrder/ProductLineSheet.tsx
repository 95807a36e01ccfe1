import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type LineEditorProps, LineSheet, LineStylistField } from './LineSheet';
import type { SoldProductResponse } from '../../../api/generated';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useSoldProducts } from '../../../hooks/queries/checkout';
import { i18n } from '../../../i18n';
import { formatAmountInput, formatMoney } from '../../../utils/currency';
import { amountCentsSchema, createRequiredTextSchema } from '../../../utils/fieldSchemas';
import { joinDetails, matchesSearch } from '../../../utils/text';
import { FormAmountField, FormTextField } from '../../forms/FormTextField';
import { ChipGroup } from '../../ui';
import type { Stylist } from '../stylists';

const MAX_SUGGESTION_COUNT = 8;

const productSchema = z.object({
  name: createRequiredTextSchema(i18n.t('checkout.product.nameRequired')),
  priceCents: amountCentsSchema,
});

export function ProductLineSheet({
  form: orderForm,
  line,
  onSave,
  onRemove,
  onClose,
}: LineEditorProps) {
  const { t } = useTranslation();
  const [seller, setSeller] = useState<Stylist>(line);
  const form = useValidatedForm({
    schema: productSchema,
    defaultValues: {
      name: line.name,
      priceCents: line.priceCents === null ? '' : formatAmountInput(line.priceCents),
    },
    onSubmit: async (values) => {
      onSave({ ...line, ...seller, ...values });
      onClose();
    },
  });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const suggestions = (useSoldProducts().data ?? [])
    .filter(({ name }) => matchesSearch(name, typedName))
    .slice(0, MAX_SUGGESTION_COUNT);

  function selectSuggestion(selectedName: string) {
    const product = suggestions.find(({ name }) => name === selectedName);
    if (product)
      form.reset({ name: product.name, priceCents: formatAmountInput(product.priceCents) });
  }

  return (
    <LineSheet
      title={line.name || t('checkout.product.add')}
      onSubmit={form.submitForm}
      onRemove={onRemove}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('checkout.product.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('priceCents')}
      />
      {suggestions.length > 0 && (
        <ChipGroup
          label={t('checkout.product.suggestions')}
          options={suggestions.map(buildSuggestionOption)}
          value={typedName}
          onChange={selectSuggestion}
        />
      )}
      <FormAmountField
        control={form.control}
        name="priceCents"
        label={t('checkout.product.price')}
        selectTextOnFocus
      />
      <LineStylistField
        form={orderForm}
        line={line}
        label={t('checkout.product.seller')}
        staffId={seller.staffId}
        onChange={setSeller}
      />
    </LineSheet>
  );
}

function buildSuggestionOption({ name, priceCents }: SoldProductResponse) {
  return { value: name, label: joinDetails(name, formatMoney(priceCents)) };
}
