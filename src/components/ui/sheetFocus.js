import { createContext } from 'react';

/** Inside a sheet, the ref for the field that it focuses once it is shown. */
export const SheetFocus = createContext(null);
