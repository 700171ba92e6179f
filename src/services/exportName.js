import { formatMinute } from '../utils/days';
import { minuteAt } from '../utils/zones';
import { readClock } from './clock';

/** The name of a backup or a calendar that is exported now. */
export function exportName(extension) {
  const { now, today, zone } = readClock();
  const time = formatMinute(minuteAt(now, zone)).replace(':', '');
  // iOS refuses to save over a file, so two exports in one minute need different names.
  const seconds = new Date(now).toISOString().slice(17, 19);
  return `calendar-notes-${today}-${time}${seconds}.${extension}`;
}
