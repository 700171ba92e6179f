import { addDays } from '../../utils/days';
import { groupBy } from '../../utils/groupBy';
import { ZONE_SLACK_DAYS } from '../../utils/zones';
import { expandEvents } from './expand';
import { compareOccurrences, exceptionsOf, findEditedDate } from './find';

/** A meeting's deleted dates from `today` on, in order, as the occurrences that they would be again. */
export function listSkippedDates(meeting, { today, zone }) {
  const recent = addDays(today, -ZONE_SLACK_DAYS);
  const mayCome = ({ kind, originalStart, overrides }) =>
    kind === 'cancelled' && (overrides?.start ?? originalStart) >= recent;
  const skipped = meeting.events
    .flatMap((event) =>
      exceptionsOf(meeting, event)
        .filter(mayCome)
        .map((exception) => findEditedDate(event, { ...exception, kind: 'modified' }, zone)),
    )
    .filter((date) => date?.firstDay >= today)
    .sort(compareOccurrences);
  if (skipped.length === 0 || meeting.events.length === 1) return skipped;

  // A date is also cancelled in one part when another takes it over.
  const held = groupBy(
    expandEvents(meeting, today, skipped.at(-1).firstDay, zone),
    ({ firstDay }) => firstDay,
  );
  return skipped.filter(
    ({ event, firstDay }) => !held.get(firstDay)?.some((other) => other.event.id !== event.id),
  );
}
