import { useTranslation } from 'react-i18next';

import { Avatar, Badge, ListRow, type ListRowProps } from '../ui';

interface CustomerRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  customer: { userId: string; customerName: string; isGuest: boolean };
  detail: string;
}

/** The customer of an order, on the staff's screens. */
export function CustomerRow({ customer, detail, ...rowProps }: CustomerRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar personId={customer.userId} name={customer.customerName} />}
      title={customer.customerName}
      badge={customer.isGuest && <Badge tone="neutral" label={t('members.guest')} />}
      subtitle={detail}
      {...rowProps}
    />
  );
}
