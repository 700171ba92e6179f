const MAX_WITH_FINISHED = 4;

/** The first of `list` that fit in half of `room`, or in all that `otherCount` rows leave over. */
const takeShare = (list, room, otherCount) =>
  list.slice(0, Math.max(Math.floor(room / 2), room - otherCount));

/**
 * What fits in `room` rows of the Today card: some `events` and `actions`, and the `finished` events
 * that fold into one row. `isCut` says that more was left out.
 */
export function foldToday({ occurrences, actions }, now, room) {
  const foldsFinished = occurrences.length > Math.min(MAX_WITH_FINISHED, room - actions.length);
  const finished = occurrences.filter(({ allDay, end }) => foldsFinished && !allDay && end <= now);
  const ahead = occurrences.filter((each) => !finished.includes(each));
  if (Math.sign(finished.length) + ahead.length + actions.length <= room) {
    return { events: ahead, actions, finished, isCut: false };
  }

  const shownActions = takeShare(actions, room, ahead.length);
  const left = room - shownActions.length;
  const timed = ahead.filter(({ allDay }) => !allDay);
  const allDay = takeShare(ahead.slice(0, ahead.length - timed.length), left, timed.length);
  return {
    events: [...allDay, ...timed].slice(0, left),
    actions: shownActions,
    finished: [],
    isCut: true,
  };
}
