import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconButton, Sheet, Text } from '../../ui';

export function CallButton({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const label = t('discovery.detail.call');

  function openDialer() {
    Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => setHasFailed(true));
  }

  return (
    <>
      <IconButton icon="call-outline" label={label} onPress={openDialer} />
      {hasFailed && (
        <Sheet
          title={label}
          subtitle={t('discovery.detail.callFailed')}
          onClose={() => setHasFailed(false)}
        >
          <Text selectable variant="title" color="accent">
            {phone}
          </Text>
        </Sheet>
      )}
    </>
  );
}
