import { listDays, startOfWeek } from '../../../utils/days';
import { dayOnPage, firstDayOfWeekPage, pageOf } from './pages';

test.each([0, 1])('week pages start on weekday %d, before 1970 too', (weekStart) => {
  for (const day of [...listDays('1961-02-18', 9), ...listDays('2027-01-01', 9)]) {
    expect(firstDayOfWeekPage(pageOf('week', day, weekStart), weekStart)).toBe(
      startOfWeek(day, weekStart),
    );
  }
});

test.each([
  ['month', '2027-03-31', -1, '2027-02-28'],
  ['month', '2027-02-20', -1, '2027-01-06'],
  ['week', '2027-03-16', 1, '2027-03-23'],
  ['day', '2027-12-31', 1, '2028-01-01'],
])('turning a %s from %s by %d selects %s', (view, day, step, selected) => {
  expect(
    dayOnPage(view, pageOf(view, day, 1) + step, { day, today: '2027-01-06', weekStart: 1 }),
  ).toBe(selected);
});
