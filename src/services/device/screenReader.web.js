/** A browser reads alerts and statuses out by their role. */
export function announce() {}

/** A browser does not tell. */
export const isScreenReaderOn = async () => false;
