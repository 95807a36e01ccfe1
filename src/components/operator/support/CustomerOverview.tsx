import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeEmailSheet, SignOutSheet, WalletFreezeSheet } from './CustomerSheets';
import type { CustomerResponse } from '../../../api/generated';
import { sizes } from '../../../theme';
import { formatMoney } from '../../../utils/currency';
import { formatDate, formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { MetricCard } from '../../domain/MetricCard';
import { Avatar, Banner, Column, ListRow, Row, RowGroup, Text } from '../../ui';

export function CustomerOverview({ customer }: { customer: CustomerResponse }) {
  const { t } = useTranslation();
  const { id, displayName, email, phone, frozenAt, pinResetAt } = customer;
  return (
    <>
      <Row>
        <Avatar personId={id} name={displayName || email} size={sizes.header} />
        <Column grow>
          <Text role="heading" variant="title">
            {displayName || t('operatorSupport.customer.noName')}
          </Text>
          <Text selectable variant="secondary">
            {joinDetails(email, phone)}
          </Text>
        </Column>
      </Row>
      {frozenAt ? (
        <Banner
          tone="warning"
          icon="snow-outline"
          message={t('operatorSupport.customer.frozen', { time: formatDateTime(frozenAt) })}
        />
      ) : null}
      <MetricCard
        label={t('operatorSupport.customer.balance')}
        value={formatMoney(customer.balanceCents)}
        details={[
          { label: t('operatorSupport.customer.joined'), value: formatDate(customer.createdAt) },
          {
            label: t('operatorSupport.customer.pinReset'),
            value: pinResetAt ? formatDateTime(pinResetAt) : t('operatorSupport.customer.never'),
          },
        ]}
      />
      {customer.isOwnAccount ? (
        <Banner message={t('operatorSupport.customer.ownAccount')} />
      ) : (
        <CustomerActions customer={customer} />
      )}
    </>
  );
}

function CustomerActions({ customer }: { customer: CustomerResponse }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'freeze' | 'release' | 'signOut' | 'email' | null>(
    null,
  );
  const freezeAction = customer.frozenAt ? 'release' : 'freeze';
  const sheetProps = { userId: customer.id, onClose: () => setOpenSheet(null) };

  return (
    <>
      <RowGroup>
        <ListRow
          icon={customer.frozenAt ? 'lock-open-outline' : 'snow-outline'}
          title={t(`operatorSupport.${freezeAction}.action`)}
          onPress={() => setOpenSheet(freezeAction)}
        />
        <ListRow
          icon="log-out-outline"
          title={t('operatorSupport.signOut.action')}
          subtitle={t('operatorSupport.signOut.summary', { count: customer.sessionCount })}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="mail-outline"
          title={t('operatorSupport.email.action')}
          onPress={() => setOpenSheet('email')}
        />
      </RowGroup>
      {(openSheet === 'freeze' || openSheet === 'release') && (
        <WalletFreezeSheet action={openSheet} {...sheetProps} />
      )}
      {openSheet === 'signOut' && <SignOutSheet {...sheetProps} />}
      {openSheet === 'email' && <ChangeEmailSheet {...sheetProps} />}
    </>
  );
}
