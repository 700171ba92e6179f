export { moveOccurrence, resizeOccurrence } from './flows/moveOccurrence';
export { default as WallPicker } from './pickers/WallPicker';
export { movedTimes, resizedTimes } from './utils/draggedTimes';
