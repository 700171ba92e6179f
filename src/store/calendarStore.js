import { create } from 'zustand';
import { isDay } from '../utils/days';
import { lastTick, useClockStore } from './clockStore';

export const VIEWS = ['month', 'week', 'day'];

// Paging is measured from `chosenDay`, so the 31st comes back after a shorter month. A `focus` is
// a new object each time that a view is to open afresh: at its `minute`, or else at its events.
const placeAt = (view, day, minute) => ({
  view,
  day,
  chosenDay: day,
  focus: { minute, madeAt: lastTick().now },
});

/** The calendar's place: the `view` that it shows, the selected `day`, and the `focus`. */
export const useCalendarStore = create(() => placeAt('month', lastTick().today));

/** Takes what an address holds. With no `view` the calendar keeps its own, and no `day` is today. */
export function showInCalendar({ view, day, minute } = {}) {
  useCalendarStore.setState((place) =>
    placeAt(
      VIEWS.includes(view) ? view : place.view,
      isDay(day) ? day : lastTick().today,
      Number.isInteger(minute) ? minute : undefined,
    ),
  );
}

export const addressOfPlace = ({ view, day }) => `/calendar/${view}/${day}`;

useClockStore.subscribe(({ today }, before) => {
  if (today !== before.today && useCalendarStore.getState().day === before.today) showInCalendar();
});
