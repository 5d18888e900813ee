import { createContext } from 'react';

/** Replaces the live state's store for the meters and map layers below it. */
export const ReadingsContext = createContext(null);
