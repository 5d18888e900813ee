import { use, useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { MapContext } from './mapContext';

// The default of @rnmapbox/maps on Android.
const DEFAULT_DURATION_MILLIS = 2000;
const INSTANT_MODES = ['moveTo', 'none'];

function removeUndefinedValues(object) {
  return Object.fromEntries(Object.entries(object).filter(([, value]) => value !== undefined));
}

/** As on iOS, a stop without padding resets the padding to 0. */
function convertPadding({ bounds, padding }) {
  const sides = { ...bounds, ...padding };
  return {
    top: sides.paddingTop ?? 0,
    right: sides.paddingRight ?? 0,
    bottom: sides.paddingBottom ?? 0,
    left: sides.paddingLeft ?? 0,
  };
}

function applyStop(map, stop) {
  const { bounds, animationMode, animationDuration = DEFAULT_DURATION_MILLIS } = stop;
  const options = removeUndefinedValues({
    center: stop.centerCoordinate,
    zoom: stop.zoomLevel,
    bearing: stop.heading,
    pitch: stop.pitch,
    padding: convertPadding(stop),
    easing: animationMode === 'linearTo' ? (progress) => progress : undefined,
  });
  if (bounds) {
    map.setPadding(options.padding);
    const bearing = stop.heading ?? map.getBearing();
    Object.assign(options, map.cameraForBounds([bounds.sw, bounds.ne], { bearing }));
  }
  if (animationDuration === 0 || INSTANT_MODES.includes(animationMode)) {
    map.jumpTo(options);
  } else {
    map.easeTo({ ...options, duration: animationDuration });
  }
}

/** Applies stops asynchronously, as a phone does, and merges those that arrive within one frame. */
function createStopQueue() {
  let map = null;
  let stops = [];

  function flushStops() {
    if (map) {
      const dueStops = stops;
      stops = [];
      dueStops.forEach((stop) => applyStop(map, stop));
    }
  }

  return {
    setMap(nextMap) {
      map = nextMap;
      flushStops();
    },
    enqueueStop(stop) {
      if (stops.length === 0) {
        requestAnimationFrame(flushStops);
      }
      const canMerge = !stop.bounds && !stops.at(-1)?.bounds;
      stops.push(canMerge ? mergeStops(stops.pop(), stop) : stop);
    },
  };
}

function mergeStops({ centerCoordinate, zoomLevel, heading } = {}, stop) {
  return { centerCoordinate, zoomLevel, heading, ...removeUndefinedValues(stop) };
}

export default function Camera({ ref, defaultSettings, minZoomLevel, maxZoomLevel, ...stop }) {
  const map = use(MapContext);
  const [initialStop] = useState(defaultSettings);
  const [queue] = useState(createStopQueue);
  const stopJson = JSON.stringify(stop);

  useLayoutEffect(() => {
    map?.setMinZoom(minZoomLevel).setMaxZoom(maxZoomLevel);
  }, [map, minZoomLevel, maxZoomLevel]);

  useLayoutEffect(() => {
    if (map && initialStop) {
      // As on Android, defaultSettings lose their latitude.
      const centerCoordinate = [initialStop.centerCoordinate[0], 0];
      applyStop(map, { ...initialStop, centerCoordinate, animationMode: 'none' });
    }
    queue.setMap(map);
    return () => queue.setMap(null);
  }, [map, initialStop, queue]);

  useEffect(() => {
    if (stopJson !== '{}') {
      queue.enqueueStop(JSON.parse(stopJson));
    }
  }, [queue, stopJson]);

  useImperativeHandle(ref, () => ({ setCamera: queue.enqueueStop }), [queue]);

  return null;
}
