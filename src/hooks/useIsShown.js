import { createContext, use } from 'react';

export const ShownContext = createContext(true);

/** False inside a view that is kept out of sight, whose work can wait. */
export const useIsShown = () => use(ShownContext);
