import { useEffect } from 'react';
import { Modal } from 'react-native';

export default function TopLayer({ label, onClose, children }) {
  // The browser's Back button leaves the screen that lies under this.
  useEffect(() => {
    window.addEventListener('popstate', onClose);
    return () => window.removeEventListener('popstate', onClose);
  }, [onClose]);

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
