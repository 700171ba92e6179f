// A longer list would push every note off the screen.
const MAX_WITH_FINISHED = 4;
const MAX_AHEAD = 8;
const CUT_AHEAD = 6;

/** Splits a day into the `finished` events that fold away, those `shown`, and the `later` rest. */
export function foldSchedule(occurrences, now) {
  const isFolded = ({ allDay, end }) =>
    occurrences.length > MAX_WITH_FINISHED && !allDay && end <= now;
  const ahead = occurrences.filter((each) => !isFolded(each));
  const shownCount = ahead.length > MAX_AHEAD ? CUT_AHEAD : ahead.length;
  return {
    finished: occurrences.filter(isFolded),
    shown: ahead.slice(0, shownCount),
    later: ahead.slice(shownCount),
  };
}
