import { textScale } from '../timeline/utils/timelineGeometry';

// From the top of a cell: the padding, the date's circle, the dots, then a lane for each bar.
export const CELLS = {
  roomy: { padding: 2, circle: 28, dot: 6, bar: 14 },
  compact: { padding: 0, circle: 22, dot: 5, bar: 13 },
};

// The least that a thumb needs, and its rule.
const MIN_ROW_HEIGHT = 45;
const SCREEN_SHARE = 0.41;
const MAX_LANES = 2;

function measureRow(size, rowHeight, scale) {
  const { padding, circle, dot, bar } = CELLS[size];
  const barsTop = padding + circle * scale + dot + 2;
  const laneHeight = bar * scale + 1;
  const laneCount = Math.min(Math.floor((rowHeight - 1 - barsTop) / laneHeight), MAX_LANES);
  return { size, scale, barsTop, laneHeight, laneCount };
}

/** A month's `height`, and the `size` of cell that leaves its rows at least one lane for bars. */
export function measureMonth(weekCount, { height: windowHeight, fontScale }) {
  const scale = textScale(fontScale);
  const rowHeight = Math.round(
    Math.max(MIN_ROW_HEIGHT * scale, (windowHeight * SCREEN_SHARE) / weekCount),
  );
  const roomy = measureRow('roomy', rowHeight, scale);
  const row = roomy.laneCount > 0 ? roomy : measureRow('compact', rowHeight, scale);
  return { ...row, height: rowHeight * weekCount };
}
