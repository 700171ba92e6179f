export { holdsReminders } from './plan';
export { followLaunchPress, listenToReminders } from './presses';
export { enableReminders, refreshReminders, restartReminders, startReminding } from './refresh';
