import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useServices } from '../../context/ServicesContext';
import { calculateMetersPerPoint } from '../../domain/map/mapScale';
import { useFlyDisplay } from '../../hooks/useFlyDisplay';
import { createFlyCamera } from '../../services/display/createFlyCamera';

// The camera changes with every fix. Rounding keeps that from redrawing the meters that depend on it.
const SCALE_DIGIT_COUNT = 3;
const HEADING_STEP_DEG = 5;

const BATTERY_INTERVAL_MILLIS = 30_000;

function selectMapReadings({ center, zoomLevel, headingDeg }) {
  const metersPerPoint = center && calculateMetersPerPoint(center.lat, zoomLevel);
  return {
    metersPerPoint: metersPerPoint && Number(metersPerPoint.toPrecision(SCALE_DIGIT_COUNT)),
    mapHeadingDeg: Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG,
  };
}

/**
 * Returns the screen's camera, and its own copy of the readings with the map's scale and heading
 * and the phone's battery. The copy stands still while the screen is hidden, and with it every meter and map layer.
 */
export function useFlyStores() {
  const { platform, settings, live, flyDisplay } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useFlyDisplay((state) => state.isVisible);
  const [readingsStore] = useState(() => createStore(() => live.store.getState()));
  const [camera] = useState(() =>
    createFlyCamera({
      clock: platform.clock,
      settingsStore: settings.store,
      readingsStore: live.store,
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
    const copyReadings = () => readingsStore.setState(live.store.getState());
    copyReadings();
    return live.store.subscribe(copyReadings);
  }, [isVisible, live, readingsStore]);

  useEffect(
    () =>
      camera.store.subscribe((cameraState, previous) => {
        const mapReadings = selectMapReadings(cameraState);
        if (!shallow(mapReadings, selectMapReadings(previous))) {
          readingsStore.setState(mapReadings);
        }
      }),
    [camera, readingsStore],
  );

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const copyBattery = () =>
      platform.battery
        .getStatus()
        .then((battery) => readingsStore.setState({ battery }), platform.logger.logError);
    copyBattery();
    return platform.clock.startInterval(copyBattery, BATTERY_INTERVAL_MILLIS);
  }, [isVisible, platform, readingsStore]);

  return { camera, readingsStore };
}
