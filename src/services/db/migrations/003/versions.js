export const VERSION_CHANGES = '';
