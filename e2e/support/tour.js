import { BUSY_MONTH } from '../../test/data/busyMonth';
import { vcalendar, vevent } from '../../test/data/calendarText';
import { CROWDED_DAY } from '../../test/data/crowdedDay';
import { linkRow, noteRow } from '../../test/data/rows';

export const TOUR_TIME = '2027-01-13T10:41:00+01:00';

const CLUB_CALENDAR = vcalendar(
  vevent(
    'SUMMARY:Training',
    'DTSTART:20270119T183000',
    'DURATION:PT90M',
    'RRULE:FREQ=WEEKLY;COUNT=20',
  ),
  vevent('SUMMARY:Spring cup', 'DTSTART:20270417', 'ATTENDEE:mailto:team@example.com'),
  vevent('SUMMARY:Winter friendly', 'DTSTART:20270206', 'STATUS:CANCELLED'),
  ['BEGIN:VTODO', 'SUMMARY:Pay the club fee', 'END:VTODO'],
);

const stopper = (page, visit) => async (name, landmark, path) => {
  if (path) await page.goto(path);
  await landmark.first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(400);
  await visit(name);
};

async function tourEditor(app, stop) {
  await stop('editor', app.text(/^Next: /));
  await app.press(/^Start date/);
  await stop('date-picker', app.button('Friday 15 January 2027'));
  await app.press(/^Start time/);
  await stop('time-picker', app.field('Time'));
  await app.chip('30 min').click();
  await app.press('Save');
  await stop('edit-question', app.button('This and following'));
  await app.press('This and following');
  await stop('undo', app.button('Undo'));
  await app.press('Edit');
  await app.press(/^Time zone/);
  await stop('zones', app.text('This device'));
  await app.field('Search by city or country').fill('new');
  await stop('zone-search', app.chip(/^New York/));
  await app.chip(/^New York/).click();
  await app.setRepeat('Monday to Friday', 'After');
  await stop('repeat-weekly', app.field('Number of times'));
  for (const name of ['Monthly', 'On a date']) await app.chip(name).click();
  await stop('repeat-monthly', app.chip('Last day'));
  for (const name of ['Yearly', 'By weekday']) await app.chip(name).click();
  await stop('repeat-yearly', app.chip('November'));
  await app.press(/^Tags/);
  await stop('tags', app.chip('Q1 launch'));
  await app.press(/^Reminders, /);
  await app.press('Custom');
  await stop('custom-reminder', app.field('How long before'));
  await stop('new-event', app.field('Title'), '/event-editor');
}

const MINUTES = {
  '06': 'Pricing is late.\n- [ ] Draft the contract\n- [x] Share the roadmap\n- [ ] Order samples',
  13: 'Slides: example.com/deck\n- [x] Book the stand\n- [ ] Write the press text',
};

/** A meeting's second minutes: to read, above a keyboard, and in an earlier version. */
async function tourMinutes(page, app, stop) {
  const notes = Object.entries(MINUTES).map(([id, body]) =>
    noteRow(id, { title: 'Vendor sync', body }),
  );
  const noteEventLinks = notes.map(({ id }) =>
    linkRow(id, 'vendor', `2027-01-${id}T07:00:00-05:00`),
  );
  await app.seed({ ...BUSY_MONTH, notes, noteEventLinks }, '/notes');
  await stop('minutes-list', app.button(/2 open actions$/));
  await stop('open-actions', app.chip('Order samples'), '/events/vendor?day=2027-01-13');
  await stop('minutes', app.chip('Order samples'), '/notes/13');
  const viewport = page.viewportSize();
  await app.text('Write the press text').click();
  await page.keyboard.type('\nCall the printer');
  await page.setViewportSize({ ...viewport, height: viewport.height - 380 });
  await stop('minutes-typing', app.button('2 open actions'));
  await page.setViewportSize(viewport);
  await app.press('More actions');
  await app.pickFromMenu('Earlier versions');
  await stop('versions', app.button(/Slides/));
  await app.press(/Slides/);
  await stop('version', app.button('Bring back'));
  await app.press('Close');
  await app.control('switch', 'Link to the whole series').click();
  await stop('link-changed', app.button('Undo'));
  await app.control('switch', 'Link to the whole series').click();
  await stop('meeting-dates', app.button('Later dates'));
}

/** Visits every screen and sheet with a busy month's data, and calls `visit(name)` on each. */
export async function tourScreens(page, app, visit) {
  const stop = stopper(page, visit);

  await stop('notes-empty', app.text('No notes yet'), '/notes');
  await app.seed(BUSY_MONTH, '/calendar/month/2027-01-13');
  await stop('month', app.button(/^Team lunch/));
  await app.press(/choose month and year/);
  await stop('jump', app.button('March 2027'));
  await stop('week', app.button(/^Client pitch/), '/calendar/week/2027-01-13');
  await stop('day', app.button(/^Team lunch/), '/calendar/day/2027-01-13');
  await stop('event', app.text('Standing agenda'), '/events/one-to-one?day=2027-01-13');
  await app.press('Link note');
  await stop('note-picker', app.button(/^Packing list/));
  await app.press('Close');
  await app.press('Delete');
  await stop('question', app.button('This event only'));
  await app.press('Cancel');
  await app.press('Edit');
  await tourEditor(app, stop);
  await stop('notes', app.button(/^Packing list/), '/notes');
  await stop('note', app.field('Note text'), '/notes/today');
  await app.press('More actions');
  await stop('note-menu', app.button('Export PDF'));
  await app.press('Cancel');
  await app.press('Change event');
  await stop('event-picker', app.button(/^Dentist/));
  await app.press('Close');
  await app.addPhotos(['test/fixtures/portrait-with-gps.jpg', 'assets/icon.png']);
  await stop('photos', app.button('Photo 2 of 2').locator('img'));
  await app.press('Photo 1 of 2');
  await stop('photo', app.button('Remove photo'));
  await stop('settings', app.text(/Scheduled through/), '/settings');
  await app.chooseFiles('Import calendar', {
    name: 'club.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(CLUB_CALENDAR),
  });
  await stop('import-calendar', app.chip('Clients'));
  await app.press('Close');
  await app.press('Event categories');
  await stop('categories', app.button('Clients'));
  await app.press('Clients');
  await stop('category', app.field('Name'));
  await stop('default-reminder', app.chip('None'), '/settings/default-reminder');
  await stop('first-day', app.chip('Monday'), '/settings/first-day');
  await stop('about', app.text('Yours alone'), '/settings/about');
  await tourMinutes(page, app, stop);
}

/** Visits the main screens on a day with 40 events and the longest titles, with reminders off. */
export async function tourCrowdedDay(page, app, visit) {
  const stop = stopper(page, visit);
  const long = app.button(/^Quarterly planning/);
  await app.seed(CROWDED_DAY, '/calendar/month/2027-01-13');
  await stop('month', long);
  await stop('week', long, '/calendar/week/2027-01-13');
  await stop('day', long, '/calendar/day/2027-01-13');
  await stop('event', app.button(/^Unlink/), '/events/long');
  await app.press('Edit');
  await stop('editor', app.field('Title'));
  await stop('notes', app.button('Show all 40'), '/notes');
  await stop('note', app.field('Note text'), '/notes/long');
  await stop('settings', app.button(/^Notifications/), '/settings');
}
