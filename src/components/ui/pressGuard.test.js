import { acceptPress } from './pressGuard';

let clock = 0;
const pressAt = (control, { after, x = 100, y = 100 }) => {
  clock += after;
  return acceptPress({
    currentTarget: control,
    nativeEvent: { pageX: x, pageY: y, timestamp: clock },
  });
};

test.each([
  ['another control at the same spot', 'second', { after: 120 }, false],
  ['another control within a finger', 'second', { after: 349, x: 130, y: 130 }, false],
  ['the same control', 'first', { after: 120 }, true],
  ['another control further off', 'second', { after: 120, x: 144 }, true],
  ['another control after the pause', 'second', { after: 350 }, true],
  ['another control by keyboard', 'second', { after: 120, x: 0, y: 0 }, true],
])('a second press on %s', (_, control, place, isAccepted) => {
  expect(pressAt('first', { after: 5000 })).toBe(true);
  expect(pressAt(control, place)).toBe(isAccepted);
});

test('an ignored press does not lengthen the pause', () => {
  pressAt('first', { after: 5000 });
  expect(pressAt('second', { after: 200 })).toBe(false);
  expect(pressAt('second', { after: 200 })).toBe(true);
});
