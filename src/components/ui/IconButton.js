import { cn } from '../../utils/cn';
import Icon from './Icon';
import Tap from './Tap';

export default function IconButton({ icon, label, color = 'ink', size = 24, className, ...props }) {
  return (
    <Tap aria-label={label} className={cn('w-11 items-center', className)} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Tap>
  );
}
