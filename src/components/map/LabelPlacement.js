import { createContext, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { getBboxCenter } from '../../domain/geo/bbox';
import { placeLabels } from '../../domain/map/labelPlacement';
import { calculateMetersPerPoint } from '../../domain/map/mapScale';
import { useReadings } from '../../hooks/useReadings';
import { useMapView } from './mapViewContext';

/** Holds a store of `annotations` and their `placements`, both by id. */
export const LabelPlacementContext = createContext(null);

/**
 * Keeps the MapAnnotations among `children` off each other and off the pilot's arrow. coveredRects are
 * the parts of the map that something covers, in points from the pilot.
 */
export default function LabelPlacement({ coveredRects, children }) {
  const [store] = useState(() => createStore(() => ({ annotations: {}, placements: {} })));
  return (
    <LabelPlacementContext value={store}>
      {children}
      <PlacementUpdater store={store} coveredRects={coveredRects} />
    </LabelPlacementContext>
  );
}

/** React batches the changes of many annotations into one render of this, and so into one placement. */
function PlacementUpdater({ store, coveredRects }) {
  const annotations = useStore(store, (state) => state.annotations);
  const { bbox, zoomLevel } = useMapView();
  const { pilotPosition, metersPerPoint, headingDeg } = useReadings((readings) => ({
    pilotPosition: readings.flightState.lastFix,
    metersPerPoint: readings.metersPerPoint,
    headingDeg: readings.mapHeadingDeg ?? 0,
  }));
  useLayoutEffect(() => {
    const origin = getBboxCenter(bbox);
    const view = {
      origin,
      metersPerPoint: metersPerPoint ?? calculateMetersPerPoint(origin.lat, zoomLevel),
      headingDeg,
      pilotPosition,
      coveredRects,
    };
    store.setState(({ placements }) => ({
      placements: placeLabels(Object.values(annotations), view, placements),
    }));
  }, [
    store,
    annotations,
    bbox,
    zoomLevel,
    metersPerPoint,
    headingDeg,
    pilotPosition,
    coveredRects,
  ]);
  return null;
}
