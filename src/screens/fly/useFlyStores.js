import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { calculateMetersPerPoint } from '../../domain/map/mapScale';
import { createFlyCamera } from '../../services/display/createFlyCamera';

// The scale changes with every fix's latitude. Rounding keeps that from redrawing the scale meter.
const SCALE_DIGIT_COUNT = 3;

function selectMetersPerPoint({ center, zoomLevel }) {
  return (
    center && Number(calculateMetersPerPoint(center.lat, zoomLevel).toPrecision(SCALE_DIGIT_COUNT))
  );
}

export function useIsFlyVisible() {
  return useStore(useServices().flyDisplay.store, (state) => state.isVisible);
}

/**
 * Returns the screen's camera, and its own copy of the readings with the map's scale added. The copy
 * stands still while the screen is hidden, and with it every meter and map layer.
 */
export function useFlyStores() {
  const { platform, settings, readings, flyDisplay } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useIsFlyVisible();
  const [readingsStore] = useState(() => createStore(() => readings.store.getState()));
  const [camera] = useState(() =>
    createFlyCamera({
      clock: platform.clock,
      settingsStore: settings.store,
      readingsStore: readings.store,
    }),
  );

  useEffect(() => {
    flyDisplay.setFocused(isFocused);
    return () => flyDisplay.setFocused(false);
  }, [flyDisplay, isFocused]);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const copyReadings = () => readingsStore.setState(readings.store.getState());
    copyReadings();
    return readings.store.subscribe(copyReadings);
  }, [isVisible, readings, readingsStore]);

  useEffect(
    () =>
      camera.store.subscribe((cameraState) => {
        const metersPerPoint = selectMetersPerPoint(cameraState);
        if (metersPerPoint !== readingsStore.getState().metersPerPoint) {
          readingsStore.setState({ metersPerPoint });
        }
      }),
    [camera, readingsStore],
  );

  return { camera, readingsStore };
}
