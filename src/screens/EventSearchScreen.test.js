import { act, screen } from '@testing-library/react-native';
import { eventRow } from '../../test/data/rows';
import { device } from '../../test/fakes/device';
import { faults } from '../../test/fakes/faults';
import { holdStatements } from '../../test/fakes/sqlite';
import { eventually, find, findText, launch, press, type } from '../../test/launch';
import { takeLoggedErrors } from '../../test/loggedErrors';
import { storeRows } from '../../test/store';
import { queryClient } from '../hooks/queries/client';
import { tickClock } from '../store/clockStore';

beforeEach(() =>
  storeRows({
    tags: [{ id: 'tag', name: 'Health' }],
    eventTags: [{ eventId: 'Physio', tagId: 'tag' }],
    events: [
      eventRow('Physio', '2026-11-02T14:00', { recurrence: 'weekly' }),
      eventRow('Dentist', '2026-03-01T09:00', { description: 'Second filling' }),
    ],
  }),
);

test("a search starts from its address, follows the typing, and opens a row's date", async () => {
  device.is24Hour = false;
  launch('/event-search?query=Health');
  await find(/^Physio, 2:00\sPM to 3:00\sPM.*Mon 11 Jan 2027/);
  await type('Search events', 'FILL');
  await find('Past', 'heading');
  expect(screen.queryByText('Physio')).toBeNull();
  await press(/^Dentist, /);
  await findText('Second filling');
});

test('a date moves on as the clock passes its end', async () => {
  device.now = Date.parse('2027-01-11T14:30:00+01:00');
  launch('/event-search?query=%23health');
  await find(/^Physio, .*Mon 11 Jan 2027/);
  device.now = Date.parse('2027-01-11T15:00:00+01:00');
  act(tickClock);
  await find(/^Physio, .*Mon 18 Jan 2027/);
});

test('a search that fails says so, and can be tried again', async () => {
  faults.failWhen((name) => name.includes('SELECT last_day'));
  launch('/event-search?query=physio');
  await findText('Try again');
  expect(takeLoggedErrors()).toEqual([expect.stringContaining('Injected failure')]);
  faults.reset();
  await press('Try again');
  await find(/^Physio, /);
});

test('typing goes on during a slow search, and its letters share the next one', async () => {
  launch('/event-search?query=Health');
  await find(/^Physio, /);
  const searched = [];
  const stop = queryClient.getQueryCache().subscribe((change) => {
    const [, kind, search] = change.query.queryKey;
    if (change.action?.type === 'fetch' && kind === 'search') searched.push(search.query);
  });
  const release = holdStatements(/instr/);
  try {
    await type('Search events', 'd');
    await eventually(() => expect(searched).toEqual(['d']));
    for (const text of ['de', 'den', 'dent']) await type('Search events', text);
    expect(screen.getByLabelText('Search events').props.value).toBe('dent');
  } finally {
    release();
  }
  await eventually(() => expect(searched).toEqual(['d', 'dent']));
  await find(/^Dentist, /);
  stop();
});
