import { cn } from '../../utils/cn';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

const LOOKS = {
  filled: { box: 'bg-accent px-5', text: 'text-on-accent', icon: 'onAccent' },
  tinted: { box: 'bg-accent-tint px-4', text: 'text-on-accent-tint', icon: 'onAccentTint' },
  plain: { box: 'px-3', text: 'text-link', icon: 'link' },
  danger: { box: 'px-3', text: 'text-error', icon: 'error' },
};

export default function Button({ label, icon, look = 'filled', className, ...props }) {
  const { box, text, icon: iconColor } = LOOKS[look];
  return (
    <Tap className={cn('flex-row items-center gap-1.5 rounded-lg py-1', box, className)} {...props}>
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Txt className={cn('shrink text-center font-semibold', text)}>{label}</Txt>
    </Tap>
  );
}
