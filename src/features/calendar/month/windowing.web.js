// A browser measures each pinned heading at offset 0, so the list would drop the rows in sight.
export const WINDOWING = { disableVirtualization: true };
