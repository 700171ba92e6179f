/** Phones do this by default. */
export function detachHiddenScreens() {}
