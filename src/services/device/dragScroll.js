/** On phones an active gesture already keeps the scroll view still. */
export const holdScrollWhile = () => () => {};
