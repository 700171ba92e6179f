import { Keyboard, View } from 'react-native';
import FieldError from '../../../components/ui/FieldError';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { shortDate } from '../../../services/wording';
import { cn } from '../../../utils/cn';
import { formatMinute } from '../../../utils/days';
import WallPicker from './WallPicker';

/**
 * A row of date and time chips, each `{ name, mode, value, onChange }`. The chip whose name is
 * `openName` has its picker under the row.
 */
export default function WhenRow({ label, chips, error, openName, onOpen, onUnreadable }) {
  const openChip = chips.find((chip) => chip.name === openName);
  return (
    <View>
      <View className="ml-4 min-h-[50px] justify-center border-b border-input pr-4">
        <View className="flex-row flex-wrap items-center justify-end gap-x-1.5">
          <Txt className="grow">{label}</Txt>
          {chips.map(({ name, mode, value }) => {
            const text = mode === 'date' ? shortDate(value) : formatMinute(value);
            const isOpen = name === openName;
            return (
              <Tap
                key={name}
                aria-label={`${name}, ${text}`}
                aria-expanded={isOpen}
                onPress={() => {
                  Keyboard.dismiss();
                  onOpen(isOpen ? null : name);
                }}
              >
                <View
                  className={cn(
                    'min-h-8 justify-center rounded-md px-2.5',
                    isOpen ? 'bg-accent' : 'bg-input',
                  )}
                >
                  <Txt className={cn('text-[15px]', isOpen && 'text-on-accent')}>{text}</Txt>
                </View>
              </Tap>
            );
          })}
        </View>
        <FieldError message={error} className="pb-2 pt-0" />
      </View>
      {openChip && (
        <WallPicker
          key={openName}
          {...openChip}
          onUnreadable={onUnreadable}
          onClose={() => onOpen(null)}
        />
      )}
    </View>
  );
}
