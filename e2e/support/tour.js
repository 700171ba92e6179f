import { CROWDED_DAY } from '../../test/data/crowdedDay';
import actions from '../tours/actions';
import editor from '../tours/editor';
import ical from '../tours/ical';
import minutes from '../tours/minutes';
import month from '../tours/month';
import note from '../tours/note';
import series from '../tours/series';
import settings from '../tours/settings';
import timeline from '../tours/timeline';

export const TOUR_TIME = '2027-01-13T10:41:00+01:00';

/** Together they visit every screen and sheet. */
export const TOURS = { month, timeline, series, editor, actions, note, minutes, ical, settings };

const stopper = (page, visit) => async (name, landmark, path) => {
  if (path) await page.goto(path);
  await landmark.first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(400);
  await visit(name);
};

/** Calls `visit(name)` at each stop of one of the `TOURS`. */
export const takeTour = (tour, page, app, visit) => tour({ page, app, stop: stopper(page, visit) });

/** Visits the main screens on a day with 40 events and the longest titles, with reminders off. */
export async function tourCrowdedDay(page, app, visit) {
  const stop = stopper(page, visit);
  const long = app.button(/^Quarterly planning/);
  await app.seed(CROWDED_DAY, '/calendar/month/2027-01-13');
  await stop('month', app.button(/^Wednesday 13 January 2027, 40/));
  await stop('week', long, '/calendar/week/2027-01-13');
  await stop('day', long, '/calendar/day/2027-01-13');
  await stop('event', app.button(/^Unlink/), '/events/long');
  await app.press('Edit');
  await stop('editor', app.field('Title'));
  await stop('notes', app.button('Show all 40'), '/notes');
  await stop('note', app.field('Note text'), '/notes/long');
  await stop('settings', app.button(/^Notifications/), '/settings');
}
