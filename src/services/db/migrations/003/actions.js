export const ACTION_TABLES = '';
