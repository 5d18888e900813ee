import { MarkerView, PointAnnotation } from './annotations';
import Camera from './Camera';
import Images from './Images';
import Layer from './Layer';
import MapView from './MapView';
import { RasterSource, ShapeSource } from './sources';

/** The part of @rnmapbox/maps that the app uses, drawn by maplibre-gl. */
export const mapComponents = {
  MapView,
  Camera,
  Images,
  RasterSource,
  ShapeSource,
  MarkerView,
  PointAnnotation,
  RasterLayer: (props) => <Layer {...props} type="raster" />,
  LineLayer: (props) => <Layer {...props} type="line" />,
  FillLayer: (props) => <Layer {...props} type="fill" />,
  CircleLayer: (props) => <Layer {...props} type="circle" />,
  SymbolLayer: (props) => <Layer {...props} type="symbol" />,
};
