import { useEffect, useState } from 'react';
import { useClock } from '../../../hooks/useClock';
import { SETTLE_MS } from '../../../hooks/useSettled';
import { lastTick } from '../../../store/clockStore';
import { clamp } from '../../../utils/clamp';
import { isDay } from '../../../utils/days';
import { minuteAt } from '../../../utils/zones';
import { VIEWS, dayOnPage, pageLimits, pageOf } from '../utils/pages';

// Nothing waits for a minute to leave the address, so the redraw after a save goes first.
const SPENT_MINUTE_MS = 500;

// Paging is measured from `chosenDay`, so the 31st comes back after a shorter month. A `focus` is
// a new object each time that a view is to open afresh: at its `minute`, or else at its events.
const placeAt = (view, day, minute) => ({
  view,
  day,
  chosenDay: day,
  focus: { minute: Number.isInteger(minute) ? minute : undefined },
});

const placeOf = ({ view, day, minute } = {}, shownView, today) =>
  placeAt(VIEWS.includes(view) ? view : shownView, isDay(day) ? day : today, Number(minute));

const addressOf = ({ view, day, minute } = {}) => [view, day, minute].join('/');

function movesOf(setPlace, today, weekStart) {
  function turned({ view, chosenDay }, kind, page) {
    const { min, max } = pageLimits(kind, weekStart);
    const day = dayOnPage(kind, clamp(page, min, max), { day: chosenDay, today, weekStart });
    return { view, day, chosenDay: kind === view ? chosenDay : day, focus: null };
  }
  return {
    toView: (view) => setPlace(({ day }) => placeAt(view, day)),
    toDay: (day) => setPlace(placeAt('day', day)),
    // A swipe can end after its view was left, so the page comes with its kind.
    toPage: (kind, page) => setPlace((place) => turned(place, kind, page)),
    byPages: (step) =>
      setPlace((place) =>
        turned(place, place.view, pageOf(place.view, place.day, weekStart) + step),
      ),
    toNow() {
      const { now, zone } = lastTick();
      setPlace(({ view }) => placeAt(view, today, minuteAt(now, zone)));
    },
  };
}

/**
 * `[place, go]`: the `{ view, day, focus }` that the calendar shows, and the ways to change it. The
 * place follows the route's params, and they follow it a moment later, since setting them redraws
 * every navigator.
 */
export function useCalendarPlace(navigation, params, weekStart) {
  const { today } = useClock();
  const [place, setPlace] = useState(() => placeOf(params, 'month', today));
  const [seen, setSeen] = useState({ params, today });
  const [knownAddress, setKnownAddress] = useState(addressOf(params));

  if (params !== seen.params || today !== seen.today) {
    setSeen({ params, today });
    if (params !== seen.params && addressOf(params) !== knownAddress) {
      setKnownAddress(addressOf(params));
      setPlace(placeOf(params, place.view, today));
    } else if (today !== seen.today && place.day === seen.today) {
      setPlace(placeAt(place.view, today));
    }
  }

  const { view, day } = place;
  const isInAddress = params?.view === view && (params.day ?? today) === day;
  const hasMinute = params?.minute !== undefined;
  useEffect(() => {
    if (isInAddress && !hasMinute) return undefined;
    const delay = isInAddress ? SPENT_MINUTE_MS : SETTLE_MS;
    const timer = setTimeout(() => {
      setKnownAddress(addressOf({ view, day }));
      navigation.setParams({ view, day, minute: undefined });
    }, delay);
    return () => clearTimeout(timer);
  }, [isInAddress, hasMinute, view, day, navigation]);

  return [place, movesOf(setPlace, today, weekStart)];
}
