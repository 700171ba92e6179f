let count = 0;

/** Work that began under another count belongs to data that a restore has since replaced. */
export const restoreCount = () => count;

export function countRestore() {
  count += 1;
}
