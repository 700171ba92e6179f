// Import this module with `import()`: it brings ical.js and the zone names, which start-up does not need.
export { exportCalendar, exportEvent } from './export';
export { importCalendar } from './import';
export { previewImport } from './preview';
