import { AppState } from 'react-native';
import { withProgress } from './progressStore';

afterEach(() => jest.useRealTimers());

test('long work goes on in the background, where Android stops timers', async () => {
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate'] });
  AppState.currentState = 'background';
  const outcome = await withProgress('Working', async (onProgress) => {
    jest.advanceTimersByTime(1000);
    await onProgress(0.5);
    return 'done';
  });
  expect(outcome).toBe('done');
});
