import { CATEGORY_SWATCHES } from '../../src/constants/colors';
import { eventRow, linkRow, noteRow, reminderRow } from './rows';

const category = (id, name, swatch, scope = 'event') => ({
  id,
  name,
  color: CATEGORY_SWATCHES[swatch],
  scope,
});
const event = (id, title, at, minutes, categoryId, rest) =>
  eventRow(id, at, { title, minutes, categoryId, ...rest });
const weekly = { recurrence: 'weekly' };
const note = (id, title, body, hoursAgo, rest) =>
  noteRow(id, {
    title,
    body,
    updatedAt: new Date(Date.parse('2027-01-13T09:00:00Z') - hoursAgo * 3_600_000).toISOString(),
    ...rest,
  });

/** January 2027 of a made-up working life, as seen from Berlin on Wednesday the 13th. */
export const BUSY_MONTH = {
  categories: [
    category('work', 'Work', 'peacock'),
    category('clients', 'Clients', 'grape'),
    category('health', 'Health', 'sage'),
    category('family', 'Family', 'tangerine'),
    category('minutes', 'Minutes', 'blueberry', 'note'),
    category('ideas', 'Ideas', 'banana', 'note'),
    category('home', 'Home', 'sage', 'note'),
  ],
  tags: [{ id: 'q1', name: 'Q1 launch' }],
  eventTags: [{ eventId: 'one-to-one', tagId: 'q1' }],
  events: [
    event('planning', 'Sprint planning', '2026-11-02T09:00', 90, 'work', weekly),
    event('review', 'Design review', '2026-11-03T10:00', 60, 'work', weekly),
    event('one-to-one', 'Weekly one-to-one', '2026-11-04T10:00', 45, 'work', {
      ...weekly,
      location: 'Room 4',
      description: 'Priorities, blockers and feedback.',
    }),
    event('vendor', 'Vendor sync', '2026-11-04T07:00', 60, 'clients', {
      ...weekly,
      timeZone: 'America/New_York',
    }),
    event('focus', 'Focus time', '2026-11-05T09:00', 180, 'work', weekly),
    event('demo', 'Demo', '2026-11-06T11:00', 60, 'work', weekly),
    event('swim', 'Swim', '2026-11-07T10:00', 60, 'health', weekly),
    event('run', 'Evening run', '2026-11-04T18:00', 45, 'health', weekly),
    event('lunch', 'Team lunch', '2027-01-13T11:45', 60, 'family', { location: 'Market hall' }),
    event('contract', 'Contract call', '2027-01-13T13:30', 45, 'clients'),
    event('dentist', 'Dentist', '2027-01-12T14:00', 45, 'health'),
    event('pitch', 'Client pitch', '2027-01-14T13:00', 90, 'clients'),
    event('budget', 'Budget check', '2027-01-11T12:00', 60, 'clients'),
    event('school', 'School play', '2027-01-15T14:00', 90, 'family'),
    event('fair', 'Trade fair', '2027-01-14', 0, 'clients', { end: '2027-01-16' }),
    event('birthday', 'Mum’s birthday', '1961-01-13', 0, 'family', { recurrence: 'yearly' }),
    event('trip', 'Ski weekend', '2027-01-22', 0, 'family', { end: '2027-01-24' }),
    event('rent', 'Pay rent', '2026-10-01', 0, null, { recurrence: 'monthly' }),
  ],
  reminders: [
    reminderRow('one-to-one', 15),
    reminderRow('birthday', 1440),
    reminderRow('dentist', 60),
  ],
  notes: [
    note(
      'today',
      'Launch priorities',
      'Agreed\n• Ship the onboarding flow by the 22nd\n• Move the pricing test to February\n\nOpen\n• Who signs off the press text?\n• Budget for the trade fair stand',
      0,
      { categoryId: 'minutes' },
    ),
    note('last-week', 'Goals for the quarter', 'Three goals, one owner each.', 168, {
      categoryId: 'minutes',
    }),
    note('agenda', 'Standing agenda', 'Wins, worries, next steps.', 400, { categoryId: 'minutes' }),
    note('packing', 'Packing list', 'Gloves, goggles, lift passes, charger', 30, {
      categoryId: 'home',
      pinned: true,
      pinnedAt: '2027-01-10T10:00:00.000Z',
    }),
    note('idea', 'Stand layout', 'Demo table at the front, seats behind.', 20, {
      categoryId: 'ideas',
    }),
  ],
  noteEventLinks: [
    linkRow('today', 'one-to-one', '2027-01-13T10:00:00+01:00'),
    linkRow('last-week', 'one-to-one', '2027-01-06T10:00:00+01:00'),
    linkRow('agenda', 'one-to-one'),
    linkRow('packing', 'trip'),
  ],
};
