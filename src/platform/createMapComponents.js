import * as Mapbox from '@rnmapbox/maps';
import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import { USER_AGENT } from './userAgent';

async function configureMapbox(accessToken) {
  await Mapbox.setAccessToken(accessToken);
  // On Android this call creates a map, so it also needs the token.
  Mapbox.setTelemetryEnabled(false);
  Mapbox.addCustomHeader('User-Agent', USER_AGENT);
}

/** Returns null without a token, because Android throws when it creates a map without one. */
export function createMapComponents() {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim();
  if (!accessToken) {
    return null;
  }

  // Mapbox is configured when the first map renders, so a task without the UI never starts it.
  const ConfiguredMapView = lazy(async () => {
    await configureMapbox(accessToken);
    return { default: Mapbox.MapView };
  });

  function MapView(props) {
    return (
      <Suspense fallback={<View style={props.style} />}>
        <ConfiguredMapView {...props} />
      </Suspense>
    );
  }

  return {
    MapView,
    Camera: Mapbox.Camera,
    RasterSource: Mapbox.RasterSource,
    RasterLayer: Mapbox.RasterLayer,
    ShapeSource: Mapbox.ShapeSource,
    LineLayer: Mapbox.LineLayer,
    FillLayer: Mapbox.FillLayer,
    CircleLayer: Mapbox.CircleLayer,
    SymbolLayer: Mapbox.SymbolLayer,
    Images: Mapbox.Images,
    MarkerView: Mapbox.MarkerView,
    PointAnnotation: Mapbox.PointAnnotation,
  };
}
