import { t } from '../../../locales';
import { timingOf } from '../../../services/events/fields';
import { describePattern, ruleOf } from '../../../services/occurrences/rule';
import { isSeries } from '../../../services/occurrences/series';
import { describeWhen, shortDate, shownTimes, zoneCity } from '../../../services/wording';
import { MINUTE_MS } from '../../../utils/days';
import { dayAt } from '../../../utils/zones';

function describeSeries(event, { zone, is24Hour }) {
  const { allDay, startMinute, duration, timeZone } = timingOf(event);
  const times = shownTimes(
    { allDay, startMinute, endMinute: startMinute + duration / MINUTE_MS },
    is24Hour,
  );
  const when = `${describePattern(ruleOf(event))}, ${times}`;
  return allDay || timeZone === zone
    ? when
    : t('events.inZone', { when, city: zoneCity(timeZone) });
}

const counted = (name, count) => count > 0 && t(`changes.outcome.${name}`, { count });

/** What one answer to the series question will store, in a few lines. It takes one of `listOutcomes`. */
export function describeOutcome(
  { scope, event, first, last, own, changesNothing, sparesOthers, stillRepeats, ...counts },
  clock,
) {
  if (scope === 'one') return t('changes.outcome.one', { when: describeWhen(own, clock.is24Hour) });
  if (changesNothing) return t('changes.outcome.nothing');
  // Beside a rule, dates are on its clock too: a Friday in New York may be a Saturday here.
  const dateOf = ({ allDay, start, firstDay }) =>
    shortDate(event && !allDay ? dayAt(start, event.timeZone) : firstDay);
  const span = t(last ? 'changes.outcome.span' : 'changes.outcome.endless', {
    first: dateOf(first),
    last: last && dateOf(last),
  });
  const series =
    event && !isSeries(event)
      ? [t(`changes.outcome.stops.${scope}`, { when: describeWhen(first, clock.is24Hour) })]
      : [event && describeSeries(event, clock), span];
  return [
    ...series,
    sparesOthers && t('changes.outcome.sparesOthers'),
    counted('kept', counts.kept),
    counted('dropped', counts.dropped),
    counted(stillRepeats ? 'undated' : 'redated', counts.undated),
  ]
    .filter(Boolean)
    .join('\n');
}
