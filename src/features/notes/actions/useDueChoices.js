import { useDayInWords, useNextMeetingDay } from '../../../hooks/queries/actions';
import { useClock } from '../../../hooks/useClock';
import { t } from '../../../locales';
import { addDays } from '../../../utils/days';

/** The days that one tap gives the action with this `text`, as `{ key, label, icon, day }`. */
export function useDueChoices(text, eventId) {
  const { today } = useClock();
  return [
    { key: 'inWords', icon: 'sparkles-outline', day: useDayInWords(text) },
    { key: 'nextMeeting', icon: 'repeat', day: useNextMeetingDay(eventId) },
    { key: 'today', icon: 'today-outline', day: today },
    { key: 'tomorrow', icon: 'sunny-outline', day: addDays(today, 1) },
  ]
    .filter(({ day }) => day)
    .map((choice) => ({ ...choice, label: t(`actions.days.${choice.key}`) }));
}
