import { useEffect } from 'react';
import { AppState } from 'react-native';
import { sweepPhotos } from '../services/photos/store';
import { followLaunchPress, refreshReminders } from '../services/reminders';
import { tickClock } from '../store/clockStore';
import { MINUTE_MS } from '../utils/days';

// Housekeeping waits until the first screen has had the database to itself.
const SWEEP_DELAY_MS = 3000;

/** Keeps the clock and the reminders current for as long as the app is on screen. */
export function useAppLifecycle() {
  useEffect(() => {
    let minuteTimer;
    function tickEachMinute() {
      tickClock();
      clearTimeout(minuteTimer);
      minuteTimer = setTimeout(tickEachMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    function wake() {
      tickEachMinute();
      refreshReminders();
    }

    wake();
    followLaunchPress().catch(console.error);
    const sweepTimer = setTimeout(sweepPhotos, SWEEP_DELAY_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') wake();
    });
    return () => {
      clearTimeout(minuteTimer);
      clearTimeout(sweepTimer);
      subscription.remove();
    };
  }, []);
}
