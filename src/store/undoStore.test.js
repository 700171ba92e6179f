import { edit, remove } from '../../test/edit';
import { settle, storedRows } from '../../test/store';
import { january, storeSeries } from '../../test/weeklySync';
import { linkNote } from '../services/notes/links';
import { offerUndo, reviewUndo, takeUndo, useUndoStore, withdrawUndo } from './undoStore';

const offered = () => useUndoStore.getState().offer?.title;

beforeEach(() => storeSeries());
afterEach(() => settle().then(withdrawUndo));

test('an offer lasts 8 seconds, and then the change is kept', async () => {
  const change = await remove('sync', '2027-01-11', 'all');
  const onKept = jest.fn();
  jest.useFakeTimers({ doNotFake: ['Date'] });
  offerUndo('Deleted', change, onKept);
  jest.advanceTimersByTime(7999);
  const late = [offered(), onKept.mock.calls.length];
  jest.advanceTimersByTime(1);
  jest.useRealTimers();
  expect([late, [offered(), onKept.mock.calls.length]]).toEqual([
    ['Deleted', 0],
    [undefined, 1],
  ]);
});

test('Undo pressed twice takes the change back once', async () => {
  const before = await storedRows();
  offerUndo('Deleted', await remove('sync', '2027-01-11', 'all'));
  await Promise.all([takeUndo(), takeUndo()]);
  expect(await storedRows()).toEqual(before);
});

test.each([
  ['the series is edited', () => edit('sync', '2027-01-18', 'one', { title: 'Other' })],
  ['its note is linked anew', () => linkNote('minutes', { eventId: 'sync' })],
])('the offer is withdrawn when %s', async (_, changeLater) => {
  const change = await remove('sync', '2027-01-11', 'one');
  offerUndo('Deleted', change);
  await reviewUndo();
  expect([offered(), (await january()).length]).toEqual(['Deleted', 3]);
  await changeLater();
  await reviewUndo();
  expect(offered()).toBeUndefined();
  await expect(change.undo()).rejects.toThrow('can no longer be undone');
});
