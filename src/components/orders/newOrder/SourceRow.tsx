import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderForm } from './useOrderForm';
import { OptionGroup } from '../../domain/Options';
import { ListRow, OptionRow, RowGroup, Sheet } from '../../ui';
import { PaymentOptionRow } from '../pay/PaymentOptionRow';
import { formatSourceName } from '../pay/paymentOptions';

/** The member's cards and coupons, one of which their Pay screen can open with. */
export function SourceRow({ form }: { form: OrderForm }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { quote, selectedOption } = form;
  const hasOptions = quote?.options.length !== 0;
  const defaultDetail = t(hasOptions ? 'checkout.source.chosenOnPhone' : 'checkout.source.none');

  function selectOption(optionId: string | undefined) {
    form.setOptionId(optionId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="pricetag-outline"
          iconTone={hasOptions ? 'accent' : 'neutral'}
          title={t('checkout.source.title')}
          subtitle={selectedOption ? formatSourceName(selectedOption) : defaultDetail}
          onPress={hasOptions ? () => setIsSheetOpen(true) : undefined}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet
          title={t('checkout.source.title')}
          subtitle={t('checkout.source.detail')}
          onClose={() => setIsSheetOpen(false)}
        >
          <OptionGroup title={t('pay.payWith')}>
            <OptionRow
              icon="phone-portrait-outline"
              title={t('checkout.source.customerChoice')}
              isSelected={!selectedOption}
              onPress={() => selectOption(undefined)}
            />
            {quote?.options.map((option) => (
              <PaymentOptionRow
                key={option.id}
                option={option}
                isSelected={option === selectedOption}
                onPress={() => selectOption(option.id)}
              />
            ))}
          </OptionGroup>
        </Sheet>
      )}
    </>
  );
}
