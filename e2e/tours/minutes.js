import { readFile } from 'node:fs/promises';
import { BUSY_MONTH } from '../../test/data/busyMonth';
import { linkRow, noteRow, photoRow } from '../../test/data/rows';

const MINUTES = {
  '2026-12-16': `# Status
Samples arrived, and two of five were damaged.
# Decisions
- Ask for **stronger packaging**
# Actions
- [x] Send photos of the damage`,
  '2027-01-06': `# Status
Pricing is late. Slides: example.com/deck
# Decisions
1. Keep the launch in March
2. Order from one supplier only
# Actions
- [x] Share the roadmap
- [ ] Draft the contract due:2027-01-11`,
  '2027-01-13': `# Status
Pricing came in **8% under budget**.
# Decisions
- Sign for **twelve months**
  - Review the price in June
- Launch at the trade fair
# Actions
- [x] Book the stand
- [ ] Priya: press text due:2027-01-15
- [ ] Tom: order samples due:2027-01-20`,
};

export const VENDOR_MINUTES = {
  ...BUSY_MONTH,
  notes: Object.entries(MINUTES).map(([day, body]) =>
    noteRow(day, {
      title: 'Vendor sync',
      body,
      categoryId: 'minutes',
      createdAt: `${day}T12:00:00.000Z`,
    }),
  ),
  noteEventLinks: Object.keys(MINUTES).map((day) =>
    linkRow(day, 'vendor', `${day}T07:00:00-05:00`),
  ),
  attachments: [photoRow('2026-12-16', 'sample.jpg')],
};

export default async function tour({ app, stop }) {
  const photos = { 'sample.jpg': await readFile('test/fixtures/portrait-with-gps.jpg') };
  await app.seed(VENDOR_MINUTES, '/events/contract', { photos });
  await stop('event-without-notes', app.text('No linked notes yet'));
  await app.press('Link note');
  await stop('note-picker', app.button(/^Vendor sync/));
  await stop('open-actions', app.chip('Draft the contract'), '/events/vendor?day=2027-01-13');

  await app.press('Open note');
  await stop('minutes', app.chip('Book the stand'));
  await app.press('Share note');
  await stop('still-open', app.button('This note alone'));
  await app.press('Cancel');

  await app.press(/^Linked event/);
  await stop('link', app.button('Change event'));
  await app.press('Change event');
  await stop('event-picker', app.button(/^Dentist/));
  await app.press('Close');
  await app.press(/^Linked event/);
  await app.control('switch', 'Link to the whole series').click();
  await stop('link-changed', app.button('Undo'));
  await app.press(/^Linked event/);
  await app.control('switch', 'Link to the whole series').click();
  await stop('meeting-dates', app.button('Later dates'));
  await app.press(/^Wed 13 Jan/);
  await app.button(/^Linked event.*Wed 13 Jan/).waitFor();

  await stop('all-minutes', app.chip('Share the roadmap'), '/events/vendor/minutes');
  await app.field('Search minutes').fill('decision');
  await app.text('Status').first().waitFor({ state: 'hidden' });
  await stop('decisions', app.text('stronger packaging'));
  await app.press(/^Dates, /);
  await stop('minutes-range', app.chip('Last quarter'));
}
