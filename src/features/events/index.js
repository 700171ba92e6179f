export { moveOccurrence, resizeOccurrence } from './flows/moveOccurrence';
