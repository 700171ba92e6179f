export { isAllowed } from './permission';
export { holdsReminders } from './plan';
export { followLaunchPress, listenToReminders } from './presses';
export {
  enableReminders,
  refreshReminders,
  restartReminders,
  startReminding,
  updateReminders,
} from './refresh';
