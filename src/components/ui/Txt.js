import { Text } from 'react-native';
import { cn } from '../../utils/cn';

export default function Txt({ className, ...props }) {
  return <Text className={cn('text-base text-ink', className)} {...props} />;
}
