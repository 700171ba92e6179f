import { View } from 'react-native';
import { cn } from '../../utils/cn';
import Dot from './Dot';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

/** A 'radio' or 'checkbox' when `role` says so, and otherwise a button. */
export default function Chip({ label, isOn = false, role, color, icon, ...props }) {
  return (
    <Tap role={role} aria-checked={role ? isOn : undefined} className="max-w-full" {...props}>
      <View
        className={cn(
          'min-h-8 min-w-11 flex-row items-center justify-center gap-1.5 rounded-2xl px-3',
          isOn ? 'bg-accent' : 'bg-input',
        )}
      >
        {color && (
          <View className="rounded-full bg-on-accent p-px">
            <Dot color={color} size={9} />
          </View>
        )}
        {icon && <Icon name={icon} size={15} color={isOn ? 'onAccent' : 'mutedStrong'} />}
        <Txt
          numberOfLines={1}
          className={cn(
            'shrink text-[13px] font-medium',
            isOn ? 'text-on-accent' : 'text-muted-strong',
          )}
        >
          {label}
        </Txt>
      </View>
    </Tap>
  );
}
