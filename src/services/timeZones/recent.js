import { read, write } from '../db/connection';
import { readDeviceState, writeDeviceState } from '../db/deviceState';

const ID = 'recentZones';
const KEPT = 5;

const readRecent = async (db) => (await readDeviceState(db, ID)) ?? [];

/** The zones that were picked last, the latest first. */
export const loadRecentZones = () => read(readRecent);

export const saveRecentZone = (zone) =>
  write(async (db) =>
    writeDeviceState(db, ID, [...new Set([zone, ...(await readRecent(db))])].slice(0, KEPT)),
  );
