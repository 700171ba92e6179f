import { appendAction, continueList, toggleAction } from './lineEdits';

// "|" marks the cursor.
const parse = (marked) => [marked.replace('|', ''), marked.indexOf('|')];
const mark = ({ text, cursor }) => `${text.slice(0, cursor)}|${text.slice(cursor)}`;

test.each([
  ['|', '- [ ] |'],
  ['a\nCall| Bob\nb', 'a\n- [ ] Call| Bob\nb'],
  ['a\n|\nb', 'a\n- [ ] |\nb'],
  ['  • Pay|', '  - [ ] Pay|'],
  ['  - [x] Pay|', '  Pay|'],
  ['- [| ] Pay', '|Pay'],
])('the action button turns %j into %j', (before, after) => {
  expect(mark(toggleAction(...parse(before)))).toBe(after);
});

test.each([
  ['- [x] a|', '- [x] a\n- [ ] |'],
  ['  * a|b\n\nc', '  * a\n  * |b\n\nc'],
  ['9) a|', '9) a\n10) |'],
  ['- [ ] a\n- [ ] |\nb', '- [ ] a\n|\nb'],
  ['• |', '|'],
  ['plain|', null],
  ['|- a', null],
  ['- a\n|', null],
])('Return in %j gives %j', (marked, result) => {
  const [before, cursor] = parse(marked);
  const edit = continueList(before, marked.replace('|', '\n'), cursor);
  expect(edit && mark(edit)).toBe(result);
});

test('pasted lines are left as they are', () => {
  expect(continueList('- a', '- a\nb', 3)).toBeNull();
});

test.each(['a', 'a\n', 'a\n- [ ] '])('a new action after %j starts the second line', (text) => {
  expect(mark(appendAction(text))).toBe('a\n- [ ] |');
});
