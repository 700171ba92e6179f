// Import this one module lazily. Metro would put chrono in the start-up bundle if two lazy ones shared it.
export { findDueDay } from './dueDay';
export { readSentence } from './read';
