/** Browsers send speech to a server and cannot be made to promise otherwise. */
export const startDictation = async () => null;
