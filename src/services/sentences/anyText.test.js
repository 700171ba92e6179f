import { createRandom } from '../../../test/data/random';
import { device } from '../../../test/fakes/device';
import { saveAndList } from '../../../test/sentences';
import { storeRows } from '../../../test/store';
import { MINUTE_MS, addDays } from '../../utils/days';
import { readClock } from '../clock';
import { newDraft, setAllDay } from '../events/draft';
import { describeRule, ruleOf } from '../occurrences/rule';
import { describeWhen } from '../wording';
import { readSentence } from './read';
import { describeOffer, mayBeSentence } from '.';

const { int, pick, chance } = createRandom(process.env.SEED ?? 'sentences');

const ZONES = ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
// Each # becomes a number.
const PIECES =
  `Lunch, Mia's, 🎉, İ, May, (, ), -, –, ., /, :, @, at, on, the, to, from, until, for, in, and,
  of, next, this, every, every other, today, tonight, tomorrow, now, Friday, Sat, sun., Wed, weekday, day,
  week, month, year, morning, evening, noon, midnight, all day, first, last, four, half past #, #, #th, #am,
  #pm, #:30, #.15, 02:30, #-#, #-#pm, at #, #/#, #/#/#, # Feb, Oct #, #-# March, 31 Dec 2100, 1 Jan 1900,
  for # hours, for # min, for # days, in # minutes, in # hours, in # years, in two weeks, # weeks from,
  every # days, every # months, every #th, every Monday, every last Sunday, # times, except Monday,
  end of month, end of May, until June, from March, #.#., for #h30, in # hours' time, night, 24:00,
  twice, x#, until #, in # weeks, a fortnight on, after next`.split(/,\s+/);

const anyNumber = () => (chance(0.9) ? int(0, pick([12, 12, 32])) : int(0, 10 ** int(2, 12)));
const anyPiece = () =>
  chance(0.05) ? String.fromCharCode(int(0, 0xd7ff)) : pick(PIECES).replace(/#/g, anyNumber);
const anyText = () =>
  Array.from(
    { length: int(2, 6) },
    () => anyPiece() + (chance(0.8) ? ' ' : pick(['', ', ', '  '])),
  ).join('');

function anyForm(clock) {
  const day = addDays(clock.today, int(-20, 60));
  const form = newDraft({
    day,
    minute: int(0, 95) * 15,
    timeZone: clock.zone,
    defaultReminder: null,
  });
  return { ...setAllDay(form, chance(0.2)), title: anyText() };
}

function isLeftOf(title, text) {
  let from = 0;
  return title.split('').every((letter) => (from = text.indexOf(letter, from) + 1) > 0);
}

test('any text offers nothing, or drafts that Save stores just as their offers showed', async () => {
  let saved = 0;
  for (let round = 0; round < 1000; round += 1) {
    device.now += int(0, 1440) * MINUTE_MS;
    device.zone = pick(ZONES);
    device.region = pick(['GB', 'US']);
    const clock = { ...readClock(), weekStart: int(0, 1) };
    const form = anyForm(clock);
    const text = form.title;
    for (const draft of readSentence(form, clock)) {
      expect([text, mayBeSentence(text)]).toEqual([text, true]);
      await storeRows({});
      const [first] = await saveAndList(draft);
      const rule = ruleOf(first.event);
      const stored = [describeWhen(first, true), ...(rule ? [describeRule(rule)] : [])];
      const shown = describeOffer(draft, { ...clock, today: '1899-01-01' });
      expect([text, first.title, ...stored]).toEqual([text, draft.title, ...shown]);
      expect([text, isLeftOf(draft.title, text)]).toEqual([text, true]);
      saved += 1;
    }
  }
  expect(saved).toBeGreaterThan(300);
});
