import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import { MessageBar } from './MessageBar';

type AppModalProps = { onClose: () => void; children: ReactNode };

/** An edge-to-edge layer over the screen, open while it is mounted. Android's back button closes it. */
export function AppModal({ onClose, children }: AppModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
      {/* A modal is a native window that covers the message bar of the root layout. */}
      <MessageBar />
    </Modal>
  );
}
