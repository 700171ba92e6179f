import { BUSY_MONTH } from '../../test/data/busyMonth';
import { linkRow, noteRow } from '../../test/data/rows';

const MINUTES = {
  '06': 'Pricing is late.\n- [ ] Draft the contract\n- [x] Share the roadmap\n- [ ] Order samples',
  13: 'Slides: example.com/deck\n- [x] Book the stand\n- [ ] Write the press text',
};

export default async function tour({ page, app, stop }) {
  await app.seed(BUSY_MONTH, '/events/one-to-one?day=2027-01-13');
  await app.press('Link note');
  await stop('note-picker', app.button(/^Packing list/));
  await app.press('Close');
  await page.goto('/notes/today');
  await app.press('Change event');
  await stop('event-picker', app.button(/^Dentist/));
  await app.press('Close');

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
