const ITEMS_PER_STEP = 50;

/** The part of a progress bar from `from` to `to`, as a bar of its own. */
export const shareOf = (onProgress, from, to) => (done) => onProgress(from + (to - from) * done);

/** Visits every item, and reports progress often enough for the screen to keep drawing. */
export async function inSteps(items, onProgress, visit) {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    await onProgress(start / items.length);
    items.slice(start, start + ITEMS_PER_STEP).forEach(visit);
  }
}

const MEETINGS_PER_BATCH = 200;

/** Awaits `visit(batch, done)` for a few meetings at a time, so that their rows are never all in memory. */
export async function inBatches(items, visit) {
  for (let start = 0; start < items.length; start += MEETINGS_PER_BATCH) {
    await visit(items.slice(start, start + MEETINGS_PER_BATCH), start / items.length);
  }
}

/** The share of a progress bar for one of `count` equal steps. */
export const stepOf = (onProgress, index, count) =>
  shareOf(onProgress, index / count, (index + 1) / count);
