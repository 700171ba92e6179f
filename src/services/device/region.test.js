import dayjs from 'dayjs';
import { device } from '../../../test/fakes/device';
import { minuteAt } from '../../utils/zones';
import { readClock } from '../clock';

test.each([
  ['GMT+05:00', '16:00'],
  ['GMT-08:00', '03:00'],
  ['GMT+05:30', '16:30'],
  ['GMT-03:30', '07:30'],
  ['GMT+00:00', '11:00'],
  ['Nowhere', '11:00'],
])('a phone whose zone is %s reads %s at 11:00 UTC', (zone, time) => {
  device.zone = zone;
  jest.spyOn(dayjs.tz, 'guess').mockReturnValue(zone);
  const clock = readClock();
  expect(minuteAt(clock.now, clock.zone)).toBe(time.slice(0, 2) * 60 + Number(time.slice(3)));
});
