// Import this module with `import()`: start-up does not need it.
export { buildBackup } from './export';
export { inspectBackup } from './inspect';
export { restoreBackup } from './restore';
export { replaceWithEmpty } from './recovery';
