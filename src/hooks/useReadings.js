import { useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ReadingsContext } from '../context/ReadingsContext';
import { useServices } from '../context/ServicesContext';

/** The component renders again only when the selected value, or one of its fields, changes. */
export function useReadings(selectValues) {
  const { live } = useServices();
  const store = useContext(ReadingsContext) ?? live.store;
  return useStore(store, useShallow(selectValues));
}
