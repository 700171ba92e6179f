import { BUSY_MONTH } from '../../test/data/busyMonth';
import { FAMILY_CLUBS } from '../../test/data/familyClubs';

export default async function tour({ app, stop }) {
  await app.seed(BUSY_MONTH, '/events/one-to-one?day=2027-01-13');
  await stop('event', app.text('Standing agenda'));
  await app.press('Delete');
  await stop('question', app.button('This event only'));
  await app.press('Cancel');

  await app.seed(FAMILY_CLUBS, '/events/holiday');
  await stop('holiday', app.button('Skip repeating events'));
  await app.press('Skip repeating events');
  for (const club of [/Football/, /Swimming/]) await app.chip(club).click();
  await stop('skip-sheet', app.button('Skip 4 dates'));
  await app.press('Skip 4 dates');
  await stop('holiday-undo', app.button('Undo'));
  await stop('skipped-dates', app.button(/^Bring back/), '/events/Swimming');
}
