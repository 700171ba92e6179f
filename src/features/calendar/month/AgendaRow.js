import OccurrenceRow from '../../../components/domain/OccurrenceRow';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { targetOf } from '../../../services/occurrences/find';
import { useClockStore } from '../../../store/clockStore';
import { formatDay } from '../../../utils/days';

/** One of `agendaRows`. */
export default function AgendaRow({ row, colorOf, onShowEarlier }) {
  const { kind, day, occurrence, count } = row;
  const open = useOpen();
  const today = useClockStore((clock) => clock.today);
  const isNow = useClockStore(({ now }) => occurrence?.start <= now && now < occurrence.end);

  if (kind === 'heading') {
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return (
      <Txt role="heading" aria-level={2} className="pb-1 pt-3 font-bold">
        {formatDay(day, isThisYear ? 'dddd D MMMM' : 'dddd D MMMM YYYY')}
      </Txt>
    );
  }
  if (kind === 'empty') return <Txt className="text-sm text-muted">{t('calendar.emptyDay')}</Txt>;
  if (kind === 'earlier') {
    return (
      <Tap className="flex-row items-center justify-start gap-1" onPress={onShowEarlier}>
        <Txt className="text-sm font-semibold text-link">{t('calendar.earlier', { count })}</Txt>
        <Icon name="chevron-down" size={14} color="link" />
      </Tap>
    );
  }
  return (
    <OccurrenceRow
      occurrence={occurrence}
      day={day}
      color={colorOf(occurrence.event.categoryId)}
      isNow={isNow}
      onPress={() => open.event(targetOf(occurrence))}
    />
  );
}
