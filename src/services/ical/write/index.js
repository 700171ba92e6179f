import ICAL from 'ical.js';
import { LAST_DAY } from '../../../constants/limits';
import { t } from '../../../locales';
import { UserError } from '../../../utils/UserError';
import { MAX_CALENDAR_BYTES, PRODUCT_ID } from '../format';
import { toVtimezone } from './vtimezone';

// A line may have 75 bytes, and ical.js does not count the space that opens a folded one.
ICAL.foldLength = 74;

const HEADER = `BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:${PRODUCT_ID}\r\n`;
const PIECE_LENGTH = 1 << 18;

// Widens `years`, the first and last year in which each zone is used, by one VEVENT.
function noteZones([, properties], years) {
  const recur = properties.find(([name]) => name === 'rrule')?.[3];
  for (const [, { tzid }, , time] of properties.filter((property) => property[1].tzid)) {
    const used = [time, recur ? (recur.until ?? LAST_DAY) : time].map((each) => parseInt(each, 10));
    const all = [...used, ...(years.get(tzid) ?? [])];
    years.set(tzid, [Math.min(...all), Math.max(...all)]);
  }
}

/**
 * A calendar that grows by `add(vevent)`, which throws once it is past the limit. `finish(onProgress)`
 * resolves to its bytes, in pieces. They wait in memory, since the rules of their zones must go first.
 */
export function startCalendar() {
  const [pieces, years] = [[], new Map()];
  let [text, size] = ['', 0];
  function encode(piece) {
    const bytes = new TextEncoder().encode(piece);
    size += bytes.length;
    if (size > MAX_CALENDAR_BYTES) throw new UserError(t('calendarFiles.tooLarge'));
    return bytes;
  }
  return {
    add(vevent) {
      noteZones(vevent, years);
      text += ICAL.stringify(vevent);
      if (text.length < PIECE_LENGTH) return;
      pieces.push(encode(text));
      text = '';
    },
    async finish(onProgress) {
      const zones = [];
      for (const [zone, [first, last]] of years) {
        await onProgress(zones.length / years.size);
        zones.push(ICAL.stringify(toVtimezone(zone, first, last)));
      }
      return [encode(HEADER + zones.join('')), ...pieces, encode(`${text}END:VCALENDAR\r\n`)];
    },
  };
}
