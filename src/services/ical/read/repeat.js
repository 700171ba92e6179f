import { LAST_DAY, MAX_REPEAT_COUNT } from '../../../constants/limits';
import { WEEKDAY_CODES, endOfRule, findBadPart, makeRule } from '../../occurrences/rule';
import { LeftOut, RULE_LISTS } from '../format';

const KINDS = ['daily', 'weekly', 'monthly', 'yearly'];
const KNOWN_PART =
  /^(freq|interval|count|until|wkst|rscale|skip|by(second|minute|hour|day|monthday|month|setpos)|x-.*|)$/;

const asList = (value) => (value === undefined ? [] : [value].flat());

/** Whether a rule says anything. Some calendars write an empty one on every event. */
export const hasParts = (recur) => Object.keys(recur).some(Boolean);

function assertByWholeDays(recur, startMinute) {
  // Some calendars repeat the start's own time in the rule.
  const isOnly = (value, own) =>
    asList(value).every((each) => startMinute === null || each === own);
  const isKept =
    KINDS.includes(recur.freq.toLowerCase()) &&
    isOnly(recur.byhour, Math.floor(startMinute / 60)) &&
    isOnly(recur.byminute, startMinute % 60) &&
    asList(recur.bysecond).length <= 1 &&
    !('byweekno' in recur || 'byyearday' in recur) &&
    /^GREGORIAN OMIT$/i.test(`${recur.rscale ?? 'GREGORIAN'} ${recur.skip ?? 'OMIT'}`);
  if (!isKept) throw new LeftOut('rule');
}

/**
 * The app's rule for an RRULE as ical.js gives it. `startMinute` is null for whole days, and `until`
 * is the last day that its UNTIL allows.
 */
export function toRule(recur, { firstDay, startMinute, until = null }) {
  if (!recur.freq) throw new LeftOut('broken');
  assertByWholeDays(recur, startMinute);
  // A misspelt UNTIL would make the series endless.
  if (!Object.keys(recur).every((name) => KNOWN_PART.test(name))) throw new LeftOut('broken');
  const parts = {
    interval: recur.interval ?? 1,
    weekStart: recur.wkst ? WEEKDAY_CODES[recur.wkst - 1] : 'MO',
    // Confluence writes -1 for no count.
    count: recur.count >= 0 && recur.count < MAX_REPEAT_COUNT ? recur.count || 1 : null,
  };
  for (const part of RULE_LISTS) parts[part] = asList(recur[part.toLowerCase()]);
  if (findBadPart(parts)) throw new LeftOut('rule');
  const rule = makeRule({ kind: recur.freq.toLowerCase(), ...parts }, firstDay);
  const endsByCount = rule.count !== null && (until === null || endOfRule(rule, firstDay) <= until);
  return endsByCount || until > LAST_DAY ? rule : { ...rule, until, count: null };
}
