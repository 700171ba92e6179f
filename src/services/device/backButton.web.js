export const captureBackButton = () => () => {};
