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
