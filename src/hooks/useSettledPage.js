import { useDeferredValue, useEffect, useState } from 'react';
import { whenReadsEnd } from './queries/client';

/**
 * The page whose neighbours a pager may draw, or null for none yet. It trails `index`, so that the
 * page which the user is waiting for is read and drawn first.
 */
export function useSettledPage(index) {
  const [hasFirstPage, setHasFirstPage] = useState(false);
  useEffect(() => whenReadsEnd(() => setHasFirstPage(true)), []);
  return useDeferredValue(hasFirstPage ? index : null);
}
