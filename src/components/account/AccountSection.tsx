import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useSignOut, useSignOutOtherDevices } from '../../hooks/queries/auth';
import { showSuccessToast } from '../../services/toasts';
import { ConfirmSheet } from '../forms/ConfirmSheet';
import { Button, Column, GroupHeading, ListRow, RowGroup, Sheet, Text } from '../ui';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'otherDevices' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <GroupHeading title={t('account.groups.account')} />
      <RowGroup>
        <ListRow
          icon="mail-outline"
          title={t('account.email.title')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('account.signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('account.otherDevices.action')}
          subtitle={t('account.otherDevices.detail')}
          onPress={() => setOpenSheet('otherDevices')}
        />
        <ListRow
          icon="trash-outline"
          iconTone="danger"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'otherDevices' && <OtherDevicesSheet onClose={closeSheet} />}
    </>
  );
}

/** Not a `ConfirmSheet`, which disables its button while offline. */
function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Sheet
      title={t('account.signOut.title')}
      onClose={onClose}
      footer={
        <Column gap="xs">
          <Button
            label={t('account.signOut.action')}
            isLoading={signOut.isPending}
            onPress={signOut.mutate}
          />
          <Button variant="link" label={t('common.cancel')} onPress={onClose} />
        </Column>
      }
    >
      <Text color="textMuted">{t('account.signOut.message')}</Text>
    </Sheet>
  );
}

function OtherDevicesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const signOutOthers = useSignOutOtherDevices();

  function handleSuccess() {
    onClose();
    showSuccessToast(t('account.otherDevices.done'));
  }

  return (
    <ConfirmSheet
      variant="primary"
      title={t('account.otherDevices.title')}
      message={t('account.otherDevices.message')}
      confirmLabel={t('account.otherDevices.action')}
      isLoading={signOutOthers.isPending}
      errorMessage={signOutOthers.error?.message}
      onConfirm={() => signOutOthers.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

export function OperatorRow() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title={t('account.work.operator')}
      subtitle={t('account.work.operatorDetail')}
      onPress={() => navigation.navigate('Operator')}
    />
  );
}
