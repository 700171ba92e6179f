import { View } from 'react-native';
import { useStore } from 'zustand';
import Chip from '../../../components/ui/Chip';
import IconButton from '../../../components/ui/IconButton';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import { t } from '../../../locales';
import { briefDate } from '../../../services/wording';
import { useDueChoices } from '../actions/useDueChoices';
import { actionAtCursor, setDueDay } from '../editor/edits/dueDay';
import ChipRow from './ChipRow';

// The next meeting is read last, so it stands where it moves no other chip.
const ORDER = ['inWords', 'today', 'tomorrow', 'nextMeeting'];

/** Gives the cursor's action a day, with the keyboard still up. */
export default function DueRow({ draft, eventId, onPickDate }) {
  const { today } = useClock();
  const words = useStore(draft, (state) => actionAtCursor(state)?.words);
  const due = useStore(draft, (state) => actionAtCursor(state)?.due);
  const choices = useDueChoices(words, eventId);
  const ordered = ORDER.flatMap((key) => choices.filter((choice) => choice.key === key));
  const setDay = (day) => draft.rewrite((input) => setDueDay(input, day));

  return (
    <View role="group" aria-label={t('actions.due.title')} className="flex-row pr-1">
      <ChipRow>
        <Txt aria-hidden className="text-[13px] text-muted">
          {t('notes.due')}
        </Txt>
        {ordered.map(({ key, label, icon, day }) => (
          <Chip
            key={key}
            role="radio"
            {...(key === 'inWords' ? { icon, label: briefDate(day, today) } : { label })}
            isOn={day === due}
            onPress={() => setDay(day)}
          />
        ))}
      </ChipRow>
      {due && (
        <IconButton
          icon="close-circle-outline"
          size={22}
          color="muted"
          label={t('actions.due.clear')}
          onPress={() => setDay(null)}
        />
      )}
      <IconButton
        icon="calendar-outline"
        size={22}
        color="link"
        label={t('actions.due.pick')}
        onPress={onPickDate}
      />
    </View>
  );
}
