import { createContext } from 'react';

/** Holds `acceptPress()`, which returns false for the second tap of a double tap. See TapGuard. */
export const TapGuardContext = createContext(() => true);
