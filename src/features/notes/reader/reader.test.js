import { fireEvent, render, screen } from '@testing-library/react-native';
import { readLines } from '../../../utils/noteLines';
import { blocksOf } from './blocks';
import NoteReader from './NoteReader';

const LETTER_WIDTH = 8;

/** Taps a line that a phone has broken into `rows`, and gives the body from the cursor on. */
function tapAt(body, rows, locationX, locationY) {
  const onPressAt = jest.fn();
  render(<NoteReader body={body} onPressAt={onPressAt} />);
  const line = screen.getByText(rows.join(''));
  const lines = rows.map((text, row) => ({
    text,
    x: 0,
    y: row * 24,
    width: text.length * LETTER_WIDTH,
  }));
  fireEvent(line, 'textLayout', { nativeEvent: { lines } });
  fireEvent.press(line, { nativeEvent: { locationX, locationY } });
  return body.slice(onPressAt.mock.calls[0][0]);
}

test.each([
  [18, 10, 'We **agreed** on the roof and the tiles\n- [ ] Pay'],
  [16 + 10 * LETTER_WIDTH, 10, ' on the roof and the tiles\n- [ ] Pay'],
  [16 + 9 * LETTER_WIDTH, 30, 'the tiles\n- [ ] Pay'],
  [380, 30, '\n- [ ] Pay'],
  [undefined, undefined, '\n- [ ] Pay'],
])('a tap at %s, %s in a paragraph types there', (x, y, rest) => {
  const body = 'We **agreed** on the roof and the tiles\n- [ ] Pay';
  expect(tapAt(body, ['We agreed on the ', 'roof and the tiles'], x, y)).toBe(rest);
});

test.each([
  ['from the right in Arabic', 'اتصل بأحمد غدا', 'اتصل بأحمد غدا', 16 + 3 * LETTER_WIDTH, 'غدا'],
  [
    'never inside an emoji',
    '😀'.repeat(20),
    '😀'.repeat(20),
    16 + 21 * LETTER_WIDTH,
    '😀'.repeat(9),
  ],
  ['after the marks at the end', '- [ ] Pay **Bob** due:2027-01-15\nEnd', 'Pay Bob', 200, '\nEnd'],
])('a tap lands %s', (_, body, drawn, x, rest) => {
  expect(tapAt(body, [drawn], x, 12)).toBe(rest);
});

test('headings are headings, and the box that Return left is not drawn', () => {
  render(<NoteReader body={'# Plan\n- [ ] Pay\n- [ ] \nEnd\n- [ ] '} />);
  expect(screen.getByRole('header')).toHaveTextContent('Plan');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

test.each(['word '.repeat(3000), `x${'😀'.repeat(5000)}`])(
  'a long line comes in short pieces that hold it all (%#)',
  (body) => {
    const rows = [...blocksOf(readLines(body))].flatMap((block) => block.rows);
    const pieces = rows.map(({ from, to }) => body.slice(from, to));
    expect(pieces.join('')).toBe(body);
    expect(pieces.filter((text) => text.length > 2001 || !text.isWellFormed())).toEqual([]);
  },
);
