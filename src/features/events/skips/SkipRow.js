import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { useClock } from '../../../hooks/useClock';
import { briefDate, formatTime } from '../../../services/wording';

const MOST_NAMED = 3;

/** One of `loadSkippable`. Its warning shows before the tick, so that no row moves under a finger. */
export default function SkipRow({ skip, isTicked, onToggle }) {
  const { meetingId, dates, unlinked, leavesNoDate } = skip;
  const { t } = useTranslation();
  const { is24Hour } = useClock();
  const [{ title, allDay, startMinute, firstDay }] = dates;
  const dateOf = (date) => briefDate(date.firstDay, firstDay);
  const days =
    dates.length > MOST_NAMED
      ? t('changes.skip.dates', {
          count: dates.length,
          first: dateOf(dates[0]),
          last: dateOf(dates.at(-1)),
        })
      : dates.map(dateOf).join(', ');
  const names = unlinked
    .slice(0, MOST_NAMED)
    .map((heading) => `“${heading || t('notes.untitled')}”`)
    .join(', ');
  const more = unlinked.length - MOST_NAMED;
  const warnings = [
    leavesNoDate && t('changes.skip.whole'),
    names &&
      t('changes.skip.unlinked', {
        count: unlinked.length,
        names: more > 0 ? t('changes.skip.andMore', { names, more }) : names,
      }),
  ].filter(Boolean);

  return (
    <Tap
      role="checkbox"
      aria-checked={isTicked}
      className="flex-row items-start gap-3 border-t border-input px-4 py-2.5"
      onPress={() => onToggle(meetingId)}
    >
      <Icon
        name={isTicked ? 'checkbox' : 'square-outline'}
        color={isTicked ? 'link' : 'muted'}
        size={22}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Txt numberOfLines={2} className="flex-1 font-medium">
            {title}
          </Txt>
          <Txt className="text-[13px] text-muted">
            {allDay ? t('events.allDay') : formatTime(startMinute, is24Hour)}
          </Txt>
        </View>
        <Txt className="text-[13px] text-muted">{days}</Txt>
        {warnings.length > 0 && (
          <Txt className="text-[13px] text-warning">{warnings.join(' ')}</Txt>
        )}
      </View>
    </Tap>
  );
}
