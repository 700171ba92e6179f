import { DENSE_FONT_SCALE } from '../../../../constants/layout';
import { FONT_WIDTH } from '../../../../services/device/systemFont';
import { clamp } from '../../../../utils/clamp';
import { DAY_MINUTES } from '../../../../utils/days';

/** A shorter event is drawn this long, so that it can be read and tapped. */
export const MIN_BLOCK_MINUTES = 15;

/** A slot is an empty half hour of the timeline. */
const SLOT_MINUTES = 30;

const DAY_MARGIN = 4;

// A block's text in the day view, in a week, and in a week on a small phone. `inset` is what its
// left edge and padding take from the text, and `em` is the width that `fitText` reckons with, which
// allows for the weight and the spacing.
export const TYPES = {
  roomy: { fontSize: 13, lineHeight: 14.5, inset: 11, em: 14.2 * FONT_WIDTH },
  narrow: { fontSize: 11, lineHeight: 13, inset: 3, em: 10.6 * FONT_WIDTH },
  tiny: { fontSize: 10, lineHeight: 12, inset: 3, em: 9.6 * FONT_WIDTH },
};

export const textScale = (fontScale) => clamp(fontScale, 1, DENSE_FONT_SCALE);

export const gutterWidth = (fontScale) => Math.round(36 * textScale(fontScale));

/** Sizes for a timeline of `dayCount` columns. Hours grow with the system's text size. */
export function measureTimeline(width, dayCount, fontScale, hourHeight) {
  const scale = textScale(fontScale);
  const gutter = gutterWidth(fontScale);
  const isDay = dayCount === 1;
  const dayWidth = isDay ? width - gutter - DAY_MARGIN : (width - gutter) / dayCount;
  const weekType = dayWidth < 46 * scale ? 'tiny' : 'narrow';
  const type = isDay ? 'roomy' : weekType;
  return {
    scale,
    gutter,
    dayWidth,
    type,
    minuteHeight: (hourHeight * scale) / 60,
    lineHeight: TYPES[type].lineHeight * scale,
    // How far a block is set in from the one that it lies over.
    indent: isDay ? 14 : 3,
    minLaneWidth: (isDay ? 96 : 22) * scale,
    moreWidth: isDay ? 44 : 16,
  };
}

// The hours have a margin at both ends, for the short blocks that reach past midnight.
export const yOf = (minute, { minuteHeight }) => (minute + MIN_BLOCK_MINUTES) * minuteHeight;
export const minuteOf = (y, { minuteHeight }) => y / minuteHeight - MIN_BLOCK_MINUTES;
export const gridHeight = (geometry) => yOf(DAY_MINUTES + MIN_BLOCK_MINUTES, geometry);

export const columnLeft = (dayIndex, { gutter, dayWidth }) => gutter + dayIndex * dayWidth;

export const blockFrame = ({ dayIndex, top, bottom, left, width }, geometry) => ({
  top: yOf(top, geometry),
  height: (bottom - top) * geometry.minuteHeight - 1,
  left: columnLeft(dayIndex, geometry) + 1 + left,
  width: width - 1,
});

/** The start of the slot that holds a minute. */
export const slotAt = (minute) =>
  clamp(Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES, 0, DAY_MINUTES - SLOT_MINUTES);
