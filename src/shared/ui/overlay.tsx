import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  title: string;
  onClose: () => void;
}

/** Open for as long as it is mounted. It takes the focus and Android's back button. */
export function Overlay({
  title,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
