import * as fc from 'fast-check';
import { countActions, firstLines, firstOpenActions, listActions, withDue, withTick } from '.';
import { excerptOfMatches, notePreview } from '../notePreview';

const SEEDED = { seed: 14, numRuns: 300 };

const words = fc.constantFrom(
  'Call Bob',
  'Call Bob',
  '👨‍👩‍👧 plan',
  'اتصل بأحمد',
  'a [ ] b',
  '[x] too',
);
const line = fc.record({
  start: fc.constantFrom('', '- ', '- [ ] ', '- [x] ', '* [X] ', '\t[ ] ', '  - [ ] '),
  words,
  ending: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
});
const bodies = fc
  .array(line, { minLength: 1, maxLength: 12 })
  .map((lines) => lines.map((each) => each.start + each.words + each.ending).join(''));

test('ticking changes one character of any body, and unticking changes it back', () => {
  let ticks = 0;
  fc.assert(
    fc.property(bodies, (body) => {
      for (const action of firstOpenActions(body, Infinity)) {
        const ticked = withTick(body, action, true);
        const changed = body.split('').flatMap((unit, at) => (ticked[at] === unit ? [] : [at]));
        expect([ticked.length, changed]).toEqual([
          body.length,
          [body.indexOf('[', action.start) + 1],
        ]);
        expect(countActions(ticked).openCount).toBe(countActions(body).openCount - 1);
        expect(withTick(ticked, action, false)).toBe(body);
        ticks += 1;
      }
    }),
    SEEDED,
  );
  expect(ticks).toBeGreaterThan(500);
});

test.each([
  ['- [ ] a\n* [x] b\n  [X] c\n\t- [ ] d', 4, 2],
  ['- [ ] \n- [ ]\n-[ ] a\n+ [ ] a\nb - [ ] a\n- [y] a', 0, 0],
])('the actions in %j', (body, actionCount, openCount) => {
  expect(countActions(body)).toEqual({ actionCount, openCount });
});

test('an action that has moved or changed is not ticked', () => {
  const [action] = firstOpenActions('- [ ] Call Bob', 1);
  for (const body of ['', '- [ ] Call Bo', 'Call Bob', '- [ ] Pay\n- [ ] Call Bob']) {
    expect(withTick(body, action, true)).toBeNull();
  }
});

test.each(['word '.repeat(3000), `x${'😀'.repeat(5000)}`, `${'a'.repeat(1999)} - [ ] b`])(
  'a long line comes in short pieces that hold it all (%#)',
  (body) => {
    const pieces = firstLines(body, Infinity);
    expect(pieces.map(({ text }) => text).join('')).toBe(body);
    expect(
      pieces.filter(({ text, box }) => box || text.length > 2001 || !text.isWellFormed()),
    ).toEqual([]);
  },
);

test('a list shows boxes, but not their markup or the empty one that Return left', () => {
  expect(notePreview({ title: '', body: '- [ ] Milk\n- [x] Eggs\n- [ ] ' })).toEqual({
    heading: 'Milk',
    excerpt: '☑ Eggs',
  });
});

test('an excerpt reaches a match in text with no spaces', () => {
  const passage = `${'今天'.repeat(40)}开会讨论`;
  expect(excerptOfMatches([{ word: '开会', passage }])).toBe(`…${'今天'.repeat(6)}开会讨论`);
});

test.each([
  ['Pay **Bob** due:2027-01-15', 'Pay Bob', '2027-01-15'],
  ['DUE: 2027-01-15 Pay', 'Pay', '2027-01-15'],
  ['Pay (due:2027-01-15) today', 'Pay today', '2027-01-15'],
  ['Pay due:2027-02-30', 'Pay due:2027-02-30', null],
  ['Pay overdue:2027-01-15', 'Pay overdue:2027-01-15', null],
])('the action %j reads %j and is due on %s', (text, words, due) => {
  const body = `# A\r\n- [ ] ${text}\r\nb`;
  const [action] = listActions(body);
  expect(action).toEqual({ start: 5, text, words, isDone: false, due });
  for (const day of ['2028-02-29', null]) {
    expect(listActions(withDue(body, action, day))).toMatchObject([{ words, due: day }]);
  }
});
