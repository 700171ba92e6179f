export { default as DatedEventList } from './ui/DatedEventList';
