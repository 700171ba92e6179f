import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../hooks/useColors';

/** `color` names a token. Icons are hidden from screen readers: their controls carry the names. */
export default function Icon({ name, size = 20, color = 'muted' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
