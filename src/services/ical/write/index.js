import ICAL from 'ical.js';
import { LAST_DAY } from '../../../constants/limits';
import { PRODUCT_ID } from '../format';
import { inSteps, shareOf } from '../steps';
import { toVtimezone } from './vtimezone';

// A line may have 75 bytes, and ical.js does not count the space that opens a folded one.
ICAL.foldLength = 74;

// Widens `years`, the first and last year in which each zone is used, by one VEVENT.
function noteZones([, properties], years) {
  const recur = properties.find(([name]) => name === 'rrule')?.[3];
  for (const [, { tzid }, , time] of properties.filter((property) => property[1].tzid)) {
    const used = [time, recur ? (recur.until ?? LAST_DAY) : time].map((each) => parseInt(each, 10));
    const all = [...used, ...(years.get(tzid) ?? [])];
    years.set(tzid, [Math.min(...all), Math.max(...all)]);
  }
}

/** The text of a calendar with the VEVENTs of each of `items`, and the rules of their zones. */
export async function writeCalendar(items, toVevents, onProgress) {
  const [events, zones, years] = [[], [], new Map()];
  await inSteps(items, shareOf(onProgress, 0, 0.9), (item) => {
    for (const vevent of toVevents(item)) {
      noteZones(vevent, years);
      events.push(ICAL.stringify(vevent));
    }
  });
  for (const [zone, [first, last]] of years) {
    await onProgress(0.9 + (0.1 * zones.length) / years.size);
    zones.push(ICAL.stringify(toVtimezone(zone, first, last)));
  }
  const header = `BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:${PRODUCT_ID}\r\n`;
  return [header, ...zones, ...events, 'END:VCALENDAR\r\n'].join('');
}
