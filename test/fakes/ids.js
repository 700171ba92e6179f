import { randomUUID as realUUID } from 'node:crypto';

let rank = 0xffffffff;

/** Ids order rows, and so steer a seeded test. These sort the same on each run: the newest first. */
export const randomUUID = () => (rank -= 1).toString(16) + realUUID().slice(8);
