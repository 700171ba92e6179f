import { CATEGORY_SWATCHES } from '../../src/constants/colors';
import { listDays } from '../../src/utils/days';
import { eventRow } from './rows';

export const MEETINGS = [
  ['Team standup', '09:00', 15, 'sage'],
  ['Design review', '10:00', 60, 'peacock'],
  ['Design interview', '10:30', 60, 'peacock'],
  ['1:1 with Marcus', '14:00', 30, null],
  ['Quarterly budget planning', '15:00', 45, 'banana'],
  ['Customer call Northwind', '16:00', 60, 'grape'],
];

/** The same six meetings on each weekday from Monday 4 January 2027. */
export const MEETING_WEEK = {
  categories: ['sage', 'peacock', 'banana', 'grape'].map((id) => ({
    id,
    name: id,
    color: CATEGORY_SWATCHES[id],
    scope: 'event',
  })),
  events: listDays('2027-01-04', 5).flatMap((day) =>
    MEETINGS.map(([title, time, minutes, categoryId]) =>
      eventRow(`${title} ${day}`, `${day}T${time}`, { title, minutes, categoryId }),
    ),
  ),
};
