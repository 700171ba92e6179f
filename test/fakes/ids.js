import { createHash } from 'node:crypto';

/** Ids that look random and repeat with `SEED`. They order rows, and so steer a seeded test. */
export const ids = {
  count: 0,
  reset() {
    this.count = 0;
  },
};

export function randomUUID() {
  ids.count += 1;
  const hex = createHash('md5').update(`${process.env.SEED} ${ids.count}`).digest('hex');
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
