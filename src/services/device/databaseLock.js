/** A phone runs one copy of the app, so the database is always its own. */
export const claimDatabase = async () => true;

export const retryOpening = (open) => open();
