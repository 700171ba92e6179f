export { default as ActionRow } from './actions/ActionRow';
