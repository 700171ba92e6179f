import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Tap from '../../../components/ui/Tap';
import TextField from '../../../components/ui/TextField';
import Txt from '../../../components/ui/Txt';
import { cn } from '../../../utils/cn';
import { formatMinute } from '../../../utils/days';
import { parseClockTime } from '../../../utils/parseTyped';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour * 60);
const MINUTES = Array.from({ length: 12 }, (_, step) => step * 5);

/** A time, typed or tapped. */
export default function TimeGridPicker({ minute, onChange, onUnreadable, onDone }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const [minuteBefore, setMinuteBefore] = useState(minute);
  const isUnreadable = Boolean(typed) && parseClockTime(typed) === null;
  const hourStart = minute - (minute % 60);

  function handleType(text) {
    setTyped(text);
    const parsed = parseClockTime(text);
    onUnreadable(text !== '' && parsed === null);
    // "1475" passes through "147", which must not stay behind as 01:47.
    onChange(parsed ?? minuteBefore);
  }

  const renderCell = (value, text) => (
    <Tap
      key={text}
      aria-label={formatMinute(value)}
      className={cn('w-1/6 items-center rounded-lg', value === minute && 'bg-accent')}
      onPress={() => {
        setTyped(null);
        setMinuteBefore(value);
        onUnreadable(false);
        onChange(value);
      }}
    >
      <Txt className={cn(value === minute && 'font-bold text-on-accent')}>{text}</Txt>
    </Tap>
  );

  return (
    <View className="gap-1 px-4 py-2">
      <TextField
        selectTextOnFocus
        icon="time-outline"
        label={t('events.time')}
        value={typed ?? formatMinute(minute)}
        error={isUnreadable ? t('events.errors.time') : null}
        onChangeText={handleType}
        onSubmitEditing={isUnreadable ? undefined : onDone}
      />
      <View role="group" aria-label={t('events.hour')} className="flex-row flex-wrap">
        {HOURS.map((hour) => renderCell(hour + (minute % 60), formatMinute(hour).slice(0, 2)))}
      </View>
      <View
        role="group"
        aria-label={t('events.minute')}
        className="flex-row flex-wrap border-t border-input pt-1"
      >
        {MINUTES.map((offset) => renderCell(hourStart + offset, formatMinute(offset).slice(2)))}
      </View>
    </View>
  );
}
