import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A modal lies over every screen, so it would hide the one that a tapped reminder opens. */
export function useCloseOnBlur(onClose) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);
}
