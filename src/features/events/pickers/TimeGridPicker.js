import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TextField from '../../../components/ui/TextField';
import { useClock } from '../../../hooks/useClock';
import { formatHour, formatTime } from '../../../services/wording';
import { formatMinute } from '../../../utils/days';
import { parseClockTime } from '../../../utils/parseTyped';
import ChoiceGrid from './ChoiceGrid';

const NOON = 12 * 60;
const EXAMPLE = 14 * 60 + 30;
const MINUTES = Array.from({ length: 12 }, (_, step) => ({
  value: step * 5,
  text: formatMinute(step * 5).slice(2),
}));

/** A time, typed or tapped. `onUnreadable` hears whether it holds text that is no time. */
export default function TimeGridPicker({ minute, onChange, onUnreadable, onDone }) {
  const { t } = useTranslation();
  const { is24Hour } = useClock();
  const [typed, setTyped] = useState(null);
  const [minuteBefore, setMinuteBefore] = useState(minute);
  const parse = (text) => parseClockTime(text, !is24Hour && (minuteBefore < NOON ? 'a' : 'p'));
  const isUnreadable = Boolean(typed) && parse(typed) === null;

  // However the picker closes, its text goes with it, and must hold Save up no longer.
  useEffect(() => {
    onUnreadable(isUnreadable);
    return () => onUnreadable(false);
  }, [isUnreadable, onUnreadable]);

  function handleType(text) {
    setTyped(text);
    // "1475" passes through "147", which must not stay behind as 01:47.
    onChange(parse(text) ?? minuteBefore);
  }

  function handlePick(picked) {
    setTyped(null);
    setMinuteBefore(picked);
    onChange(picked);
  }

  const pastHour = minute % 60;
  const halfStart = minute - (minute % NOON);
  const hours = Array.from({ length: is24Hour ? 24 : 12 }, (_, index) => {
    const hour = index + (is24Hour ? 0 : halfStart / 60);
    const name = formatHour(hour, is24Hour);
    return { value: hour * 60, text: name.split(/[: ]/)[0], name };
  });

  return (
    <View className="gap-2 pb-2">
      <View className="px-4">
        <TextField
          selectTextOnFocus
          icon="time-outline"
          label={t('events.time')}
          value={typed ?? formatTime(minute, is24Hour)}
          error={
            isUnreadable && t('events.errors.time', { example: formatTime(EXAMPLE, is24Hour) })
          }
          onChangeText={handleType}
          onSubmitEditing={isUnreadable ? undefined : onDone}
        />
      </View>
      {!is24Hour && (
        <ChoiceGrid
          label={t('events.halfOfDay.label')}
          columns={2}
          choices={[
            { value: 0, text: t('events.halfOfDay.am') },
            { value: NOON, text: t('events.halfOfDay.pm') },
          ]}
          chosen={[halfStart]}
          onPick={(start) => handlePick(start + (minute % NOON))}
        />
      )}
      <ChoiceGrid
        label={t('events.hour')}
        columns={6}
        choices={hours}
        chosen={[minute - pastHour]}
        onPick={(start) => handlePick(start + pastHour)}
      />
      <ChoiceGrid
        label={t('events.minute')}
        columns={6}
        choices={MINUTES}
        chosen={[pastHour]}
        onPick={(past) => handlePick(minute - pastHour + past)}
      />
    </View>
  );
}
