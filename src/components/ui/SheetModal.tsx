import { useIsFocused } from '@react-navigation/native';
import { createContext, type PropsWithChildren, use } from 'react';
import { Modal } from 'react-native';

import { ToastHost } from './ToastHost';

const HasSharedModalContext = createContext(false);

interface SheetModalProps {
  label: string;
  onClose: () => void;
}

/** The native modal of a `Sheet`, unless a `SharedSheetModal` already provides one. */
export function SheetModal({ label, onClose, children }: PropsWithChildren<SheetModalProps>) {
  const isScreenFocused = useIsFocused();
  if (use(HasSharedModalContext)) return children;
  return (
    <Modal
      visible={isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
      {/* A modal covers the app's own toast host. */}
      <ToastHost />
    </Modal>
  );
}

/**
 * One native modal for sheets that replace each other. iOS does not reliably present a modal while
 * it dismisses another.
 */
export function SharedSheetModal({ children, ...props }: PropsWithChildren<SheetModalProps>) {
  return (
    <SheetModal {...props}>
      <HasSharedModalContext value>{children}</HasSharedModalContext>
    </SheetModal>
  );
}
