import { dayAt } from '../utils/zones';
import { readClockSettings } from './device/region';

export function readClock() {
  const now = Date.now();
  const { zone, is24Hour } = readClockSettings();
  return { now, zone, is24Hour, today: dayAt(now, zone) };
}

export const timestampNow = () => new Date(Date.now()).toISOString();
