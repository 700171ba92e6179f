import { createRandom } from '../../../test/data/random';
import { excerptOfMatches, notePreview } from '../notePreview';
import {
  joinSpans,
  listActions,
  matchingLines,
  placeInBody,
  readLines,
  spansOf,
  trimmedLines,
  withDue,
  withTick,
} from '.';

const random = createRandom(process.env.SEED ?? 'lines');

const WORDS = [
  'Call',
  '👨‍👩‍👧',
  'اتصل بأحمد',
  '开会',
  '2*3*4',
  'x**2',
  'a_b',
  '#5',
  '<b>',
  '\\',
  'a [ ] b',
  '***',
  'due:2027-02-30',
];
const BOXES = ['- [ ] ', '- [x] ', '* [X] ', '\t[ ] ', '  - [ ] '];
const MARKS = ['', '', '# ', '### ', '- ', '  * ', '\t• ', '12. ', ...BOXES];
const DUE = ' due:2027-01-15';

const several = (most, make) => Array.from({ length: random.int(1, most) }, make);

/** A body, and for each line the places of the characters that are no marks. */
function writeBody() {
  let body = '';
  const lines = several(10, () => {
    const places = [];
    function write(text) {
      places.push(...text.split('').map((_, at) => body.length + at));
      body += text;
    }
    const mark = random.pick(MARKS);
    let due = BOXES.includes(mark) && random.chance(0.5) ? DUE : '';
    body += mark;
    several(5, (_, index) => {
      const stars = random.pick(['', '', '**']);
      if (index > 0) write(' ');
      body += stars;
      write(random.pick(stars ? WORDS.filter((word) => word !== '***') : WORDS));
      body += stars;
      if (random.chance(0.5)) [body, due] = [body + due, ''];
    });
    body += random.pick(['\n', '\r\n', '\r', '\u2028']);
    return places;
  });
  return { body, lines };
}

const bodies = Array.from({ length: 400 }, writeBody);

test('drawing drops nothing but marks, and each drawn place maps back to its own', () => {
  for (const { body, lines } of bodies) {
    const drawn = readLines(body).map((line) => spansOf(line));
    expect(drawn.map(joinSpans)).toEqual(
      lines.map((places) => places.map((at) => body[at]).join('')),
    );
    expect(
      drawn.map((spans, index) => lines[index].map((_, offset) => placeInBody(spans, offset))),
    ).toEqual(lines);
  }
  expect(bodies.filter(({ body }) => body.includes(`**${DUE}`)).length).toBeGreaterThan(30);
});

test('a tick changes one character, a due day only its mark, and both can be taken back', () => {
  const open = bodies.flatMap(({ body }) =>
    listActions(body).flatMap((action) => (action.isDone ? [] : { body, action })),
  );
  expect(open.length).toBeGreaterThan(300);
  for (const { body, action } of open) {
    const inside = body.indexOf('[', action.start) + 1;
    const ticked = withTick(body, action, true);
    expect(ticked).toBe(`${body.slice(0, inside)}x${body.slice(inside + 1)}`);
    expect(withTick(ticked, action, false)).toBe(body);

    const dated = withDue(body, action, '2028-02-29');
    const moved = listActions(dated).find(({ start }) => start === action.start);
    expect(moved).toMatchObject({ words: action.words, due: '2028-02-29' });
    expect(dated.replace(' due:2028-02-29', action.due ? DUE : '')).toBe(body);
    expect(withDue(dated, moved, action.due)).toBe(body);
  }
});

// At this length a quadratic reader would outlast the test's time limit.
test.each(['*', '**a ', '**a** ', ' ', '\n', '#', '1', '- ', 'due:2027-01-15 ', 'due:2027-13-15 '])(
  '300,000 characters of %j are read in one pass',
  (unit) => {
    const text = unit.repeat(300_000 / unit.length);
    const body = `${text}z\n- [ ] a ${text}`;
    const [action] = listActions(body);
    expect(matchingLines(trimmedLines(body), ['z'])).toHaveLength(1);
    expect(listActions(withDue(body, action, null))[0].due).toBeNull();
    expect(notePreview({ title: '', body }).excerpt).toMatch(/^☐ a/);
  },
);

test.each([
  ['## Plan', { kind: 'heading', level: 2, text: 'Plan' }],
  ['   - a', { kind: 'item', depth: 1, marker: '-' }],
  ['\t\t3. a', { kind: 'item', depth: 2, marker: '3.' }],
  ['  [X] a', { kind: 'action', depth: 1, isDone: true }],
  ...['#5', '#### a', ' # a', '-a', '2027. A year', '3.5 kg', '-[ ] a', '+ [ ] a'].map((text) => [
    text,
    { kind: 'plain', text },
  ]),
])('the style of %j', (body, style) => {
  expect(readLines(body)).toMatchObject([style]);
});

test.each([
  ['**Decision:** go (**now**)', ['Decision:', 'now']],
  ['今天**开会**讨论', ['开会']],
  ['**2*3** and **open', ['2*3']],
  ['x**2 + y**2, f(**a) + g(**b), a ** b ** c, ****', []],
])('the bold words of %j', (body, bold) => {
  const spans = spansOf(readLines(body)[0]);
  expect(spans.filter(({ isBold }) => isBold).map(({ text }) => text)).toEqual(bold);
  expect(joinSpans(spans)).toHaveLength(body.length - 4 * bold.length);
});

test.each([
  ['Pay **Bob** due:2027-01-15', 'Pay Bob', '2027-01-15'],
  ['DUE: 2027-01-15 Pay', 'Pay', '2027-01-15'],
  ['Pay (due:2027-01-15) today', 'Pay today', '2027-01-15'],
  ['Pay **due:2027-01-15** today', 'Pay today', '2027-01-15'],
  ['Pay due:2027-02-30', 'Pay due:2027-02-30', null],
  ['Pay overdue:2027-01-15', 'Pay overdue:2027-01-15', null],
])('the action %j reads %j and is due on %s', (text, words, due) => {
  const body = `# A\r\n- [ ] ${text}\r\n- [ ] \n- [ ]`;
  const [action, ...others] = listActions(body);
  expect([action, others]).toEqual([{ start: 5, text, words, isDone: false, due }, []]);
  for (const day of ['2028-02-29', null]) {
    expect(listActions(withDue(body, action, day))).toMatchObject([{ words, due: day }]);
  }
});

test('an action that has moved or changed is left alone', () => {
  const [action] = listActions('- [ ] Call Bob');
  for (const body of ['', '- [ ] Call Bo', 'Call Bob', '- [ ] Pay\n- [ ] Call Bob']) {
    expect([withTick(body, action, true), withDue(body, action, '2027-01-15')]).toEqual([
      null,
      null,
    ]);
  }
});

test.each([
  [['decision'], ['A decision waits', 'Décisions', 'Roof', 'Budget', 'Tiles']],
  [
    ['decision', 'budget'],
    ['Budget', 'Tiles'],
  ],
  [['tiles'], ['Tiles', 'Buy tiles']],
])('%j leaves its lines, and what stands under its headings', (words, texts) => {
  const body =
    '# Status\nA decision waits\nFine\n## Décisions\n- Roof\n\n### Budget\nTiles\n## Next\nBuy tiles';
  expect(matchingLines(readLines(body), words).map(({ text }) => text)).toEqual(texts);
});

test.each([
  ['- [ ] Milk\n- [x] Eggs\n- [ ] ', 'Milk', '☑ Eggs'],
  ['\n# Lecture 1\n- **Variance**\n- \n42. ', 'Lecture 1', '• Variance 42.'],
  ['Sync\n# Status\nFine\n## Who?\nBob', 'Sync', 'Status: Fine Who? Bob'],
  ['Jobs\n- [ ] Pay due:2027-01-15', 'Jobs', '☐ Pay due Fri 15 Jan'],
])('a list shows the result of %j, and not its marks', (body, heading, excerpt) => {
  expect(notePreview({ title: '', body })).toEqual({ heading, excerpt });
});

test('an excerpt reaches a match in text with no spaces', () => {
  const passage = `${'今天'.repeat(40)}开会讨论`;
  expect(excerptOfMatches([{ word: '开会', passage }])).toBe(`…${'今天'.repeat(6)}开会讨论`);
});
