// The entry keeps its state, by which the navigator knows it.
export const showAddress = (path) => history.replaceState(history.state, '', path);
