import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pricePairSchema, type StaffPriceChanges } from './serviceSchema';
import type { StaffPriceRequest, StaffPriceResponse, StaffResponse } from '../../../api/generated';
import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useSalonStaff } from '../../../hooks/queries/staff';
import { formatAmountInput } from '../../../utils/currency';
import { PricePair } from '../../domain/PricePair';
import { StaffAvatar } from '../../domain/StaffAvatar';
import { FormAmountField } from '../../forms/FormTextField';
import { Button, Column, GroupHeading, ListRow, RowGroup, Sheet } from '../../ui';

interface StaffPricesFieldProps {
  savedPrices: StaffPriceResponse[];
  value: StaffPriceChanges;
  onChange: (value: StaffPriceChanges) => void;
}

/** A row for each stylist, which opens their own prices. A salon of one person has none. */
export function StaffPricesField({ savedPrices, value, onChange }: StaffPricesFieldProps) {
  const { t } = useTranslation();
  const staff = useSalonStaff().data ?? [];
  const [editedStylist, setEditedStylist] = useState<StaffResponse>();
  const pricesByStaffId: StaffPriceChanges = {
    ...Object.fromEntries(savedPrices.map((prices) => [prices.staffId, prices])),
    ...value,
  };
  const stylists = staff.filter(
    ({ id, categories }) => id in pricesByStaffId || categories.length > 0,
  );
  if (stylists.length < 2 && !stylists.some(({ id }) => id in pricesByStaffId)) return null;

  return (
    <>
      <GroupHeading title={t('services.staffPrices.title')} />
      <RowGroup>
        {stylists.map((stylist) => {
          const prices = pricesByStaffId[stylist.id];
          return (
            <ListRow
              key={stylist.id}
              leading={<StaffAvatar staff={stylist} />}
              title={stylist.displayName}
              subtitle={t(prices ? 'services.staffPrices.own' : 'services.staffPrices.default')}
              trailing={prices && <PricePair {...prices} />}
              onPress={() => setEditedStylist(stylist)}
            />
          );
        })}
      </RowGroup>
      {editedStylist && (
        <StaffPriceSheet
          stylistName={editedStylist.displayName}
          prices={pricesByStaffId[editedStylist.id] ?? null}
          onChange={(prices) => {
            onChange({ ...value, [editedStylist.id]: prices });
            setEditedStylist(undefined);
          }}
          onClose={() => setEditedStylist(undefined)}
        />
      )}
    </>
  );
}

interface StaffPriceSheetProps {
  stylistName: string;
  prices: StaffPriceRequest | null;
  onChange: (prices: StaffPriceRequest | null) => void;
  onClose: () => void;
}

function StaffPriceSheet({ stylistName, prices, onChange, onClose }: StaffPriceSheetProps) {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: pricePairSchema,
    defaultValues: {
      priceCents: prices ? formatAmountInput(prices.priceCents) : '',
      memberPriceCents: prices ? formatAmountInput(prices.memberPriceCents) : '',
    },
    onSubmit: async (values) => onChange(values),
  });

  return (
    <Sheet
      title={t('services.staffPrices.sheetTitle', { name: stylistName })}
      onClose={onClose}
      footer={
        <Column gap="xs">
          <Button label={t('common.done')} onPress={form.submitForm} />
          {prices && (
            <Button
              variant="link"
              label={t('services.staffPrices.remove')}
              onPress={() => onChange(null)}
            />
          )}
        </Column>
      }
    >
      <FormAmountField control={form.control} name="priceCents" label={t('services.form.price')} />
      <FormAmountField
        control={form.control}
        name="memberPriceCents"
        label={t('services.form.memberPrice')}
      />
    </Sheet>
  );
}
