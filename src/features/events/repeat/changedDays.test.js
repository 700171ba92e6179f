import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { createRandom } from '../../../../test/data/random';
import { noteRow } from '../../../../test/data/rows';
import { draftAt, edit, openDraft, remove, settled } from '../../../../test/edit';
import { device } from '../../../../test/fakes/device';
import { storeRows, storedRows } from '../../../../test/store';
import { queryClient } from '../../../hooks/queries/client';
import { prefetchPreferences } from '../../../hooks/queries/settings';
import { i18n } from '../../../locales';
import { createEvent, previewEdit, updateEvent } from '../../../services/events';
import { linkNote } from '../../../services/notes/links';
import { compareOccurrences } from '../../../services/occurrences/find';
import { loadOccurrences } from '../../../services/occurrences/load';
import { WEEKDAY_CODES } from '../../../services/occurrences/rule';
import { saveSettings } from '../../../services/settings';
import { addDays, startOfWeek } from '../../../utils/days';
import { LONG_WEEKDAYS } from '../../../utils/monthWeeks';
import RepeatFields from './RepeatFields';

// The checks know nothing of how dates are matched. They compare the calendar before and after.

const random = createRandom(process.env.SEED ?? 'days');
const some = (most, pick) => [...new Set(Array.from({ length: random.int(1, most) }, pick))];

const ORDINALS = { 1: 'First', 3: 'Third', '-1': 'Last' };
const weekdayName = (code) => LONG_WEEKDAYS[WEEKDAY_CODES.indexOf(code.slice(-2))];
const dateName = (date) => (date === -1 ? 'Last day' : String(date));
const press = (name) => fireEvent.press(screen.getByLabelText(name));

/** Turns the `wanted` days on, and then the others off, since the last one cannot be. */
function tickOnly(wanted, all) {
  const ticked = screen
    .getAllByLabelText(new RegExp(`^(${all.join('|')})$`))
    .filter(({ props }) => props.accessibilityState.checked)
    .map(({ props }) => props.accessibilityLabel);
  wanted.filter((name) => !ticked.includes(name)).forEach(press);
  ticked.filter((name) => !wanted.includes(name)).forEach(press);
}

const KINDS = {
  weekly: {
    periodOf: startOfWeek,
    pickDays: () => ({
      byDay: some(random.pick([1, 5]), () => random.pick(WEEKDAY_CODES)),
      byMonthDay: [],
    }),
    pressDays: ({ byDay }) => tickOnly(byDay.map(weekdayName), LONG_WEEKDAYS),
  },
  monthly: {
    periodOf: (day) => day.slice(0, 7),
    pickDays: () =>
      random.chance(0.5)
        ? { byDay: [], byMonthDay: some(2, () => random.pick([1, 9, 15, 28, -1])) }
        : { byDay: [random.pick([1, 3, -1]) + random.pick(WEEKDAY_CODES)], byMonthDay: [] },
    pressDays({ byDay: [entry], byMonthDay }) {
      press(entry ? 'By weekday' : 'By date');
      if (entry) [ORDINALS[parseInt(entry, 10)], weekdayName(entry)].forEach(press);
      else tickOnly(byMonthDay.map(dateName), ['\\d+', 'Last day']);
    },
  },
};

function RepeatRow({ store, target }) {
  const [openName, open] = useState(null);
  return (
    <RepeatFields
      draft={useStore(store)}
      initial={store.getInitialState()}
      target={target}
      errors={{}}
      change={store.setState}
      rows={{ openName, open }}
    />
  );
}

/** The draft of `target` after `pressDays` has been at its Repeat row. */
async function draftAfter(pressDays, target) {
  const opened = await openDraft(target.eventId, target.day);
  const store = createStore(() => opened);
  await prefetchPreferences();
  render(
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <RepeatRow store={store} target={target} />
      </QueryClientProvider>
    </I18nextProvider>,
  );
  press(/^Repeat, /);
  pressDays();
  screen.unmount();
  queryClient.clear();
  return store.getState();
}

async function readCalendar() {
  const dates = await loadOccurrences('2026-12-01', '2029-12-31', device.zone);
  const { noteEventLinks } = await storedRows();
  return {
    days: dates.sort(compareOccurrences).map(({ firstDay }) => firstDay),
    dayOfRoom: (room) => dates.find(({ event }) => event.location === room)?.firstDay,
    dayOfNote: (id) =>
      noteEventLinks.find(({ noteId }) => noteId === id).occurrenceStart?.slice(0, 10),
  };
}

/** A series with some dates `deleted`, and some `marked` by a room and a note named after their day. */
async function storeMarkedSeries(rule, weekStart) {
  const draft = draftAt(`${addDays('2027-01-04', random.int(0, 30))}T09:00`, { rule });
  await storeRows({});
  const { eventId } = await settled(createEvent(draft));
  const days = (await readCalendar()).days.slice(0, 10);
  await storeRows({ ...(await storedRows()), notes: days.map((day) => noteRow(day)) });
  await saveSettings({ weekStart });
  const deleted = some(2, () => random.pick(days));
  const left = days.filter((day) => !deleted.includes(day));
  const marked = left.filter(() => random.chance(0.4));
  for (const day of deleted) await remove(eventId, day, 'one');
  for (const day of marked) {
    await edit(eventId, day, 'one', { location: day });
    await linkNote(day, { eventId, day });
  }
  return { target: { eventId, day: random.pick(left) }, deleted, marked };
}

test('days picked in the Repeat row keep each date in its week or month, or the question counts it', async () => {
  const seen = { following: 0, all: 0, moved: 0, counted: 0, emptied: 0 };
  for (let run = 0; run < 120; run += 1) {
    const [kind, weekStart] = [random.pick(Object.keys(KINDS)), random.int(0, 1)];
    const { pickDays, pressDays } = KINDS[kind];
    const periodOf = (day) => KINDS[kind].periodOf(day, weekStart);
    const countBeside = (day, days) =>
      days.filter((each) => periodOf(each) === periodOf(day)).length;
    const { target, deleted, marked } = await storeMarkedSeries(
      { kind, interval: random.int(1, 2), weekStart: WEEKDAY_CODES[weekStart], ...pickDays() },
      weekStart,
    );
    const before = await readCalendar();
    const wanted = pickDays();
    const draft = await draftAfter(() => pressDays(wanted), target);
    const { rule } = draft;
    const daysOf = ({ byDay, byMonthDay }) => new Set([...byDay, ...byMonthDay]);
    expect(daysOf(rule)).toEqual(daysOf(wanted));
    const request = { ...target, draft };
    const answers = (await previewEdit(request)).filter(({ scope }) => scope !== 'one');
    const { scope, dropped, undated } = random.pick(answers);
    await settled(updateEvent({ ...request, scope }));
    const after = await readCalendar();
    seen[scope] += 1;

    const lost = marked.filter((day) => !after.dayOfNote(day));
    expect([dropped, undated]).toEqual([lost.length, lost.length]);
    for (const day of marked) {
      const now = after.dayOfNote(day);
      expect(after.dayOfRoom(day)).toBe(now);
      if (after.days.includes(day)) expect(now).toBe(day);
      else if (now) expect(periodOf(now)).toBe(periodOf(day));
      if (now !== day) seen[now ? 'moved' : 'counted'] += 1;
    }

    // A fortnight stays the same fortnight. Only where a series or a part starts can a period go empty.
    const ruled = [...before.days, ...deleted].sort();
    const edges = [ruled[0], target.day].map(periodOf);
    const periodsOf = (days) =>
      new Set(days.map(periodOf).filter((period) => period < '2029' && !edges.includes(period)));
    expect(periodsOf([...after.days, ...deleted])).toEqual(periodsOf(ruled));

    expect(after.days.filter((day) => deleted.includes(day))).toEqual([]);
    const daysEach = rule.byDay.length + rule.byMonthDay.length;
    for (const day of deleted.filter((each) => !edges.includes(periodOf(each)))) {
      if (countBeside(day, ruled) !== daysEach) continue;
      expect(countBeside(day, after.days)).toBeLessThanOrEqual(countBeside(day, before.days));
      seen.emptied += 1;
    }
  }
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(20);
});
