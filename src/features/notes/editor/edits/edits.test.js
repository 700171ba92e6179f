import { setDueDay } from './dueDay';
import { appendAction, shiftLines, toggleStyle } from './lineStyles';
import { pressReturn } from './pressReturn';
import { toggleBold } from './toggleBold';

/** One "|" marks the cursor, and two a selection. */
function edited(marked, edit, option) {
  const [before, ...rest] = marked.split('|');
  const selection = {
    start: before.length,
    end: before.length + (rest.length > 1 ? rest[0].length : 0),
  };
  const result = edit({ text: before + rest.join(''), selection }, option);
  if (!result) return null;
  const { start, end } = result.selection;
  const selected = start === end ? '' : `${result.text.slice(start, end)}|`;
  return `${result.text.slice(0, start)}|${selected}${result.text.slice(end)}`;
}

test.each([
  ['action', '|', '- [ ] |'],
  ['action', 'a\nCall| Bob\nb', 'a\n- [ ] Call| Bob\nb'],
  ['action', 'a\n|\nb', 'a\n- [ ] |\nb'],
  ['action', '  • Pay|', '  - [ ] Pay|'],
  ['action', '  - [x] Pay|', '  Pay|'],
  ['action', '- [| ] Pay', '|Pay'],
  ['action', '|a\n\n- [x] b\nc\n|d', '- [ ] |a\n\n- [x] b\n- [ ] c\n|d'],
  ['action', '- [ ] |a\n- [x] b|', '|a\nb|'],
  ['heading', '  - Status|', '# Status|'],
  ['heading', '## Status|', 'Status|'],
  ['item', '2. a|', '- a|'],
  ['numbered', '4) a\n|b\n  - c\n9. d|', '4) a\n5. |b\n  1. c\n6. d|'],
])('the style %s turns %j into %j', (style, before, after) => {
  expect(edited(before, toggleStyle, style)).toBe(after);
});

test.each([
  ['- |a\n- [ ] b|', '  - |a\n  - [ ] b|'],
  ['# a|', '## a|'],
])('%j is indented to %j, and back', (outer, inner) => {
  const shifted = [edited(outer, shiftLines, 1), edited(inner, shiftLines, -1)];
  expect([...shifted, edited(outer, shiftLines, -1)]).toEqual([inner, outer, outer]);
});

test.each([
  ['the va|riance, so', 'the **va|riance**, so'],
  ['the **va|riance**, so', 'the va|riance, so'],
  ['word|', '**word**|'],
  ['**word**|', 'word|'],
  ['a| b c |d', 'a| **b c** |d'],
  ['|- [ ] a\n- bo|th', '|- [ ] **a**\n- **bo|th**'],
  ['|a **b c| d**', '**|a b c| d**'],
  ['|**a** b|', '**|a b**|'],
  ['a |', 'a **|**'],
  ['a **|**', 'a |'],
  ['a **b |**', 'a **b** |'],
])('Bold turns %j into %j', (before, after) => {
  expect(edited(before, toggleBold)).toBe(after);
});

test.each([
  ['- [x] a|', '- [x] a\n- [ ] |'],
  ['  * a|b\n\nc', '  * a\n  * |b\n\nc'],
  ['9) a|', '9) a\n10) |'],
  ['- [ ] a\n- [ ] |\nb', '- [ ] a\n|\nb'],
  ['• |', '|'],
  ['- a\n  - |', '- a\n- |'],
  ['- [|x] Pay', '- [ ] \n- [x] |Pay'],
  ['- [x] |Pay', '- [ ] \n- [x] |Pay'],
  ['1|. a', '1. \n2. |a'],
  ['#| Status', '\n# |Status'],
  ['- [ ] Pay| due:2027-01-15', '- [ ] Pay due:2027-01-15\n- [ ] |'],
  ['**bold|**', '**bold**\n|'],
  ['# Status|', null],
  ['plain|', null],
  ['|- a', null],
  ['- a\n|', null],
])('Return in %j gives %j', (before, after) => {
  expect(edited(before, pressReturn)).toBe(after);
});

test.each(['a', 'a\n', 'a\n- [ ] '])('a new action after %j starts the second line', (text) => {
  expect(edited(`|${text}`, appendAction)).toBe('a\n- [ ] |');
});

test('a new action leaves a last line that is only a number', () => {
  expect(edited('|42. ', appendAction)).toBe('42. \n- [ ] |');
});

test.each([
  ['- [ ] Pay|\nb', '- [ ] Pay| due:2027-01-15\nb'],
  ['- [ ] Pay |', '- [ ] Pay due:2027-01-15 |'],
  ['- [ ] |', '- [ ] | due:2027-01-15'],
])('a due day turns %j into %j, where the next key cannot break it', (bare, dated) => {
  expect(edited(bare, setDueDay, '2027-01-15')).toBe(dated);
  expect(edited(dated, setDueDay, null)).toBe(bare);
});
