import { Pressable } from 'react-native';
import { cn } from '../../utils/cn';
import { guardPress } from './pressGuard';

/** Anything that can be pressed: at least 44 high, and dimmed while held. */
export default function Tap({ className, role = 'button', onPress, ...props }) {
  return (
    <Pressable
      role={role}
      className={cn('min-h-11 justify-center active:opacity-70', className)}
      onPress={guardPress(onPress)}
      {...props}
    />
  );
}
