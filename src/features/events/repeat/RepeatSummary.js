import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FieldError from '../../../components/ui/FieldError';
import Txt from '../../../components/ui/Txt';
import { useComingDates } from '../../../hooks/queries/editor';
import { useClock } from '../../../hooks/useClock';
import { describeRule, describeSkips, firstRuleDay } from '../../../services/occurrences/rule';
import { briefDate, shortDate } from '../../../services/wording';
import { messageOf } from '../../../store/toast';

/** The rule in words, with the dates that Save would store. */
export default function RepeatSummary({ draft, target }) {
  const { t } = useTranslation();
  const { today, zone } = useClock();
  const { data, error } = useComingDates(draft, target);
  const { rule, stored, allDay, startDay, timeZone } = draft;
  // A new start can move a stored rule's days, so the words are those of the planned rule.
  const shown = { ...(data?.pattern ?? rule), until: rule.until, count: rule.count };
  const skips = describeSkips(shown);

  function listDates({ dates, isOver }) {
    if (dates.length === 0) return t('repeat.summary.endsEarlier');
    const days = dates.map(({ firstDay }) => firstDay);
    const isThisYear = days.every((day) => day.startsWith(today.slice(0, 4)));
    return t(isOver ? 'repeat.summary.over' : 'repeat.summary.next', {
      dates: days.map((day) => (isThisYear ? briefDate(day) : shortDate(day))).join(', '),
    });
  }

  const firstDay = stored ? startDay : firstRuleDay(rule, startDay);
  const lines = [
    data && listDates(data),
    rule.count && data?.lastDay && t('repeat.summary.ends', { date: shortDate(data.lastDay) }),
    firstDay !== startDay && t('repeat.summary.startsLater', { date: shortDate(firstDay) }),
    data?.scope && t('repeat.summary.ifAnswered', { answer: t(`changes.scope.${data.scope}`) }),
  ].filter(Boolean);

  return (
    <View aria-live="polite" className="gap-0.5 px-4 pb-3">
      <Txt className="text-[15px] font-medium">
        {describeRule(shown, !allDay && timeZone !== zone && timeZone)}
      </Txt>
      {lines.map((line) => (
        <Txt key={line} className="text-[13px] leading-[18px] text-muted">
          {line}
        </Txt>
      ))}
      {skips && <Txt className="text-[13px] leading-[18px] text-warning">{skips}</Txt>}
      {error && <FieldError message={messageOf(error, t('common.readFailed'))} />}
    </View>
  );
}
