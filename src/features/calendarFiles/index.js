export { pickCalendarFile } from './flows/importFlows';
export { default as CalendarFileRows } from './ui/CalendarFileRows';
export { default as ShareEventButton } from './ui/ShareEventButton';
