import { View } from 'react-native';
import FieldError from '../../../components/ui/FieldError';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import { formatTime, shortDate } from '../../../services/wording';
import { cn } from '../../../utils/cn';
import WallPicker from './WallPicker';

/**
 * A row of date and time chips, each `{ name, mode, value, onChange }`. The chip whose name is
 * `rows.openName` has its picker under the row.
 */
export default function WhenRow({ label, chips, error, rows }) {
  const { is24Hour } = useClock();
  const openChip = chips.find((chip) => chip.name === rows.openName);
  return (
    <View onLayout={({ nativeEvent }) => openChip && rows.reveal?.(nativeEvent.layout)}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-1.5 px-4 pt-0.5">
        <Txt className="grow">{label}</Txt>
        {chips.map(({ name, mode, value }) => {
          const text = mode === 'date' ? shortDate(value) : formatTime(value, is24Hour);
          const isOpen = name === rows.openName;
          return (
            <Tap
              key={name}
              aria-label={`${name}, ${text}`}
              aria-expanded={isOpen}
              className="py-0.5"
              onPress={() => rows.open(isOpen ? null : name)}
            >
              <Txt
                className={cn(
                  'overflow-hidden rounded-md px-2 py-1 text-[15px] leading-6',
                  isOpen ? 'bg-accent text-on-accent' : 'bg-input',
                )}
              >
                {text}
              </Txt>
            </Tap>
          );
        })}
      </View>
      {error && <FieldError message={error} className="px-4 pt-0" />}
      {openChip && <WallPicker key={openChip.name} {...openChip} onClose={() => rows.open(null)} />}
    </View>
  );
}
