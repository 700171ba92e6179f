import { draftAt, edit, remove, settled } from '../../../test/edit';
import { device } from '../../../test/fakes/device';
import { storedRows } from '../../../test/store';
import { storeSeries } from '../../../test/weeklySync';
import { timestampNow } from '../clock';
import { createEvent } from '.';

const stamps = async () => (await storedRows()).events.map(({ updatedAt }) => updatedAt);

test('a new event is created and updated now', async () => {
  await settled(createEvent(draftAt('2027-01-06T14:00')));
  expect((await storedRows()).events).toMatchObject([
    { createdAt: timestampNow(), updatedAt: timestampNow() },
  ]);
});

describe('in a series', () => {
  beforeEach(() => storeSeries());

  test.each([
    ['a rename', () => edit('sync', '2027-01-18', 'all', { title: 'Other' }), 1],
    ['a new reminder', () => edit('sync', '2027-01-18', 'all', { reminderOffsets: [5] }), 1],
    ['an edit of one date', () => edit('sync', '2027-01-18', 'one', { location: 'Room B' }), 1],
    ['a deleted date', () => remove('sync', '2027-01-18', 'one'), 1],
    ['an earlier end', () => remove('sync', '2027-01-18', 'following'), 1],
    ['a split', () => edit('sync', '2027-01-18', 'following', { title: 'Other' }), 2],
  ])('%s moves `updatedAt`', async (_, change, parts) => {
    await change();
    expect(await stamps()).toEqual(Array(parts).fill(timestampNow()));
  });

  test('`updatedAt` rises although the clock went back, and only in the part that changed', async () => {
    const { eventId } = await edit('sync', '2027-01-18', 'following', { title: 'Other' });
    const splitAt = device.now;
    device.now -= 60_000;
    await remove(eventId, '2027-01-25', 'one');
    expect((await stamps()).map(Date.parse)).toEqual([splitAt, splitAt + 1000]);
  });
});
