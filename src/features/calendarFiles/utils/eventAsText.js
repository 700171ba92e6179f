import { describeInOtherZone, describeWhen } from '../../../services/wording';
import { isLongerThan, takeStart } from '../../../utils/text';

const MAX_DESCRIPTION = 500;

/** One date as a few lines for a message: what, when, where, and the start of its description. */
export function eventAsText(occurrence, { zone, is24Hour }) {
  const { location, description, timeZone, ownZone = timeZone } = occurrence.event;
  const lines = [
    occurrence.title,
    describeWhen(occurrence, is24Hour),
    !occurrence.allDay && describeInOtherZone(occurrence, ownZone, zone, is24Hour),
    location,
    isLongerThan(description, MAX_DESCRIPTION)
      ? `${takeStart(description, MAX_DESCRIPTION)}…`
      : description,
  ];
  return lines.filter(Boolean).join('\n');
}
