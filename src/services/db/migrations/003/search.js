export const SEARCH_COLUMNS = '';
