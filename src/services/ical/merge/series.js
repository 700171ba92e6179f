import { LAST_DAY } from '../../../constants/limits';
import { fromDayNumber, toDayNumber } from '../../../utils/days';
import { timesOn, timingOf } from '../../events/fields';
import { isSamePattern, ruleFields, ruleOf } from '../../occurrences/rule';
import { firstDayOf, isSeries, seriesDays } from '../../occurrences/series';
import { findMovedDay } from './movedDays';
import { lastDayOf, onMergedDays } from './sides';
import { DETAIL_KEYS, mergeDetails, timesIn, timingKey, winner } from './values';

// Merges the rules, and leaves single dates to `dates.js`. Time is cut into stretches wherever a series
// of any side starts or ends. Each stretch is merged alone, and those that agree are joined again.

const isSameDays = (a, b) => a.length === b.length && a.every((day, index) => day === b[index]);
const daysOf = (side, low, high) => side.events.flatMap((event) => seriesDays(event, low, high));
const endOf = (side) => side?.events.length > 0 && toDayNumber(lastDayOf(side.events.at(-1)));

function listStretches({ base, mine, theirs }, { comingFrom, weekStart }) {
  const lists = [base?.events ?? [], mine.events, theirs.events];
  // No edge may part a date from the day that it has on another side.
  const twinsOf = (events, day) =>
    lists.map((others) => toDayNumber(findMovedDay(events, others, day, weekStart) ?? day));
  const edges = lists.flatMap((events) =>
    events.flatMap((event) => [
      Math.min(...twinsOf(events, firstDayOf(event))),
      Math.max(...twinsOf(events, event.recurrenceUntil ? lastDayOf(event) : LAST_DAY)) + 1,
    ]),
  );
  const starts = [...new Set([...edges, toDayNumber(comingFrom)])].sort((a, b) => a - b);
  return starts.slice(1).map((next, index) => {
    const [old, own, said] = [base, mine, theirs].map(
      (side) => side && daysOf(side, starts[index], next - 1),
    );
    return { from: starts[index], old, own, said };
  });
}

// Both gave the series other days. Stretch by stretch, that would leave strays at its ends.
const isContested = ({ old, own, said }) =>
  old?.length > 0 &&
  own.length > 0 &&
  said.length > 0 &&
  ![
    [old, own],
    [old, said],
    [own, said],
  ].some((pair) => isSameDays(...pair));

// Just under one period of a repeat.
const NEARBY = { weekly: 6, monthly: 30, yearly: 365 };

// A Monday that the file drops has only moved if the file gains a Tuesday.
function hasMoved({ base, mine, theirs }, day) {
  const reach = NEARBY[mine.seriesAt(fromDayNumber(day)).recurrence] ?? 0;
  return daysOf(theirs, day - reach, day + reach).some(
    (near) => !(base ?? mine).holderOf(fromDayNumber(near)),
  );
}

function takesTheirDays({ from, old, own, said }, sides, isAllContested, judge) {
  if (isSameDays(own, said) || (old && !isAllContested && isSameDays(old, said))) return false;
  // More dates of a series that the user has ended.
  const hasLeft = from > endOf(sides.base) && endOf(sides.mine) < endOf(sides.base);
  const isConflict = !old || isAllContested || !isSameDays(old, own) || hasLeft;

  const kept = new Set(said);
  const dropped = own.filter((day) => !kept.has(day));
  const isRemoval =
    own.length - dropped.length === said.length &&
    ![dropped[0], dropped.at(-1)].every((day) => hasMoved(sides, day));
  if (isRemoval && from < toDayNumber(judge.comingFrom)) return false;
  if (isConflict) return judge.takesTheirs('rule');
  const shown = isRemoval && dropped.find((day) => sides.mine.dateAt(fromDayNumber(day)));
  return typeof shown !== 'number' || judge.removes(fromDayNumber(shown), dropped.length);
}

/**
 * The events that a date on `day` takes after. A file with no series leaves them as they were, and so
 * does one whose series starts after that past date: this term's room says nothing of the last.
 */
export function usualVersions({ base, mine, theirs }, day, { comingFrom }) {
  const [old, own, said] = [base?.usualAt(day), mine.usualAt(day), theirs.seriesAt(day)];
  const isSilent = !said || (day < comingFrom && day < firstDayOf(said) && !theirs.holderOf(day));
  return { base: old, mine: own, theirs: isSilent ? (old ?? own) : said };
}

function toPiece(days, givers, sides, judge) {
  const day = fromDayNumber(days[0]);
  const usual = usualVersions(sides, day, judge);
  const heir = sides.mine.seriesAt(day);
  const timed = heir ? winner('time', timingKey, usual, judge.takesTheirs) : usual.theirs;
  const details = mergeDetails(usual, judge.takesTheirs);
  const rules = givers.map((side) => side.seriesAt(day));
  return {
    heir,
    uid: sides.theirs.seriesAt(day)?.uid,
    details,
    timed,
    rules,
    first: days[0],
    last: days.at(-1),
    isEndless: !rules[0].recurrenceUntil && lastDayOf(rules[0]) === fromDayNumber(days.at(-1)),
  };
}

function join(earlier, later, days) {
  const isAlike =
    earlier &&
    earlier.heir === later.heir &&
    timingKey(earlier.timed) === timingKey(later.timed) &&
    Object.values(DETAIL_KEYS).every((keyOf) => keyOf(earlier.details) === keyOf(later.details));
  const goesOn = (event) =>
    isSameDays(seriesDays({ ...event, recurrenceUntil: null }, earlier.last + 1, later.last), days);
  const rules = isAlike ? earlier.rules.filter(goesOn) : [];
  return rules.length > 0 && { ...earlier, rules, last: later.last, isEndless: later.isEndless };
}

function toEvent({ heir, uid, details, timed, rules, first, last, isEndless }) {
  const [firstDay, lastDay] = [first, last].map(fromDayNumber);
  const pattern = ruleOf(rules[0]);
  // A series that is kept whole keeps its way of ending, such as a count.
  const whole = [heir, ...rules].find(
    (event) =>
      event &&
      firstDayOf(event) === firstDay &&
      lastDayOf(event) === lastDay &&
      isSamePattern(ruleOf(event), pattern),
  );
  const rule = whole
    ? ruleOf(whole)
    : { ...pattern, count: null, until: isEndless ? null : lastDay };
  return {
    uid,
    ...heir,
    ...details,
    ...(isSeries(timed) && firstDayOf(timed) === firstDay
      ? timesIn(timed)
      : timesOn(firstDay, timingOf(timed))),
    ...ruleFields(rule, firstDay),
  };
}

/** The series of one lane. Each has the id of the user's part that it continues, which several may share. */
export function mergeSeries(sides, judge) {
  const stretches = listStretches(sides, judge);
  const isAllContested = stretches.some(isContested);
  const [onOwnDays, onTheirDays] = [sides.mine, sides.theirs].map(({ events }) =>
    onMergedDays(sides, events, judge.weekStart),
  );
  const pieces = [];
  for (const stretch of stretches) {
    const { own, said } = stretch;
    const isTheirs = takesTheirDays(stretch, sides, isAllContested, judge);
    const days = isTheirs ? said : own;
    if (days.length === 0) continue;
    const givers = [!isTheirs && sides.mine, isSameDays(days, said) && sides.theirs];
    const piece = toPiece(days, givers.filter(Boolean), isTheirs ? onTheirDays : onOwnDays, judge);
    const joined = join(pieces.at(-1), piece, days);
    if (joined) pieces.pop();
    pieces.push(joined || piece);
  }
  return pieces.map(toEvent);
}
