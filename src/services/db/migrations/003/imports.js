export const IMPORT_MEMORY = '';
