export { moveOccurrence } from './flows/moveOccurrence';
