export const loggedErrors = [];

/** A test fails on any logged error that it does not take. */
export const takeLoggedErrors = () => loggedErrors.splice(0);
