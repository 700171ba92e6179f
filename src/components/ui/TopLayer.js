import { Modal } from 'react-native';

/** Covers everything, an open sheet included. Android's back button calls `onClose`. */
export default function TopLayer({ label, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
