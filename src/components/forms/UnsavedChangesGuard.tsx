import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Sheet, Text } from '../ui';

/** Asks before the screen closes with unsaved input, whether by button, gesture or Android back. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const closeSheet = () => setBlockedAction(null);
  const discardChanges = () => {
    closeSheet();
    navigation.dispatch(blockedAction);
  };

  return (
    <Sheet title={t('common.discard.title')} onClose={closeSheet}>
      <Text color="textMuted">{t('common.discard.message')}</Text>
      <Column gap="xs">
        <Button variant="danger" label={t('common.discard.confirm')} onPress={discardChanges} />
        <Button variant="link" label={t('common.discard.cancel')} onPress={closeSheet} />
      </Column>
    </Sheet>
  );
}
