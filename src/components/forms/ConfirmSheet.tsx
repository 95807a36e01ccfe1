import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Sheet, Text } from '../ui';
import { SubmitButton } from './SubmitButton';

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
}

interface ConfirmSheetProps extends Confirmation {
  isLoading: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks for confirmation before a write. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  isLoading,
  errorMessage,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Column gap="xs">
          <SubmitButton
            label={confirmLabel}
            variant={variant}
            isLoading={isLoading}
            errorMessage={errorMessage}
            onPress={onConfirm}
          />
          <Button variant="link" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        </Column>
      }
    >
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}
