// Import this module with `import()`: it brings jszip, which start-up does not need.
export { buildBackup } from './export';
export { inspectBackup } from './inspect';
export { restoreBackup } from './restore';
export { replaceWithEmpty } from './recovery';
