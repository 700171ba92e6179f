import { CATEGORY_SWATCHES } from '../../src/constants/colors';
import { formatMinute } from '../../src/utils/days';
import { createRandom } from './random';
import { eventRow, linkRow, noteRow, reminderRow } from './rows';

const random = createRandom('crowded');
const LONG_TITLE = 'Quarterly planning with the regional teams and their partners, '
  .repeat(4)
  .slice(0, 200);
const TITLES = ['Stand-up', 'Interview', 'Design review', 'Call with the bank', LONG_TITLE];

const categories = Object.entries(CATEGORY_SWATCHES)
  .slice(0, 5)
  .map(([id, color]) => ({ id, name: id, color, scope: 'event' }));

const eventAt = (id, at, fields) =>
  eventRow(id, at, {
    title: random.pick(TITLES),
    categoryId: random.pick(categories).id,
    ...fields,
  });

/** Forty events on 13 January 2027, many with the longest title allowed. */
export const CROWDED_DAY = {
  categories,
  events: [
    eventAt('long', '2027-01-13T10:00', {
      title: LONG_TITLE,
      location: LONG_TITLE,
      recurrence: 'weekly',
    }),
    ...[1, 2, 3, 4].map((index) => eventAt(`all-day ${index}`, '2027-01-13')),
    ...Array.from({ length: 35 }, (_, index) =>
      eventAt(`timed ${index}`, `2027-01-13T${formatMinute(random.int(32, 72) * 15)}`, {
        minutes: random.pick([5, 30, 45, 60, 120]),
      }),
    ),
  ],
  reminders: [reminderRow('long', 15)],
  notes: [noteRow('long', { title: LONG_TITLE, body: LONG_TITLE })],
  noteEventLinks: [linkRow('long', 'long')],
};
