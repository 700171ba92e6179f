import { t } from '../../../locales';
import { timingOf } from '../../../services/events/fields';
import { describePattern, ruleOf } from '../../../services/occurrences/rule';
import { isSeries } from '../../../services/occurrences/series';
import { describeWhen, shortDate, shownTimes, zoneCity } from '../../../services/wording';
import { MINUTE_MS } from '../../../utils/days';

function describeSeries(event, deviceZone) {
  const { allDay, startMinute, duration, timeZone } = timingOf(event);
  const times = shownTimes({ allDay, startMinute, endMinute: startMinute + duration / MINUTE_MS });
  const when = `${describePattern(ruleOf(event))}, ${times}`;
  return allDay || timeZone === deviceZone
    ? when
    : t('events.inZone', { when, city: zoneCity(timeZone) });
}

/** What one answer to the series question will store, in a few lines. It takes one of `listOutcomes`. */
export function describeOutcome(
  { scope, event, first, last, own, sparesOthers, ...counts },
  deviceZone,
) {
  if (scope === 'one') return t('changes.outcome.one', { when: describeWhen(own) });
  const span = t(last ? 'changes.outcome.span' : 'changes.outcome.endless', {
    first: shortDate(first.firstDay),
    last: last && shortDate(last.firstDay),
  });
  const series =
    event && !isSeries(event)
      ? [t(`changes.outcome.stops.${scope}`, { when: describeWhen(first) })]
      : [event && describeSeries(event, deviceZone), span];
  return [
    ...series,
    sparesOthers && t('changes.outcome.sparesOthers'),
    ...['kept', 'dropped', 'undated'].map(
      (name) => counts[name] > 0 && t(`changes.outcome.${name}`, { count: counts[name] }),
    ),
  ]
    .filter(Boolean)
    .join('\n');
}
