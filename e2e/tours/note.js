import { BUSY_MONTH } from '../../test/data/busyMonth';
import { eventRow, linkRow, noteRow } from '../../test/data/rows';

const KEYBOARD_SHARE = 0.42;
const LAST_WEEK = {
  categories: [{ id: 'work', name: 'Work', color: '#039BE5', scope: 'event' }],
  events: [eventRow('Team sync', '2027-01-06T10:00', { recurrence: 'weekly', categoryId: 'work' })],
  notes: [noteRow('Team sync', { body: '# Present\nAll\n# Decisions\n# Actions\n- [ ] Call Bob' })],
  noteEventLinks: [linkRow('Team sync', 'Team sync', '2027-01-06T10:00:00+01:00')],
};

async function takeMinutes({ page, app, stop }) {
  const whole = page.viewportSize();
  await app.seed(LAST_WEEK, '/events/Team sync?day=2027-01-13');
  await app.press('New linked note');
  await page.setViewportSize({ ...whole, height: Math.round(whole.height * (1 - KEYBOARD_SHARE)) });
  await stop('note-outline', app.button(/^Use last time's outline/));
  await app.press(/^Use last time's outline/);
  await page.keyboard.type('Ann, Bob and Priya');
  await app.press('Text style');
  await app.chip('Bullet').click();
  await stop('note-styles', app.button('Bold'));
  await page.keyboard.press('Control+End');
  await app.chip('Action').click();
  await page.keyboard.type('Send the scorecard by Friday');
  await stop('note-due', app.chip('Fri 15 Jan'));
  await app.chip('Fri 15 Jan').click();
  await stop('note-dated', app.button('Clear due day'));
  await app.press('Done');
  await page.setViewportSize(whole);
  await stop('note-read', app.chip('Send the scorecard by Friday'));

  await app.text('Ann, Bob and Priya').click();
  await page.keyboard.press('Control+A');
  await page.keyboard.type('x');
  await app.press('More actions');
  await app.pickFromMenu('Earlier versions');
  await stop('note-versions', app.button(/Ann, Bob/));
}

export default async function tour({ page, app, stop }) {
  await app.seed(BUSY_MONTH, '/notes/today');
  await stop('note', app.field('Note text'));
  await app.press('More actions');
  await stop('note-menu', app.button('Export PDF'));
  await app.press('Cancel');
  await app.addPhotos(['test/fixtures/portrait-with-gps.jpg', 'assets/icon.png']);
  await stop('photos', app.button('Photo 2 of 2').locator('img'));
  await app.press('Photo 1 of 2');
  await stop('photo', app.button('Remove photo'));
  await takeMinutes({ page, app, stop });
}
