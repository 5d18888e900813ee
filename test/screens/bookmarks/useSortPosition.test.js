import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { ServicesContext } from '../../../src/context/ServicesContext';
import { useSortPosition } from '../../../src/screens/bookmarks/useSortPosition';

const START_FIX = { lat: 47.3049, lon: 11.3749 };
// 56 m to the north.
const NEXT_FIX = { lat: 47.3054, lon: 11.3749 };

test.each([
  [20, NEXT_FIX],
  [5000, START_FIX],
])('after 56 m, %i bookmarks are sorted from %j', (bookmarkCount, expected) => {
  const store = createStore(() => ({ flightState: { lastFix: START_FIX } }));
  const ServicesProvider = ({ children }) => (
    <ServicesContext value={{ live: { store } }}>{children}</ServicesContext>
  );
  const { result } = renderHook(() => useSortPosition(bookmarkCount), {
    wrapper: ServicesProvider,
  });

  act(() => store.setState({ flightState: { lastFix: NEXT_FIX } }));

  expect(result.current).toEqual(expected);
});
