/** A phone reports going to the background in time to save, so it needs no warning. */
export const guardUnload = () => () => {};
