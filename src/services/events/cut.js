import { fromDayNumber, toDayNumber } from '../../utils/days';
import { meetingIdOf } from '../db/events';
import { newId } from '../device/ids';
import { extraDateUid } from '../ical/format';
import { ruleFields } from '../occurrences/rule';
import { firstDayOf, isSeries, isSeriesDay, seriesDays } from '../occurrences/series';
import { cancelDates, exceptionOf } from './exceptionStep';
import { eventOn } from './fields';
import { hasDates } from './parts';
import { splitPart } from './split';

// "This and following" goes by the dates that the user sees, while a rule can be split only by its
// own days. A stray is a date that a move has put on the other side, and it leaves its rule first.

const shownDayOf = (part, day) => exceptionOf(part, day)?.overrides?.start?.slice(0, 10) ?? day;

function listStrays(part, ruleDay, shownDay) {
  const [low, high] = [ruleDay, shownDay].sort().map(toDayNumber);
  const passed = seriesDays(part.event, low, high).map(fromDayNumber);
  return [...new Set([...passed, ...part.exceptions.map(({ day }) => day)])].filter(
    (day) =>
      (day < ruleDay ? shownDayOf(part, day) > shownDay : shownDayOf(part, day) < shownDay) &&
      exceptionOf(part, day)?.kind !== 'cancelled' &&
      isSeriesDay(part.event, day),
  );
}

function withoutStrays(part, strays) {
  if (strays.length === 0) return [part];
  const event = { ...part.event, meetingId: meetingIdOf(part.event) };
  const lone = strays.map((day) => {
    const id = newId();
    const own = {
      ...eventOn(event, day, exceptionOf(part, day)?.overrides),
      ...ruleFields(null),
      id,
      uid: extraDateUid(id, day),
    };
    const links = part.links.filter((link) => link.day === day);
    return {
      event: own,
      exceptions: [],
      links: links.map((link) => ({ ...link, day: firstDayOf(own) })),
    };
  });
  return [cancelDates({ ...part, event }, strays), ...lone].filter(hasDates);
}

/**
 * A meeting cut at the date `{ eventId, day }`: the `earlier` parts, the one that starts with that
 * date as `own`, and the `later` ones. `passed` is as in `splitPart`.
 */
export function cutMeeting(parts, { eventId, day }) {
  const isOwn = ({ event }) => event.id === eventId;
  const shownDay = shownDayOf(parts.find(isOwn), day);
  const sorted = parts.flatMap((part) =>
    isSeries(part.event) ? withoutStrays(part, listStrays(part, day, shownDay)) : part,
  );
  const halves = sorted.map((part) => splitPart(part, isSeries(part.event) ? day : shownDay));
  const { tail: own, passed } = halves[sorted.findIndex(isOwn)];
  return {
    earlier: halves.flatMap(({ head }) => head ?? []),
    own,
    later: halves.flatMap(({ tail }) => (tail && tail !== own ? tail : [])),
    passed,
  };
}
