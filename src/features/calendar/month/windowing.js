/** The props that say which rows of the month's list stay mounted. */
export const WINDOWING = {
  windowSize: 3,
  // Android would detach the pager and the pinned heading with the rows that are out of sight.
  removeClippedSubviews: false,
};
