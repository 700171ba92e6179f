import { FIRST_DAY, LAST_DAY } from '../../../constants/limits';
import { dayOfWall, minuteOfWall, toWall } from '../../../utils/zones';

// Any day will do for a time, since UTC has no clock changes.
const ANY_DAY = '2000-01-01';
const NOON = 12 * 60;

/** The system picker runs in UTC and stands for a wall clock, so no zone can shift its value. */
export const pickerProps = ({ mode, value, onChange }) => ({
  mode,
  timeZoneName: 'UTC',
  value: new Date(mode === 'date' ? toWall(value, NOON) : toWall(ANY_DAY, value)),
  ...(mode === 'date' && {
    minimumDate: new Date(toWall(FIRST_DAY, 0)),
    maximumDate: new Date(toWall(LAST_DAY, NOON)),
  }),
  onValueChange: (_, date) =>
    onChange((mode === 'date' ? dayOfWall : minuteOfWall)(date.getTime())),
});
