/** On phones an active gesture already keeps the scroll view still, and cancels the press. */
export const holdScrollWhile = () => () => {};

export function swallowClick() {}
