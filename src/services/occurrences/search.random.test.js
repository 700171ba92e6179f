import { createRandom } from '../../../test/data/random';
import { eventRow } from '../../../test/data/rows';
import { device } from '../../../test/fakes/device';
import { storeRows } from '../../../test/store';
import { addDays } from '../../utils/days';
import { isFinished } from '../../utils/isFinished';
import { readClock } from '../clock';
import { compareOccurrences } from './find';
import { loadOccurrences } from './load';
import { arrangeMatches, searchEvents } from './search';
import { originalStartOf } from './series';

const WORDS = ['swim', 'sync', 'roof', 'attic'];
// The last two are 25 hours apart.
const ZONES = ['Europe/Berlin', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];
const categories = [{ id: 'roof', name: 'roof', color: '#039BE5', scope: 'event' }];
const tags = [{ id: 'attic', name: 'attic' }];

function anyCalendar({ int, pick, chance }) {
  const day = () => addDays('2027-01-06', pick([int(-3, 3), int(-60, 60)]));
  const at = (on) => (chance(0.2) ? on : `${on}T${pick(['00:00', '09:00', '12:00', '23:30'])}`);
  const [events, eventExceptions, eventTags] = [[], [], []];
  for (let index = 0; index < 60; index += 1) {
    const [id, first] = [`e${index}`, day()];
    const recurrence = pick(['none', 'none', 'daily', 'weekly', 'monthly']);
    const isSeries = recurrence !== 'none';
    const earlier = events.filter(({ meetingId }) => meetingId);
    const event = eventRow(id, at(first), {
      title: pick(WORDS),
      location: pick(['', ...WORDS]),
      categoryId: pick([null, null, 'roof']),
      minutes: pick([30, 600, 5000]),
      timeZone: pick(ZONES),
      recurrence,
      recurrenceUntil: isSeries && chance(0.7) ? addDays(first, int(0, 60)) : null,
      meetingId:
        isSeries && chance(0.3)
          ? earlier.length > 0 && chance(0.6)
            ? pick(earlier).meetingId
            : id
          : null,
    });
    events.push(event);
    if (chance(0.2)) eventTags.push({ eventId: id, tagId: 'attic' });
    const step = { daily: 1, weekly: 7 }[recurrence];
    for (let nth = 0; step && nth < 9; nth += 1) {
      const original = addDays(first, nth * step);
      if (!chance(0.3) || original > (event.recurrenceUntil ?? '9')) continue;
      const { start, end, allDay } = eventRow(id, at(day()), { timeZone: event.timeZone });
      const own = pick([
        {},
        { title: pick(WORDS) },
        { location: '' },
        { tagIds: pick([[], ['attic']]) },
        { categoryId: pick([null, 'roof']) },
      ]);
      const overrides = chance(0.3) ? null : { ...own, ...(chance(0.6) && { start, end, allDay }) };
      eventExceptions.push({
        id: `${id} ${original}`,
        eventId: id,
        originalStart: originalStartOf(event, original),
        kind: overrides ? 'modified' : 'cancelled',
        overrides,
      });
    }
  }
  return { events, eventExceptions, eventTags, categories, tags };
}

/** Looks at every date, one by one. */
function listByHand({ events, eventExceptions, eventTags }, dates, query, clock) {
  const matches = ({ title, location, categoryId, tagIds }) =>
    query.split(' ').every((word) => [title, location, categoryId, ...tagIds].includes(word));
  const rows = new Map();
  for (const date of dates) {
    const { id, meetingId } = date.event;
    const tagIds = eventTags.filter(({ eventId }) => eventId === id).map(({ tagId }) => tagId);
    const series = { ...events.find((event) => event.id === id), tagIds };
    const own = eventExceptions.find((exception) => exception.id === `${id} ${date.day}`);
    if (!matches({ ...series, ...own?.overrides })) continue;
    const key = matches(series) ? (meetingId ?? id) : own.id;
    if (!rows.has(key) || isFinished(rows.get(key), clock)) rows.set(key, date);
  }
  const all = [...rows.values()].sort(compareOccurrences);
  const isPast = (date) => isFinished(date, clock);
  return { upcoming: all.filter((date) => !isPast(date)), past: all.filter(isPast).reverse() };
}

const linesOf = ({ upcoming, past }) => [
  ...upcoming.map(({ event, day }) => `upcoming ${event.id} ${day}`),
  ...past.map(({ event, day }) => `past ${event.id} ${day}`),
];

// 23 and 39 hold a next date that the far zone shows two days late.
const SEEDS = process.env.SEEDS
  ? [...Array(Number(process.env.SEEDS)).keys()]
  : [0, 1, 2, 3, 4, 5, 23, 39];

test.each(SEEDS)(
  'each page is the start of what a look at every date finds (seed %i)',
  async (seed) => {
    const random = createRandom(`search ${seed}`);
    const calendar = anyCalendar(random);
    await storeRows(calendar);
    device.zone = random.pick(ZONES);
    device.now += random.int(0, 47) * 1800_000;
    const clock = readClock();
    const dates = await loadOccurrences('2026-10-01', '2027-08-01', clock.zone);
    dates.sort(compareOccurrences);
    for (const query of ['swim', 'roof', 'attic', 'sync attic']) {
      const whole = linesOf(listByHand(calendar, dates, query, clock));
      expect(whole.length).toBeGreaterThan(0);
      for (const count of [1, 3, 8, 15, 100]) {
        const result = await searchEvents({ query, count }, clock);
        const shown = linesOf(arrangeMatches(result, clock));
        const start = whole.slice(0, result.hasMore ? Math.max(count, shown.length) : undefined);
        expect([query, count, shown]).toEqual([query, count, start]);
      }
    }
  },
);
