export { exportNotePdf, shareNote } from './flows/shareNote';
