// A list draws a body in blocks of about a screen, which costs far less than a cell for each line.

const BLOCK_ROWS = 32;
const BLOCK_LENGTH = 1500;
// A longer line comes in pieces, so that none is slow to lay out.
const PIECE = /.{1,2000}$|.{1,2000} |.{1999}[\udc00-\udfff]?/g;

/** Props for a `FlatList` of blocks, whose defaults suit far smaller cells. */
export const BLOCK_LIST = {
  windowSize: 3,
  maxToRenderPerBatch: 3,
  keyboardShouldPersistTaps: 'handled',
};

/** A row is a line with the places `from` and `to` of the piece that it draws. */
function rowsOf(line) {
  let to = line.textStart;
  return (line.text.match(PIECE) ?? ['']).map(({ length }) => {
    to += length;
    return { ...line, from: to - length, to };
  });
}

const isFull = (rows) => rows.length === BLOCK_ROWS || rows.at(-1).to - rows[0].from > BLOCK_LENGTH;

/** Gives each block as `{ rows }`. The row at `place` in the body is one of its own. */
export function* blocksOf(lines, place = Infinity) {
  let rows = [];
  let isBefore = true;
  for (const line of lines) {
    for (const row of rowsOf(line)) {
      const isAtPlace = isBefore && row.to >= place;
      if (rows.length > 0 && (isAtPlace || isFull(rows))) {
        yield { rows };
        rows = [];
      }
      if (isAtPlace) yield { rows: [row] };
      else rows.push(row);
      isBefore &&= !isAtPlace;
    }
  }
  if (rows.length > 0) yield { rows };
}
