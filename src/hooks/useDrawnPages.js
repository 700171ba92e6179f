import { useIsShown } from './useIsShown';
import { useSettled } from './useSettled';

/**
 * The pages that a pager has `drawn`, in order, and the one that it last `settled` on. Neighbours
 * come and go after the turn, or when a swipe needs them.
 */
export function useDrawnPages({ index, min, max }, isSwiping) {
  const settled = useSettled(index, useIsShown());
  const around = (page) => [page - 1, page, page + 1];
  const pages = [
    ...(isSwiping ? around(index) : [index]),
    ...(settled === null ? [] : around(settled)),
  ];
  const drawn = [...new Set(pages)].filter((page) => page >= min && page <= max);
  return { drawn: drawn.sort((a, b) => a - b), settled };
}
