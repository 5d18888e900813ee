import { createContext } from 'react';

/** Replaces the live readings store for the meters and map layers below it; see `createReadings`. */
export const ReadingsContext = createContext(null);
