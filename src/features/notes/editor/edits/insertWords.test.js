import { insertWords } from './insertWords';

test.each([
  ['', 0, 'hello', 'hello'],
  ['one three', 3, 'two', 'one two three'],
  ['one three', 4, 'two', 'one two three'],
  ['one.', 3, 'two', 'one two.'],
  ['明天开会', 2, '下午', '明天下午开会'],
])('into "%s" at %d', (text, cursor, words, result) => {
  expect(insertWords({ text, selection: { end: cursor } }, words).text).toBe(result);
});
