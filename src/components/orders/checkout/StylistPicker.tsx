import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSalonStaff } from '../../../hooks/queries/staff';
import { PersonOption } from '../../domain/Options';
import { QueryContent } from '../../states/QueryContent';
import { Button, Sheet } from '../../ui';

interface StylistPickerProps {
  branchId: string;
  serviceName: string;
  staffId: string;
  onChange: (staffId: string) => void;
}

/** A button that names a line's stylist and opens the branch's staff to change it. */
export function StylistPicker({ branchId, serviceName, staffId, onChange }: StylistPickerProps) {
  const { t } = useTranslation();
  const staffQuery = useSalonStaff();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = staffQuery.data?.find(({ id }) => id === staffId)?.displayName;
  const prompt = t('checkout.newOrder.chooseStylist');

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="person-outline"
        label={name ? t('orders.withStylist', { name }) : prompt}
        accessibilityHint={t('checkout.newOrder.changeStylist', { serviceName })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <Sheet title={prompt} subtitle={serviceName} onClose={() => setIsSheetOpen(false)}>
          <QueryContent query={staffQuery}>
            {(staff) =>
              staff
                .filter(({ branchIds }) => branchIds.includes(branchId))
                .map(({ id, displayName, title }) => (
                  <PersonOption
                    key={id}
                    name={displayName}
                    detail={title}
                    isSelected={id === staffId}
                    onPress={() => {
                      onChange(id);
                      setIsSheetOpen(false);
                    }}
                  />
                ))
            }
          </QueryContent>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
