import { showInCalendar, useCalendarStore } from '../../store/calendarStore';
import { lastTick } from '../../store/clockStore';
import { clamp } from '../../utils/clamp';
import { minuteAt } from '../../utils/zones';
import { dayOnPage, pageLimits, pageOf } from './utils/pages';

export const goToView = (view) => showInCalendar({ view, day: useCalendarStore.getState().day });

export const goToDay = (day) => showInCalendar({ view: 'day', day });

export function goToNow() {
  const { now, zone } = lastTick();
  const hasHours = useCalendarStore.getState().view !== 'month';
  showInCalendar({ minute: hasHours ? minuteAt(now, zone) : undefined });
}

/** `kind` is the view that numbers the page: a week can be sent to a month. */
export function goToPage(kind, page, weekStart) {
  const { view, chosenDay } = useCalendarStore.getState();
  const { today } = lastTick();
  const { min, max } = pageLimits(kind, weekStart);
  const day = dayOnPage(kind, clamp(page, min, max), { day: chosenDay, today, weekStart });
  useCalendarStore.setState({ day, chosenDay: kind === view ? chosenDay : day, focus: null });
}

export function goByPages(step, weekStart) {
  const { view, day } = useCalendarStore.getState();
  goToPage(view, pageOf(view, day, weekStart) + step, weekStart);
}
