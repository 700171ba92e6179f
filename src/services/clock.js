import { dayAt } from '../utils/zones';
import { currentZone } from './device/region';

export function readClock() {
  const now = Date.now();
  const zone = currentZone();
  return { now, zone, today: dayAt(now, zone) };
}

export const timestampNow = () => new Date(Date.now()).toISOString();
