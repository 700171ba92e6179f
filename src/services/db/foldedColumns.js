import { foldText, searchWords } from '../../utils/text';

export const FOLDED_FIELDS = ['foldedTitle', 'foldedLocation', 'foldedDescription'];

/** What search scans of an event, or of a date's own text. A description keeps each word once. */
export const foldedFieldsOf = ({ title, location, description }) => ({
  foldedTitle: title && foldText(title),
  foldedLocation: location && foldText(location),
  foldedDescription: description && searchWords(description).join(' '),
});
