/**
 * The address of `names` under a folder. expo-file-system's own joining leaves `[`, `]`, `^` and
 * `|` as they are, and Android then throws on the address.
 */
export const uriIn = (folder, names) =>
  [folder.uri.replace(/\/$/, ''), ...names.map(encodeURIComponent)].join('/');
